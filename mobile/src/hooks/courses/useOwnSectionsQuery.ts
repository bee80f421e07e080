import {
  canManageSection,
  isTermArchived,
  toCampusTime,
  type Section,
  type SectionDetail,
  type Session,
  type Term,
} from '@sivitas/contract';
import { useQueryClient } from '@tanstack/react-query';
import { listOwnSections } from '@data/api/sections';
import type { HttpClient } from '@data/http/httpClient';
import { useApiQuery, type ApiQuery } from '../api/useApiQuery';
import { useSession } from '../auth/useSession';

function toSectionDetail(
  section: Section,
  term: Term,
  { member, institution }: Session,
): SectionDetail {
  return {
    ...section,
    termName: term.name,
    termStartDate: term.startDate,
    termEndDate: term.endDate,
    isArchived: isTermArchived(term, toCampusTime(new Date(), institution.timezone).date),
    canManage: canManageSection(member, section.lecturerId),
  };
}

/** The sections that the member attends or teaches. Disabled without `term`. */
export function useOwnSectionsQuery(term: Term | undefined): ApiQuery<Section[]> {
  const queryClient = useQueryClient();
  const session = useSession();

  // Caching each section's detail lets a listed course open offline before its first visit.
  async function fetchSections(http: HttpClient, listedTerm: Term): Promise<Section[]> {
    const sections = await listOwnSections(http, listedTerm.id);
    for (const section of sections) {
      const queryKey = ['section', section.id];
      queryClient.setQueryDefaults(queryKey, { meta: { retention: 'essential' } });
      queryClient.setQueryData(queryKey, toSectionDetail(section, listedTerm, session));
    }
    return sections;
  }

  return useApiQuery({
    queryKey: ['ownSections', term?.id],
    retention: 'essential',
    fetchData: term && ((http): Promise<Section[]> => fetchSections(http, term)),
  });
}
