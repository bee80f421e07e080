import { hasActivityStarted, type ActivityRegistration } from '@sivitas/contract';
import { runInTransaction, type InstitutionContext, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { notifyMembers } from '../notifications/service';
import { assertCanReadActivity } from './access';
import { lockActivities, type ActivityAccess } from './repository';
import {
  deleteRegistrations,
  deleteWaitlistEntries,
  insertRegistration,
  insertWaitlistEntry,
  lockActiveCaller,
  moveWaitlistEntriesToSeats,
  selectJoinedFutureActivityIds,
} from './seatRepository';

function assertIsOpen({ status }: ActivityAccess): void {
  if (status !== 'open') throw new AppError('activity_not_open', `status (${status}) must be open`);
}

function toRegistration({ actor }: MemberContext, activity: ActivityAccess): ActivityRegistration {
  return {
    activityId: activity.id,
    memberId: actor.id,
    createdAt: requireFound(activity.joinedAt ?? undefined, `registration of member ${actor.id}`),
    registrationStatus: activity.registrationStatus,
    waitlistPosition: activity.waitlistPosition,
    registrationCount: activity.registrationCount,
  };
}

/** The later of one member's concurrent requests violates the primary key and changes nothing. */
function ignoreDuplicate(error: unknown): undefined {
  if (error instanceof AppError && error.code === 'duplicate_value') return undefined;
  throw error;
}

/**
 * Call with the activities locked, in every transaction that frees or adds a seat. No seat is then
 * ever free while a member waits, so a new registration cannot overtake the waitlist.
 */
export async function promoteWaitlists(
  transaction: InstitutionContext,
  activityIds: string[],
): Promise<void> {
  const promotions = await moveWaitlistEntriesToSeats(transaction, activityIds);
  for (const { memberIds, ...reference } of promotions) {
    await notifyMembers(transaction, memberIds, { type: 'waitlist_promoted', ...reference });
  }
}

export async function registerForActivity(
  context: MemberContext,
  activityId: string,
): Promise<ActivityRegistration> {
  // Reading first lets a full activity refuse with one query, which is most requests of a burst.
  let activity = await assertCanReadActivity(context, activityId);
  if (activity.registrationCount !== activity.capacity) {
    const registration = await insertRegistration(context, activityId).catch(ignoreDuplicate);
    if (registration) return registration;
    activity = await assertCanReadActivity(context, activityId);
  }

  if (activity.registrationStatus === 'registered') return toRegistration(context, activity);
  assertIsOpen(activity);
  throw new AppError(
    'activity_full',
    `registrationCount has reached capacity (${activity.capacity})`,
  );
}

export function withdrawRegistration(context: MemberContext, activityId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockActivities(transaction, [activityId]);
    const activity = await assertCanReadActivity(transaction, activityId);
    if (activity.registrationStatus !== 'registered') return;
    if (hasActivityStarted(activity, context.now)) {
      throw new AppError('activity_not_open', `startAt (${activity.startAt}) has passed`);
    }
    await deleteRegistrations(transaction, [activityId], [context.actor.id]);
    await promoteWaitlists(transaction, [activityId]);
  });
}

/** Takes a seat instead when one has become free since the member saw "full". */
export function joinWaitlist(
  context: MemberContext,
  activityId: string,
): Promise<ActivityRegistration> {
  return runInTransaction(context, async transaction => {
    if (!(await lockActiveCaller(transaction))) {
      throw new AppError('inactive', `member ${context.actor.id} is deactivated`);
    }
    await lockActivities(transaction, [activityId]);
    const activity = await assertCanReadActivity(transaction, activityId);
    if (activity.registrationStatus !== 'none') return toRegistration(context, activity);
    assertIsOpen(activity);

    const registration = await insertRegistration(transaction, activityId);
    if (registration) return registration;
    await insertWaitlistEntry(transaction, activityId);
    return toRegistration(context, await assertCanReadActivity(transaction, activityId));
  });
}

export function leaveWaitlist(context: MemberContext, activityId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockActivities(transaction, [activityId]);
    await assertCanReadActivity(transaction, activityId);
    await deleteWaitlistEntries(transaction, [activityId], [context.actor.id]);
  });
}

/** Call in the transaction that deactivates `memberIds`, with their rows locked. */
export async function releaseFutureSeats(
  transaction: InstitutionContext,
  memberIds: string[],
): Promise<void> {
  const activityIds = await selectJoinedFutureActivityIds(transaction, memberIds);
  if (activityIds.length === 0) return;
  await lockActivities(transaction, activityIds);
  await deleteWaitlistEntries(transaction, activityIds, memberIds);
  await deleteRegistrations(transaction, activityIds, memberIds);
  await promoteWaitlists(transaction, activityIds);
}
