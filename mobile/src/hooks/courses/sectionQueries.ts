import type { Enrollment, SectionDetail } from '@sivitas/contract';
import { listEnrollments } from '@data/api/enrollments';
import { getSection } from '@data/api/sections';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';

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
