import type { DiscussionScope } from '@sivitas/contract';
import type { ThreadReference } from '../discussions';

export const GROUP_TABS = ['discussion', 'announcements', 'files', 'members'] as const;
export type GroupTab = (typeof GROUP_TABS)[number];

export type GroupRoutes = {
  GroupDetail: { groupId: string; tab?: GroupTab };
  GroupForm: { groupId?: string };
  Thread: ThreadReference;
  ThreadForm: DiscussionScope & { scopeName: string };
  PostForm: { postId: string; body: string };
  PendingWrites: undefined;
};
