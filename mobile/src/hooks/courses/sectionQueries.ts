import type {
  Enrollment,
  EnrollmentInput,
  Section,
  SectionDetail,
  SectionDueCount,
  SectionUpdate,
} from '@sivitas/contract';
import { createEnrollment, dropEnrollment, listEnrollments } from '@data/api/enrollments';
import {
  deleteSection,
  getSection,
  listDueCounts,
  listTermSections,
  saveSection,
} from '@data/api/sections';
import type { SaveRequest } from '@data/http/saveRecord';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';
import { useSession } from '../auth/useSession';

export function useSectionQuery(sectionId: string): ApiQuery<SectionDetail> {
  return useApiQuery({
    queryKey: ['section', sectionId],
    retention: 'essential',
    fetchData: http => getSection(http, sectionId),
  });
}

/** Every active enrollment in name order, for the section's lecturer and admins. */
export function useRosterQuery(sectionId: string): ApiQuery<Enrollment[]> {
  return useApiQuery({
    queryKey: ['section', sectionId, 'roster'],
    retention: 'essential',
    fetchData: http => listEnrollments(http, sectionId),
  });
}

/** Every section of a term, for admins. `termId` defaults to the active term. */
export function useTermSectionsQuery(filter: {
  termId?: string;
  query: string;
}): PagedQuery<Section> {
  return usePagedQuery({
    queryKey: ['termSections', filter],
    retention: filter.query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listTermSections(http, { ...filter, ...pageRequest }),
  });
}

/** Disabled for members other than students. */
export function useDueCountsQuery(): ApiQuery<SectionDueCount[]> {
  const isStudent = useSession().member.role === 'student';
  return useApiQuery({ queryKey: ['dueCounts'], fetchData: isStudent ? listDueCounts : undefined });
}

export function useSaveSectionMutation(): ApiMutation<SectionDetail, SaveRequest<SectionUpdate>> {
  return useApiMutation(saveSection);
}

export function useDeleteSectionMutation(): ApiMutation<
  void,
  { sectionId: string; confirm: boolean }
> {
  return useApiMutation(deleteSection);
}

export function useCreateEnrollmentMutation(): ApiMutation<Enrollment, EnrollmentInput> {
  return useApiMutation(createEnrollment);
}

export function useDropEnrollmentMutation(): ApiMutation<void, string> {
  return useApiMutation(dropEnrollment);
}
