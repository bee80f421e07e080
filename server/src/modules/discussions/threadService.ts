import { randomUUID } from 'node:crypto';
import type { Page, Thread, ThreadDetail, ThreadInput, ThreadListQuery } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { assertIsOwnRecord } from '../clientIds';
import { assertCanReadScope } from '../scopes/access';
import { assertCanModerateThread } from './access';
import { attachAuthorPhotoUrl } from './authors';
import {
  deleteThread,
  findThread,
  insertThread,
  selectThreads,
  updateThreadLocked,
} from './threadRepository';

export async function listThreads(
  context: MemberContext,
  query: ThreadListQuery,
): Promise<Page<Thread>> {
  await assertCanReadScope(context, query.scope, query.scopeId);
  return mapPage(await selectThreads(context, query), row => attachAuthorPhotoUrl(context, row));
}

export async function getThread(context: MemberContext, threadId: string): Promise<ThreadDetail> {
  const row = requireFound(await findThread(context, threadId), `thread ${threadId}`);
  const { canManage } = await assertCanReadScope(context, row.scope, row.scopeId);
  return { ...attachAuthorPhotoUrl(context, row), canModerate: canManage };
}

export async function createThread(
  context: MemberContext,
  { id = randomUUID(), ...input }: ThreadInput,
): Promise<ThreadDetail> {
  const { canManage } = await assertCanReadScope(context, input.scope, input.scopeId);
  await insertThread(context, { id, ...input });
  const row = requireFound(await findThread(context, id), `thread ${id}`);
  assertIsOwnRecord(id, row, {
    authorId: context.actor.id,
    scope: input.scope,
    scopeId: input.scopeId,
  });
  return { ...attachAuthorPhotoUrl(context, row), canModerate: canManage };
}

export async function setThreadLocked(
  context: MemberContext,
  threadId: string,
  locked: boolean,
): Promise<ThreadDetail> {
  await assertCanModerateThread(context, threadId);
  await updateThreadLocked(context, threadId, locked);
  return getThread(context, threadId);
}

export async function removeThread(context: MemberContext, threadId: string): Promise<void> {
  await assertCanModerateThread(context, threadId);
  await deleteThread(context, threadId);
}
