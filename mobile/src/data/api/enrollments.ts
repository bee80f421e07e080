import type { Enrollment, EnrollmentInput } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import { fetchAllPages } from '../http/pagination';

export function listEnrollments(http: HttpClient, sectionId: string): Promise<Enrollment[]> {
  return fetchAllPages(pageRequest => http.get(`/sections/${sectionId}/enrollments`, pageRequest));
}

export function createEnrollment(http: HttpClient, input: EnrollmentInput): Promise<Enrollment> {
  return http.post('/enrollments', input);
}

export function dropEnrollment(http: HttpClient, enrollmentId: string): Promise<void> {
  return http.delete(`/enrollments/${enrollmentId}`);
}
