import type { CheckInRoutes } from '@core/routes/checkIns';
import type { RouteDefinitions } from './routeDefinition';

export const checkInRoutes: Partial<RouteDefinitions<CheckInRoutes>> = {};
