import type { ActivityRoutes } from '@core/routes/activities';
import type { RouteDefinitions } from './routeDefinition';

export const activityRoutes: Partial<RouteDefinitions<ActivityRoutes>> = {};
