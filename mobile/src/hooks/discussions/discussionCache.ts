import type { DiscussionScope, Page, Post, Thread, ThreadDetail } from '@sivitas/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { ThreadReference } from '@core/discussions';

type CachedPages<Item> = InfiniteData<Page<Item>>;

const NO_POSTS: CachedPages<Post> = { pages: [{ items: [], nextCursor: null }], pageParams: [''] };

export function getThreadsKey({ scope, scopeId }: DiscussionScope): QueryKey {
  return [scope, scopeId, 'threads'];
}

export function getThreadKey(reference: ThreadReference): QueryKey {
  return [...getThreadsKey(reference), reference.threadId];
}

export function getPostsKey(reference: ThreadReference): QueryKey {
  return [...getThreadKey(reference), 'posts'];
}

/** Replaces `item` in a cached newest-first list, or else prepends it. */
function upsertListItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: Item,
): void {
  queryClient.setQueryData<CachedPages<Item>>(queryKey, cached => {
    if (!cached) return undefined;
    const pages = cached.pages.map(page => ({
      ...page,
      items: page.items.map(other => (other.id === item.id ? item : other)),
    }));
    if (!pages.some(page => page.items.includes(item))) pages[0]?.items.unshift(item);
    return { ...cached, pages };
  });
}

export function cacheNewThread(queryClient: QueryClient, thread: ThreadDetail): void {
  const reference = { scope: thread.scope, scopeId: thread.scopeId, threadId: thread.id };
  upsertListItem<Thread>(queryClient, getThreadsKey(reference), thread);
  queryClient.setQueryData(getThreadKey(reference), thread);
  queryClient.setQueryData(getPostsKey(reference), NO_POSTS);
}

export function cacheNewPost(
  queryClient: QueryClient,
  reference: ThreadReference,
  post: Post,
): void {
  upsertListItem(queryClient, getPostsKey(reference), post);
}

export function findListedThread(
  queryClient: QueryClient,
  reference: ThreadReference,
): Thread | undefined {
  return queryClient
    .getQueryData<CachedPages<Thread>>(getThreadsKey(reference))
    ?.pages.flatMap(page => page.items)
    .find(thread => thread.id === reference.threadId);
}
