import type { CourseRoutes } from '@core/routes/courses';
import { CourseCatalogScreen } from '@presentation/screens/catalog/CourseCatalogScreen';
import { CourseFormScreen } from '@presentation/screens/catalog/CourseFormScreen';
import { CourseSectionsScreen } from '@presentation/screens/catalog/CourseSectionsScreen';
import { SectionFormScreen } from '@presentation/screens/catalog/SectionFormScreen';
import { CourseDetailScreen } from '@presentation/screens/courses/CourseDetailScreen';
import { EnrollmentsScreen } from '@presentation/screens/enrollments/EnrollmentsScreen';
import { SectionRosterScreen } from '@presentation/screens/enrollments/SectionRosterScreen';
import { TimetableScreen } from '@presentation/screens/timetable/TimetableScreen';
import type { RouteDefinitions } from './routeDefinition';

export const courseRoutes: RouteDefinitions<CourseRoutes> = {
  CourseDetail: { component: CourseDetailScreen, path: 'courses/:sectionId' },
  SectionRoster: { component: SectionRosterScreen, path: 'courses/:sectionId/roster' },
  Timetable: { component: TimetableScreen, path: 'timetable' },
  CourseCatalog: { component: CourseCatalogScreen, path: 'admin/courses', isAdminOnly: true },
  CourseSections: {
    component: CourseSectionsScreen,
    path: 'admin/courses/:courseId/sections',
    isAdminOnly: true,
  },
  CourseForm: { component: CourseFormScreen, path: 'admin/courses/form', isAdminOnly: true },
  SectionForm: { component: SectionFormScreen, path: 'admin/sections/form', isAdminOnly: true },
  Enrollments: { component: EnrollmentsScreen, path: 'admin/enrollments', isAdminOnly: true },
};
