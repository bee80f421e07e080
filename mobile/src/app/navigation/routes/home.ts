import type { HomeRoutes } from '@core/routes/home';
import { PendingTasksScreen } from '@presentation/screens/home/PendingTasksScreen';
import type { RouteDefinitions } from './routeDefinition';

export const homeRoutes: RouteDefinitions<HomeRoutes> = {
  PendingTasks: { component: PendingTasksScreen, path: 'tasks' },
};
