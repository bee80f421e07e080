import type { Announcement, Page } from '@sivitas/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

/** The data of an announcement list or of Home. */
type CachedData = Partial<InfiniteData<Page<Announcement>>> & {
  unreadAnnouncements?: Announcement[];
};

/** Returns the most recently loaded copy of the announcement in any cached list. */
export function findCachedAnnouncement(
  queryClient: QueryClient,
  announcementId: string,
): { data: Announcement; dataUpdatedAt: number } | undefined {
  const queries = queryClient
    .getQueryCache()
    .findAll({
      predicate: ({ queryKey }) => queryKey.includes('announcements') || queryKey[0] === 'home',
    })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  for (const { queryKey, state } of queries) {
    const cached = queryClient.getQueryData<CachedData>(queryKey);
    const announcements = cached?.unreadAnnouncements ?? cached?.pages?.flatMap(page => page.items);
    const data = announcements?.find(({ id }) => id === announcementId);
    if (data) return { data, dataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
