import { isDeepStrictEqual } from 'node:util';
import type { NotificationContent } from '@sivitas/contract';
import type { InstitutionContext } from '../../context';
import { notifyMembers } from '../notifications/service';
import type { StoredActivity } from './activitySql';
import { selectRegistrantIds } from './seatRepository';

type TimeAndPlace = Pick<StoredActivity, 'startAt' | 'endAt' | 'place'>;

function getTimeAndPlace({ startAt, endAt, place }: StoredActivity): TimeAndPlace {
  return { startAt, endAt, place };
}

async function notifyRegistrants(
  transaction: InstitutionContext,
  content: Extract<NotificationContent, { activityId: string }>,
): Promise<void> {
  const memberIds = await selectRegistrantIds(transaction, content.activityId);
  await notifyMembers(transaction, memberIds, content);
}

export function notifyOfCancellation(
  transaction: InstitutionContext,
  activity: StoredActivity,
): Promise<void> {
  return notifyRegistrants(transaction, {
    type: 'activity_cancelled',
    activityId: activity.id,
    activityTitle: activity.title,
  });
}

/** Sends nothing when the time and the place are unchanged. */
export async function notifyOfChange(
  transaction: InstitutionContext,
  previous: StoredActivity,
  activity: StoredActivity,
): Promise<void> {
  const before = getTimeAndPlace(previous);
  const after = getTimeAndPlace(activity);
  if (isDeepStrictEqual(before, after)) return;
  await notifyRegistrants(transaction, {
    type: 'activity_changed',
    activityId: activity.id,
    activityTitle: activity.title,
    before,
    after,
  });
}

export function remindRegistrants(
  transaction: InstitutionContext,
  activity: StoredActivity,
): Promise<void> {
  return notifyRegistrants(transaction, {
    type: 'activity_reminder',
    activityId: activity.id,
    activityTitle: activity.title,
    ...getTimeAndPlace(activity),
  });
}
