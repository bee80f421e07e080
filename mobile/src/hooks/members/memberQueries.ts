import type { ListFilter, MemberListQuery, VisibleMember } from '@sivitas/contract';
import { listMembers } from '@data/api/members';
import { usePagedQuery, type PagedQuery } from '../api/useApiQuery';

export function useMembersQuery(filter: ListFilter<MemberListQuery>): PagedQuery<VisibleMember> {
  return usePagedQuery({
    queryKey: ['members', filter],
    retention: filter.query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listMembers(http, { ...filter, ...pageRequest }),
  });
}
