import type { Course, CourseInput, CourseListQuery, CourseSection, Page } from '@sivitas/contract';
import type { HttpClient } from '../http/httpClient';
import type { PageRequest } from '../http/pagination';
import { saveRecord, type SaveRequest } from '../http/saveRecord';

export function listCourses(
  http: HttpClient,
  query: Partial<CourseListQuery>,
): Promise<Page<Course>> {
  return http.get('/courses', query);
}

export function getCourse(http: HttpClient, courseId: string): Promise<Course> {
  return http.get(`/courses/${courseId}`);
}

export function listCourseSections(
  http: HttpClient,
  courseId: string,
  pageRequest: PageRequest,
): Promise<Page<CourseSection>> {
  return http.get(`/courses/${courseId}/sections`, pageRequest);
}

export function saveCourse(http: HttpClient, request: SaveRequest<CourseInput>): Promise<Course> {
  return saveRecord(http, '/courses', request);
}

export function deleteCourse(http: HttpClient, courseId: string): Promise<void> {
  return http.delete(`/courses/${courseId}`);
}
