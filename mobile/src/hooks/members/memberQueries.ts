import type {
  ListFilter,
  Member,
  MemberInput,
  MemberListQuery,
  VisibleMember,
} from '@sivitas/contract';
import {
  getMember,
  listMembers,
  resetSignIn,
  saveMember,
  setMemberActive,
} from '@data/api/members';
import type { SaveRequest } from '@data/http/saveRecord';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';

export function useMembersQuery(filter: ListFilter<MemberListQuery>): PagedQuery<VisibleMember> {
  return usePagedQuery({
    queryKey: ['members', filter],
    retention: filter.query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listMembers(http, { ...filter, ...pageRequest }),
  });
}

export function useMemberQuery(memberId: string): ApiQuery<VisibleMember> {
  return useApiQuery({
    queryKey: ['member', memberId],
    fetchData: http => getMember(http, memberId),
  });
}

export function useSaveMemberMutation(): ApiMutation<Member, SaveRequest<MemberInput>> {
  return useApiMutation(saveMember);
}

export function useSetMemberActiveMutation(): ApiMutation<
  Member,
  { memberId: string; active: boolean }
> {
  return useApiMutation(setMemberActive);
}

export function useResetSignInMutation(): ApiMutation<Member, string> {
  return useApiMutation(resetSignIn);
}
