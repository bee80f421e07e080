import type { ImportRoutes } from '@core/routes/imports';
import type { RouteDefinitions } from './routeDefinition';

export const importRoutes: Partial<RouteDefinitions<ImportRoutes>> = {};
