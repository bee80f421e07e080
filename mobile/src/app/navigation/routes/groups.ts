import type { GroupRoutes } from '@core/routes/groups';
import type { RouteDefinitions } from './routeDefinition';

export const groupRoutes: Partial<RouteDefinitions<GroupRoutes>> = {};
