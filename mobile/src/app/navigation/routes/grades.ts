import type { GradeRoutes } from '@core/routes/grades';
import type { RouteDefinitions } from './routeDefinition';

export const gradeRoutes: Partial<RouteDefinitions<GradeRoutes>> = {};
