import type { ShellRoutes } from '@core/routes';
import { ImageViewerScreen } from '@presentation/screens/shell/ImageViewerScreen';
import { NotFoundScreen } from '@presentation/screens/shell/NotFoundScreen';
import { TabNavigator } from '../TabNavigator';
import { activityRoutes } from './activities';
import { announcementRoutes } from './announcements';
import { checkInRoutes } from './checkIns';
import { courseRoutes } from './courses';
import { courseworkRoutes } from './coursework';
import { gradeRoutes } from './grades';
import { groupRoutes } from './groups';
import { homeRoutes } from './home';
import { importRoutes } from './imports';
import { memberRoutes } from './members';
import type { RouteDefinitions } from './routeDefinition';
import { termRoutes } from './terms';

const shellRoutes: RouteDefinitions<ShellRoutes> = {
  Tabs: { component: TabNavigator },
  ImageViewer: { component: ImageViewerScreen },
  NotFound: { component: NotFoundScreen },
};

export const routeDefinitions = {
  ...shellRoutes,
  ...activityRoutes,
  ...announcementRoutes,
  ...checkInRoutes,
  ...courseRoutes,
  ...courseworkRoutes,
  ...gradeRoutes,
  ...groupRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...memberRoutes,
  ...termRoutes,
};
