import type { ActivityRoutes } from '@core/routes/activities';
import { ActivityDetailScreen } from '@presentation/screens/activities/ActivityDetailScreen';
import { ActivityFormScreen } from '@presentation/screens/activities/ActivityFormScreen';
import { ActivityOrganizersScreen } from '@presentation/screens/activities/ActivityOrganizersScreen';
import type { RouteDefinitions } from './routeDefinition';

export const activityRoutes: RouteDefinitions<ActivityRoutes> = {
  ActivityDetail: { component: ActivityDetailScreen, path: 'activities/:activityId' },
  ActivityForm: { component: ActivityFormScreen, path: 'activities/form' },
  ActivityOrganizers: {
    component: ActivityOrganizersScreen,
    path: 'activities/:activityId/organizers',
  },
};
