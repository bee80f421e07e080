import type { Enrollment } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listEnrollments(http: HttpClient, sectionId: string): Promise<Enrollment[]> {
  return fetchAllPages(pageRequest => http.get(`/sections/${sectionId}/enrollments`, pageRequest));
}
