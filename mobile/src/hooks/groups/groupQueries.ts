import type {
  Group,
  GroupDetail,
  GroupFile,
  GroupInput,
  GroupInvitation,
  GroupListQuery,
  GroupUpdate,
  ListFilter,
  MemberSummary,
} from '@sivitas/contract';
import type { QueryClient } from '@tanstack/react-query';
import {
  acceptInvitation,
  createGroup,
  deleteGroup,
  deleteGroupFile,
  deleteInvitation,
  editGroup,
  getGroup,
  inviteMember,
  listGroupFiles,
  listGroupMembers,
  listGroups,
  listInvitations,
  removeGroupMember,
  uploadGroupFile,
  type GroupFileUpload,
  type MembershipReference,
} from '@data/api/groups';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';

function cacheGroup(queryClient: QueryClient, group: GroupDetail): void {
  queryClient.setQueryData(['group', group.id], group);
}

function evictGroup(queryClient: QueryClient, _result: void, groupId: string): void {
  queryClient.removeQueries({ queryKey: ['group', groupId] });
}

export function useGroupsQuery(filter: ListFilter<GroupListQuery>): PagedQuery<Group> {
  return usePagedQuery({
    queryKey: ['groups', filter],
    retention: filter.query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listGroups(http, { ...filter, ...pageRequest }),
  });
}

export function useGroupQuery(groupId: string): ApiQuery<GroupDetail> {
  return useApiQuery({ queryKey: ['group', groupId], fetchData: http => getGroup(http, groupId) });
}

export function useGroupMembersQuery(groupId: string): PagedQuery<MemberSummary> {
  return usePagedQuery({
    queryKey: ['group', groupId, 'members'],
    fetchPage: (http, pageRequest) => listGroupMembers(http, groupId, pageRequest),
  });
}

export function useGroupFilesQuery(groupId: string): PagedQuery<GroupFile> {
  return usePagedQuery({
    queryKey: ['group', groupId, 'files'],
    fetchPage: (http, pageRequest) => listGroupFiles(http, groupId, pageRequest),
  });
}

export function useInvitationsQuery(): ApiQuery<GroupInvitation[]> {
  return useApiQuery({ queryKey: ['groupInvitations'], fetchData: listInvitations });
}

export function useCreateGroupMutation(): ApiMutation<GroupDetail, GroupInput> {
  return useApiMutation(createGroup, cacheGroup);
}

export function useEditGroupMutation(): ApiMutation<GroupDetail, GroupUpdate & { id: string }> {
  return useApiMutation(editGroup, cacheGroup);
}

export function useDeleteGroupMutation(): ApiMutation<void, string> {
  return useApiMutation(deleteGroup, evictGroup);
}

export function useLeaveGroupMutation(memberId: string): ApiMutation<void, string> {
  return useApiMutation(
    (http, groupId) => removeGroupMember(http, { groupId, memberId }),
    evictGroup,
  );
}

export function useRemoveGroupMemberMutation(): ApiMutation<void, MembershipReference> {
  return useApiMutation(removeGroupMember);
}

export function useInviteMemberMutation(
  groupId: string,
): ApiMutation<GroupInvitation, MemberSummary> {
  return useApiMutation(
    (http, invitee) => inviteMember(http, { groupId, memberId: invitee.id }),
    (queryClient, _invitation, invitee) =>
      queryClient.setQueryData<GroupDetail>(['group', groupId], group => {
        if (!group) return undefined;
        const otherInvitees = group.invitees.filter(({ id }) => id !== invitee.id);
        return { ...group, invitees: [invitee, ...otherInvitees] };
      }),
  );
}

export function useAcceptInvitationMutation(): ApiMutation<GroupDetail, string> {
  return useApiMutation(acceptInvitation, cacheGroup);
}

export function useDeleteInvitationMutation(): ApiMutation<void, MembershipReference> {
  return useApiMutation(deleteInvitation);
}

export function useUploadGroupFileMutation(): ApiMutation<GroupFile, GroupFileUpload> {
  return useApiMutation(uploadGroupFile);
}

export function useDeleteGroupFileMutation(): ApiMutation<void, string> {
  return useApiMutation(deleteGroupFile);
}
