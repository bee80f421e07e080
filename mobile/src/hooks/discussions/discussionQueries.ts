import type { DiscussionScope, Post, Thread, ThreadDetail } from '@sivitas/contract';
import type { ThreadReference } from '@core/discussions';
import {
  deleteThread,
  editPost,
  listThreads,
  removePost,
  setThreadLocked,
} from '@data/api/discussions';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';
import { usePagedQuery, type PagedQuery } from '../api/useApiQuery';
import { getThreadKey, getThreadsKey } from './discussionCache';

export function useThreadsQuery(scope: DiscussionScope): PagedQuery<Thread> {
  return usePagedQuery({
    queryKey: getThreadsKey(scope),
    fetchPage: (http, pageRequest) => listThreads(http, { ...scope, ...pageRequest }),
  });
}

export function useLockThreadMutation(
  reference: ThreadReference,
): ApiMutation<ThreadDetail, boolean> {
  return useApiMutation(
    (http, locked) => setThreadLocked(http, reference.threadId, locked),
    (queryClient, thread) => queryClient.setQueryData(getThreadKey(reference), thread),
  );
}

export function useDeleteThreadMutation(): ApiMutation<void, string> {
  return useApiMutation(deleteThread);
}

export function useEditPostMutation(): ApiMutation<Post, { postId: string; body: string }> {
  return useApiMutation(editPost);
}

export function useRemovePostMutation(): ApiMutation<Post, string> {
  return useApiMutation(removePost);
}
