export type CourseTab =
  | 'overview'
  | 'materials'
  | 'announcements'
  | 'discussion'
  | 'assignments'
  | 'attendance'
  | 'grades';

export type CourseRoutes = {
  CourseDetail: { sectionId: string; tab?: CourseTab };
  Timetable: undefined;
  CourseCatalog: undefined;
  CourseForm: { courseId?: string };
  SectionForm: { sectionId?: string; courseId?: string };
  Enrollments: undefined;
};
