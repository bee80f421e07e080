import { randomUUID } from 'node:crypto';
import type { Page, Post, PostInput, PostListQuery } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import { assertCanReadThread } from './access';
import { attachAuthorPhotoUrl } from './authors';
import {
  findPost,
  insertPost,
  selectPosts,
  updatePostBody,
  updatePostDeleted,
} from './postRepository';

function createLockedError(threadId: string): AppError {
  return new AppError('thread_locked', `thread ${threadId} is locked`);
}

function assertIsAuthor({ actor }: MemberContext, post: Pick<Post, 'id' | 'authorId'>): void {
  if (post.authorId !== actor.id) {
    throw new AppError('forbidden', `member ${actor.id} is not the author of post ${post.id}`);
  }
}

export async function listPosts(
  context: MemberContext,
  threadId: string,
  query: PostListQuery,
): Promise<Page<Post>> {
  await assertCanReadThread(context, threadId);
  const page = await selectPosts(context, threadId, query);
  return mapPage(page, row => attachAuthorPhotoUrl(context, row));
}

/** A replay of `id` returns the stored post, even when the thread has since been locked. */
export async function createPost(
  context: MemberContext,
  threadId: string,
  { id = randomUUID(), body }: PostInput,
): Promise<Post> {
  await assertCanReadThread(context, threadId);
  const row = (await insertPost(context, { id, threadId, body })) ?? (await findPost(context, id));
  if (!row) throw createLockedError(threadId);
  assertIsOwnRecord(id, row, { authorId: context.actor.id, threadId });
  return attachAuthorPhotoUrl(context, row);
}

export async function editPost(
  context: MemberContext,
  postId: string,
  body: string,
): Promise<Post> {
  const post = requireFound(await findPost(context, postId), `post ${postId}`);
  const { locked } = await assertCanReadThread(context, post.threadId);
  assertIsAuthor(context, post);
  if (locked) throw createLockedError(post.threadId);
  const row = requireFound(await updatePostBody(context, postId, body), `post ${postId}`);
  return attachAuthorPhotoUrl(context, row);
}

export async function removePost(context: MemberContext, postId: string): Promise<Post> {
  const post = requireFound(await findPost(context, postId), `post ${postId}`);
  const { canModerate } = await assertCanReadThread(context, post.threadId);
  if (!canModerate) assertIsAuthor(context, post);
  const row = requireFound(await updatePostDeleted(context, postId), `post ${postId}`);
  return attachAuthorPhotoUrl(context, row);
}
