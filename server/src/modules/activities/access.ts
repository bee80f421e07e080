import { getActivityStatus } from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { findReadableActivity, lockActivities, type ActivityAccess } from './repository';

/** Admits every member once the activity is published. Returns it with its status as of now. */
export async function assertCanReadActivity(
  context: MemberContext,
  activityId: string,
): Promise<ActivityAccess> {
  const activity = requireFound(
    await findReadableActivity(context, activityId),
    `activity ${activityId}`,
  );
  return { ...activity, status: getActivityStatus(activity, context.now) };
}

/** Admits the activity's organizer, its co-organizers and admins. */
export async function assertCanManageActivity(
  context: MemberContext,
  activityId: string,
): Promise<ActivityAccess> {
  const activity = await assertCanReadActivity(context, activityId);
  if (!activity.canManage) {
    const message = `member ${context.actor.id} does not organize activity ${activityId}`;
    throw new AppError('forbidden', message);
  }
  return activity;
}

/** Locks first, so that the result includes every change that committed while it waited. */
export async function lockManagedActivity(
  transaction: MemberContext,
  activityId: string,
): Promise<ActivityAccess> {
  await lockActivities(transaction, [activityId]);
  return assertCanManageActivity(transaction, activityId);
}
