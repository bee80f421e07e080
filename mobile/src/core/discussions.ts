import type { DiscussionScope, MemberSummary, Post, ThreadDetail } from '@sivitas/contract';
import type { PendingWrite } from './pendingWrites';

/** A thread with its section or group, under whose key it is cached. */
export type ThreadReference = DiscussionScope & { threadId: string };

export type ThreadEntry =
  | { type: 'post'; id: string; post: Post }
  | { type: 'queuedPost'; id: string; write: PendingWrite<'createPost'> }
  | { type: 'unloadedReplies'; id: string; replyCount: number };

export function listQueuedPosts(
  writes: PendingWrite[],
  threadId: string,
): PendingWrite<'createPost'>[] {
  return writes
    .filter(write => write.kind === 'createPost')
    .filter(write => write.payload.threadId === threadId);
}

/** The threads of `scopeId` that are still in the queue, newest first, in the server's shape. */
export function listQueuedThreads(
  writes: PendingWrite[],
  scopeId: string,
  author: MemberSummary,
): ThreadDetail[] {
  return writes
    .filter(write => write.kind === 'createThread')
    .filter(write => write.payload.scopeId === scopeId)
    .reverse()
    .map(({ id, payload, contextLabel, createdAt }) => {
      const [firstPost, ...replies] = listQueuedPosts(writes, id);
      return {
        ...payload,
        id,
        author,
        authorId: author.id,
        excerpt: firstPost?.payload.body ?? '',
        replyCount: replies.length,
        locked: false,
        createdAt,
        lastActivityAt: createdAt,
        scopeName: contextLabel,
        canModerate: false,
      };
    });
}

interface ThreadContent {
  /** The loaded pages, newest first. */
  latestPosts: Post[];
  /** Set while `latestPosts` does not reach back to the start of the thread. */
  unloaded?: { firstPost: Post | undefined; totalReplyCount: number };
  queuedPosts: PendingWrite<'createPost'>[];
}

/** The rows of a thread: its first post, any unloaded replies, the latest posts, then the queue. */
export function listThreadEntries({
  latestPosts,
  unloaded,
  queuedPosts,
}: ThreadContent): ThreadEntry[] {
  const entries: ThreadEntry[] = [];
  if (unloaded) {
    const { firstPost, totalReplyCount } = unloaded;
    const replyCount = totalReplyCount - latestPosts.length;
    if (firstPost) entries.push({ type: 'post', id: firstPost.id, post: firstPost });
    if (replyCount > 0) entries.push({ type: 'unloadedReplies', id: 'unloaded', replyCount });
  }
  for (const post of [...latestPosts].reverse()) entries.push({ type: 'post', id: post.id, post });
  for (const write of queuedPosts) {
    // After a lost response, a post is both on the server and in the queue.
    const isSaved = latestPosts.some(post => post.id === write.id);
    if (!isSaved) entries.push({ type: 'queuedPost', id: write.id, write });
  }
  return entries;
}
