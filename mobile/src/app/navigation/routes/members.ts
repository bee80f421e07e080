import type { MemberRoutes } from '@core/routes/members';
import type { RouteDefinitions } from './routeDefinition';

export const memberRoutes: Partial<RouteDefinitions<MemberRoutes>> = {};
