import type { CourseworkRoutes } from '@core/routes/coursework';
import type { RouteDefinitions } from './routeDefinition';

export const courseworkRoutes: Partial<RouteDefinitions<CourseworkRoutes>> = {};
