import type { CourseRoutes } from '@core/routes/courses';
import type { RouteDefinitions } from './routeDefinition';

export const courseRoutes: Partial<RouteDefinitions<CourseRoutes>> = {};
