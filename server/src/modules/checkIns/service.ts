import {
  canMarkCheckIns,
  getCheckInPhase,
  toCampusTime,
  type CheckIn,
  type CheckInCode,
  type CheckInInput,
} from '@sivitas/contract';
import { min } from 'date-fns/min';
import type { MemberContext } from '../../context';
import { AppError } from '../../errors';
import { assertCanManageActivity, assertCanReadActivity } from '../activities/access';
import type { ActivityAccess } from '../activities/repository';
import { createCheckInCode, verifyCheckInCode } from './codes';
import { findCheckIn, updateCheckIn } from './repository';

function assertSelfCheckInIsOpen(activity: ActivityAccess, now: Date): void {
  const phase = getCheckInPhase(activity, now);
  if (phase !== 'open') {
    throw new AppError('check_in_closed', `check-in phase (${phase}) must be open`);
  }
}

async function getCheckIn(
  context: MemberContext,
  activityId: string,
  memberId: string,
): Promise<CheckIn> {
  const checkIn = await findCheckIn(context, activityId, memberId);
  if (checkIn) return checkIn;
  const message = `member ${memberId} is not registered for activity ${activityId}`;
  throw new AppError('registration_required', message);
}

/** Returns the stored check-in, which differs from `input` when a later change has won. */
async function saveCheckIn(
  context: MemberContext,
  activity: ActivityAccess,
  memberId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  const checkIn = await updateCheckIn(context, {
    activityId: activity.id,
    memberId,
    checkedIn: input.checkedIn,
    markedAt: min([input.markedAt ?? context.now, context.now]).toISOString(),
    certificateYear: toCampusTime(activity.startAt, context.timezone).date.slice(0, 4),
  });
  return checkIn ?? getCheckIn(context, activity.id, memberId);
}

export async function markCheckIn(
  context: MemberContext,
  activityId: string,
  memberId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  const activity = await assertCanManageActivity(context, activityId);
  const phase = getCheckInPhase(activity, context.now);
  if (!canMarkCheckIns(phase)) {
    throw new AppError('check_in_closed', `check-in phase (${phase}) must be open or ended`);
  }
  return saveCheckIn(context, activity, memberId, input);
}

export async function getCheckInCode(
  context: MemberContext,
  activityId: string,
): Promise<CheckInCode> {
  assertSelfCheckInIsOpen(await assertCanManageActivity(context, activityId), context.now);
  return createCheckInCode(context, activityId);
}

export async function checkInWithCode(
  context: MemberContext,
  activityId: string,
  code: string,
): Promise<CheckIn> {
  const activity = await assertCanReadActivity(context, activityId);
  const checkIn = await getCheckIn(context, activityId, context.actor.id);
  // A retry gets the first result, even once its code has expired.
  if (checkIn.checkedInAt !== null) return checkIn;
  assertSelfCheckInIsOpen(activity, context.now);
  await verifyCheckInCode(context, activityId, code);
  return saveCheckIn(context, activity, context.actor.id, { checkedIn: true });
}
