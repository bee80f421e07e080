import type { AnnouncementRoutes } from '@core/routes/announcements';
import type { RouteDefinitions } from './routeDefinition';

export const announcementRoutes: Partial<RouteDefinitions<AnnouncementRoutes>> = {};
