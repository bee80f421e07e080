export const COURSE_TABS = [
  'overview',
  'materials',
  'announcements',
  'discussion',
  'assignments',
  'attendance',
  'grades',
] as const;
export type CourseTab = (typeof COURSE_TABS)[number];

export type CourseRoutes = {
  CourseDetail: { sectionId: string; tab?: CourseTab };
  SectionRoster: { sectionId: string };
  Timetable: undefined;
  CourseCatalog: undefined;
  CourseSections: { courseId: string };
  CourseForm: { courseId?: string };
  SectionForm: { sectionId?: string; courseId?: string };
  Enrollments: undefined;
};
