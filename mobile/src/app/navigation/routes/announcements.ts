import type { AnnouncementRoutes } from '@core/routes/announcements';
import { AnnouncementDetailScreen } from '@presentation/screens/announcements/AnnouncementDetailScreen';
import { AnnouncementFormScreen } from '@presentation/screens/announcements/AnnouncementFormScreen';
import { AnnouncementsScreen } from '@presentation/screens/announcements/AnnouncementsScreen';
import { NotificationsScreen } from '@presentation/screens/notifications/NotificationsScreen';
import type { RouteDefinitions } from './routeDefinition';

export const announcementRoutes: RouteDefinitions<AnnouncementRoutes> = {
  Announcements: { component: AnnouncementsScreen, path: 'announcements' },
  AnnouncementDetail: {
    component: AnnouncementDetailScreen,
    path: 'announcements/:announcementId',
  },
  AnnouncementForm: { component: AnnouncementFormScreen, path: 'announcements/:scope/form' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
