import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { findGroupRelation, type GroupRelation } from './repository';

/** Admits the group's members and admins. `canManage` is true for its owner and admins. */
export function requireGroupAccess(
  { actor }: MemberContext,
  groupId: string,
  relation: GroupRelation,
): { canManage: boolean } {
  const canManage = actor.role === 'admin' || actor.id === relation.ownerId;
  if (!canManage && !relation.isMember) {
    throw new AppError('forbidden', `member ${actor.id} is not in group ${groupId}`);
  }
  return { canManage };
}

/** Loads the actor's relation to the group and applies `requireGroupAccess`. */
export async function assertCanReadGroup(
  context: MemberContext,
  groupId: string,
): Promise<{ canManage: boolean }> {
  const relation = requireFound(await findGroupRelation(context, groupId), `group ${groupId}`);
  return requireGroupAccess(context, groupId, relation);
}

/** Admits the group's owner and admins. */
export async function assertCanManageGroup(context: MemberContext, groupId: string): Promise<void> {
  const { canManage } = await assertCanReadGroup(context, groupId);
  if (!canManage) {
    throw new AppError('forbidden', `member ${context.actor.id} does not own group ${groupId}`);
  }
}
