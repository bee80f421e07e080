import type { ActivityDetail } from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { createFieldError, requireFound } from '../../errors';
import { findMember } from '../members/repository';
import { lockManagedActivity } from './access';
import { deleteCoOrganizer, insertCoOrganizers } from './repository';
import { auditActivity, getActivity } from './service';

function auditCoOrganizers(
  transaction: MemberContext,
  { id, title, coOrganizers }: ActivityDetail,
  nextCoOrganizers: ActivityDetail['coOrganizers'],
): Promise<void> {
  return auditActivity(
    transaction,
    { id, title, coOrganizers: nextCoOrganizers.map(member => member.fullName) },
    { id, title, coOrganizers: coOrganizers.map(member => member.fullName) },
  );
}

export function addCoOrganizer(
  context: MemberContext,
  activityId: string,
  memberId: string,
): Promise<ActivityDetail> {
  return runInTransaction(context, async transaction => {
    await lockManagedActivity(transaction, activityId);
    const member = requireFound(await findMember(transaction, memberId), `member ${memberId}`);
    if (!member.active) {
      throw createFieldError('memberId', 'inactive_member', `member ${memberId} is deactivated`);
    }
    const before = await getActivity(transaction, activityId);
    if (memberId === before.organizerId) return before;
    await insertCoOrganizers(transaction, activityId, [memberId]);
    const after = await getActivity(transaction, activityId);
    await auditCoOrganizers(transaction, before, after.coOrganizers);
    return after;
  });
}

export function removeCoOrganizer(
  context: MemberContext,
  activityId: string,
  memberId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockManagedActivity(transaction, activityId);
    const before = await getActivity(transaction, activityId);
    await deleteCoOrganizer(transaction, activityId, memberId);
    const remaining = before.coOrganizers.filter(member => member.id !== memberId);
    await auditCoOrganizers(transaction, before, remaining);
  });
}
