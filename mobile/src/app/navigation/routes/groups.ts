import type { GroupRoutes } from '@core/routes/groups';
import { PostFormScreen } from '@presentation/screens/discussions/PostFormScreen';
import { ThreadFormScreen } from '@presentation/screens/discussions/ThreadFormScreen';
import { ThreadScreen } from '@presentation/screens/discussions/ThreadScreen';
import { GroupDetailScreen } from '@presentation/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@presentation/screens/groups/GroupFormScreen';
import { PendingWritesScreen } from '@presentation/screens/pendingWrites/PendingWritesScreen';
import type { RouteDefinitions } from './routeDefinition';

export const groupRoutes: RouteDefinitions<GroupRoutes> = {
  GroupDetail: { component: GroupDetailScreen, path: 'groups/:groupId' },
  GroupForm: { component: GroupFormScreen, path: 'groups/form' },
  Thread: { component: ThreadScreen, path: 'discussions/:scope/:scopeId/:threadId' },
  ThreadForm: { component: ThreadFormScreen },
  PostForm: { component: PostFormScreen },
  PendingWrites: { component: PendingWritesScreen, path: 'unsent' },
};
