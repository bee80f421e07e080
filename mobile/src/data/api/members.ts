import type {
  ListFilter,
  Member,
  MemberListQuery,
  Page,
  ProfileUpdate,
  VisibleMember,
} from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';

export function getOwnMember(http: HttpClient): Promise<Member> {
  return http.get('/me');
}

export function updateProfile(http: HttpClient, update: ProfileUpdate): Promise<Member> {
  return http.patch('/me', update);
}

export function listMembers(
  http: HttpClient,
  query: ListFilter<MemberListQuery> & PageRequest,
): Promise<Page<VisibleMember>> {
  return http.get('/members', query);
}
