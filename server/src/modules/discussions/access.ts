import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { requireGroupAccess } from '../groups/access';
import { requireSectionAccess } from '../sections/access';
import { findThreadState } from './threadRepository';

/** Admits whoever can read the thread's section or group. */
export async function assertCanReadThread(
  context: MemberContext,
  threadId: string,
): Promise<{ canModerate: boolean; locked: boolean }> {
  const thread = requireFound(await findThreadState(context, threadId), `thread ${threadId}`);
  const { canManage } =
    thread.scope === 'section'
      ? requireSectionAccess(context, thread.scopeId, thread)
      : requireGroupAccess(context, thread.scopeId, thread);
  return { canModerate: canManage, locked: thread.locked };
}

/** Admits the section's lecturer, the group's owner and admins. */
export async function assertCanModerateThread(
  context: MemberContext,
  threadId: string,
): Promise<void> {
  const { canModerate } = await assertCanReadThread(context, threadId);
  if (!canModerate) {
    throw new AppError(
      'forbidden',
      `member ${context.actor.id} does not moderate thread ${threadId}`,
    );
  }
}
