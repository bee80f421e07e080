import type {
  ListFilter,
  Member,
  MemberInput,
  MemberListQuery,
  Page,
  ProfileUpdate,
  VisibleMember,
} from '@sivitas/contract';
import type { LocalFile } from '@core/deviceServices';
import type { HttpClient, TransferControls } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';
import { saveRecord, type SaveRequest } from '../http/saveRecord';

export function getOwnMember(http: HttpClient): Promise<Member> {
  return http.get('/me');
}

export function updateProfile(http: HttpClient, update: ProfileUpdate): Promise<Member> {
  return http.patch('/me', update);
}

export function uploadPhoto(
  http: HttpClient,
  upload: TransferControls & { file: LocalFile },
): Promise<Member> {
  return http.uploadFile('/me/photo', { ...upload, method: 'PUT' });
}

export function removePhoto(http: HttpClient): Promise<Member> {
  return http.delete('/me/photo');
}

export function listMembers(
  http: HttpClient,
  query: ListFilter<MemberListQuery> & PageRequest,
): Promise<Page<VisibleMember>> {
  return http.get('/members', query);
}

export function getMember(http: HttpClient, memberId: string): Promise<VisibleMember> {
  return http.get(`/members/${memberId}`);
}

export function saveMember(http: HttpClient, request: SaveRequest<MemberInput>): Promise<Member> {
  return saveRecord(http, '/members', request);
}

export function setMemberActive(
  http: HttpClient,
  { memberId, active }: { memberId: string; active: boolean },
): Promise<Member> {
  return http.patch(`/members/${memberId}`, { active });
}

export function resetSignIn(http: HttpClient, memberId: string): Promise<Member> {
  return http.delete(`/members/${memberId}/sso-subject`);
}
