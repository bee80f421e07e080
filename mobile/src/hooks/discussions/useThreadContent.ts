import type { Post, Thread, ThreadDetail } from '@sivitas/contract';
import { useQueryClient } from '@tanstack/react-query';
import {
  listQueuedPosts,
  listQueuedThreads,
  listThreadEntries,
  type ThreadEntry,
  type ThreadReference,
} from '@core/discussions';
import { getThread, listPosts } from '@data/api/discussions';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from '../api/useApiQuery';
import { useSession } from '../auth/useSession';
import { usePendingWrites } from '../pendingWrites/usePendingWrites';
import { findListedThread, getPostsKey, getThreadKey } from './discussionCache';

const POLL_INTERVAL_MS = 10_000;

interface ThreadContent {
  /** Lacks the detail fields when it comes from the cached list, as it can offline. */
  thread: (Thread & Partial<ThreadDetail>) | undefined;
  threadQuery: ApiQuery<ThreadDetail>;
  /** Undefined while there is neither a loaded page nor a queued post. */
  entries: ThreadEntry[] | undefined;
  postsQuery: PagedQuery<Post>;
}

/**
 * A thread and its posts, merged with the pending queue. Posts load newest first, so that the first
 * page holds every new reply however long the thread is.
 */
export function useThreadContent(reference: ThreadReference): ThreadContent {
  const { scopeId, threadId } = reference;
  const queryClient = useQueryClient();
  const writes = usePendingWrites();
  const { member } = useSession();
  const queuedThread = listQueuedThreads(writes, scopeId, member).find(({ id }) => id === threadId);
  // Polling a thread that failed to load would replace its error with a skeleton each time.
  const isCached = queryClient.getQueryData(getThreadKey(reference)) !== undefined;
  const refetchInterval = isCached ? POLL_INTERVAL_MS : undefined;

  const threadQuery = useApiQuery({
    queryKey: getThreadKey(reference),
    refetchInterval,
    fetchData: queuedThread ? undefined : http => getThread(http, threadId),
  });
  const postsQuery = usePagedQuery({
    queryKey: getPostsKey(reference),
    refetchInterval,
    fetchPage: queuedThread
      ? undefined
      : (http, pageRequest) => listPosts(http, threadId, { ...pageRequest, order: 'newest' }),
  });
  const firstPostQuery = useApiQuery({
    queryKey: [...getPostsKey(reference), 'first'],
    fetchData: queuedThread ? undefined : http => listPosts(http, threadId, { limit: 1 }),
  });

  const thread = queuedThread ?? threadQuery.data ?? findListedThread(queryClient, reference);
  const entries = listThreadEntries({
    latestPosts: postsQuery.data ?? [],
    queuedPosts: listQueuedPosts(writes, threadId),
    unloaded: postsQuery.hasNextPage
      ? { firstPost: firstPostQuery.data?.items[0], totalReplyCount: thread?.replyCount ?? 0 }
      : undefined,
  });
  const hasContent = postsQuery.data !== undefined || entries.length > 0 || queuedThread;
  // A first post that is added above rows already on screen would start out of view.
  const isFirstPostLoading = postsQuery.hasNextPage && firstPostQuery.isLoading;
  return {
    thread,
    threadQuery,
    postsQuery,
    entries: hasContent && !isFirstPostLoading ? entries : undefined,
  };
}
