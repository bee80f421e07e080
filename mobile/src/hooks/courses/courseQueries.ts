import type { Course, CourseInput, CourseSection } from '@sivitas/contract';
import {
  deleteCourse,
  getCourse,
  listCourses,
  listCourseSections,
  saveCourse,
} from '@data/api/courses';
import type { SaveRequest } from '@data/http/saveRecord';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';

export function useCoursesQuery(query: string): PagedQuery<Course> {
  return usePagedQuery({
    queryKey: ['courses', query],
    retention: query ? 'transient' : undefined,
    fetchPage: (http, pageRequest) => listCourses(http, { query, ...pageRequest }),
  });
}

/** Disabled while `courseId` is empty. */
export function useCourseQuery(courseId: string): ApiQuery<Course> {
  return useApiQuery({
    queryKey: ['course', courseId],
    fetchData: courseId ? (http): Promise<Course> => getCourse(http, courseId) : undefined,
  });
}

export function useCourseSectionsQuery(courseId: string): PagedQuery<CourseSection> {
  return usePagedQuery({
    queryKey: ['course', courseId, 'sections'],
    fetchPage: (http, pageRequest) => listCourseSections(http, courseId, pageRequest),
  });
}

export function useSaveCourseMutation(): ApiMutation<Course, SaveRequest<CourseInput>> {
  return useApiMutation(saveCourse, (queryClient, course) =>
    queryClient.setQueryData(['course', course.id], course),
  );
}

export function useDeleteCourseMutation(): ApiMutation<void, string> {
  return useApiMutation(deleteCourse);
}
