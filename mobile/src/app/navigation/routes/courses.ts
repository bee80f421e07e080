import type { CourseRoutes } from '@core/routes/courses';
import { CourseDetailScreen } from '@presentation/screens/courses/CourseDetailScreen';
import type { RouteDefinitions } from './routeDefinition';

export const courseRoutes: Partial<RouteDefinitions<CourseRoutes>> = {
  CourseDetail: { component: CourseDetailScreen, path: 'courses/:sectionId' },
};
