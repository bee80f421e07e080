import type {
  Group,
  GroupDetail,
  GroupFile,
  GroupInput,
  GroupInvitation,
  GroupListQuery,
  GroupUpdate,
  MemberSummary,
  Page,
} from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { HttpClient, TransferControls } from '../http/httpClient';
import { fetchAllPages, type PageRequest } from '../http/pagination';

export interface MembershipReference {
  groupId: string;
  memberId: string;
}

export interface GroupFileUpload extends TransferControls {
  id: string;
  groupId: string;
  file: LocalFile;
}

export function listGroups(http: HttpClient, query: Partial<GroupListQuery>): Promise<Page<Group>> {
  return http.get('/groups', query);
}

export function getGroup(http: HttpClient, groupId: string): Promise<GroupDetail> {
  return http.get(`/groups/${groupId}`);
}

export function createGroup(http: HttpClient, input: GroupInput): Promise<GroupDetail> {
  return http.post('/groups', input);
}

export function editGroup(
  http: HttpClient,
  { id, ...update }: GroupUpdate & { id: string },
): Promise<GroupDetail> {
  return http.patch(`/groups/${id}`, update);
}

export function deleteGroup(http: HttpClient, groupId: string): Promise<void> {
  return http.delete(`/groups/${groupId}`);
}

export function listGroupMembers(
  http: HttpClient,
  groupId: string,
  pageRequest: PageRequest,
): Promise<Page<MemberSummary>> {
  return http.get(`/groups/${groupId}/members`, pageRequest);
}

export function removeGroupMember(
  http: HttpClient,
  { groupId, memberId }: MembershipReference,
): Promise<void> {
  return http.delete(`/groups/${groupId}/members/${memberId}`);
}

export function listInvitations(http: HttpClient): Promise<GroupInvitation[]> {
  return fetchAllPages(pageRequest => http.get('/group-invitations', pageRequest));
}

export function inviteMember(
  http: HttpClient,
  { groupId, memberId }: MembershipReference,
): Promise<GroupInvitation> {
  return http.post(`/groups/${groupId}/invitations`, { memberId });
}

export function acceptInvitation(http: HttpClient, groupId: string): Promise<GroupDetail> {
  return http.post(`/groups/${groupId}/invitations/me/accept`);
}

export function deleteInvitation(
  http: HttpClient,
  { groupId, memberId }: MembershipReference,
): Promise<void> {
  return http.delete(`/groups/${groupId}/invitations/${memberId}`);
}

export function listGroupFiles(
  http: HttpClient,
  groupId: string,
  pageRequest: PageRequest,
): Promise<Page<GroupFile>> {
  return http.get(`/groups/${groupId}/files`, pageRequest);
}

export function uploadGroupFile(
  http: HttpClient,
  { id, groupId, ...upload }: GroupFileUpload,
): Promise<GroupFile> {
  return http.uploadFile(`/groups/${groupId}/files`, { ...upload, fields: { id } });
}

export function deleteGroupFile(http: HttpClient, groupFileId: string): Promise<void> {
  return http.delete(`/group-files/${groupFileId}`);
}
