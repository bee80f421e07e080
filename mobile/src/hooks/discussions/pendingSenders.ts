import type { DiscussionScope } from '@sivitas/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { PendingWrite } from '@core/pendingWrites';
import { createPost, createThread } from '@data/api/discussions';
import type { SenderContext } from '../pendingWrites/senderContext';
import { cacheNewPost, cacheNewThread, getThreadsKey } from './discussionCache';

/** Cancels first, because a request that started before the write would answer without it. */
async function reloadDiscussion(queryClient: QueryClient, scope: DiscussionScope): Promise<void> {
  const queryKey = getThreadsKey(scope);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export async function sendThread(
  { http, queryClient }: SenderContext,
  { id, payload }: PendingWrite<'createThread'>,
): Promise<void> {
  cacheNewThread(queryClient, await createThread(http, { id, ...payload }));
  void reloadDiscussion(queryClient, payload);
}

export async function sendPost(
  { http, queryClient }: SenderContext,
  { id, payload }: PendingWrite<'createPost'>,
): Promise<void> {
  const post = await createPost(http, payload.threadId, { id, body: payload.body });
  cacheNewPost(queryClient, payload, post);
  void reloadDiscussion(queryClient, payload);
}
