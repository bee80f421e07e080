import { randomUUID } from 'node:crypto';
import {
  canChangeActivityStatus,
  canCreateActivities,
  completeActivityInputSchema,
  getActivityStatus,
  type Activity,
  type ActivityDetail,
  type ActivityInput,
  type ActivityListQuery,
  type ActivityStatus,
  type ActivityUpdate,
  type Page,
} from '@sivitas/contract';
import { runInTransaction, type MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { mapPage } from '../../http/pagination';
import { parseInput } from '../../validation';
import { recordAudit } from '../audit/recording';
import { assertCapacityCovers } from '../capacity';
import { assertIsOwnRecord } from '../clientIds';
import { signImageUrl } from '../files/imageUrls';
import { attachPhotoUrl } from '../members/summary';
import { lockManagedActivity } from './access';
import type { StoredActivity } from './activitySql';
import { scheduleReminder } from './jobs';
import { selectActivities } from './listRepository';
import { notifyOfCancellation, notifyOfChange } from './notices';
import {
  findActivityDetail,
  findReadableActivity,
  insertActivity,
  insertCoOrganizers,
  updateActivity,
} from './repository';
import { promoteWaitlists } from './seats';

function toActivity<Row extends StoredActivity>(
  context: MemberContext,
  row: Row,
): Omit<Row, 'posterFileId'> & Pick<Activity, 'posterUrl'> {
  const { posterFileId, ...activity } = row;
  return {
    ...activity,
    status: getActivityStatus(row, context.now),
    posterUrl: signImageUrl(context, posterFileId),
  };
}

export function auditActivity<Fields extends Pick<Activity, 'id' | 'title'>>(
  transaction: MemberContext,
  after: Fields,
  before?: Fields,
): Promise<void> {
  return recordAudit(transaction, [
    { entityType: 'activity', entityId: after.id, entityLabel: after.title, before, after },
  ]);
}

export async function listActivities(
  context: MemberContext,
  query: ActivityListQuery,
): Promise<Page<Activity>> {
  return mapPage(await selectActivities(context, query), row => toActivity(context, row));
}

export async function getActivity(
  context: MemberContext,
  activityId: string,
): Promise<ActivityDetail> {
  const row = requireFound(await findActivityDetail(context, activityId), `activity ${activityId}`);
  return {
    ...toActivity(context, row),
    organizer: attachPhotoUrl(context, row.organizer),
    coOrganizers: row.coOrganizers.map(member => attachPhotoUrl(context, member)),
    shareUrl: `${context.config.publicUrl}/share/activities/${activityId}`,
  };
}

async function copyPosterAndOrganizers(
  transaction: MemberContext,
  sourceActivityId: string,
  draft: StoredActivity,
): Promise<void> {
  const { posterFileId } = await lockManagedActivity(transaction, sourceActivityId);
  const { organizer, coOrganizers } = await getActivity(transaction, sourceActivityId);
  const memberIds = [organizer, ...coOrganizers]
    .filter(member => member.active && member.id !== draft.organizerId)
    .map(member => member.id);
  await updateActivity(transaction, { ...draft, posterFileId });
  await insertCoOrganizers(transaction, draft.id, memberIds);
}

export function createActivity(
  context: MemberContext,
  { id = randomUUID(), sourceActivityId, ...fields }: ActivityInput,
): Promise<ActivityDetail> {
  if (!canCreateActivities(context.actor)) {
    throw new AppError('forbidden', 'creating an activity requires the admin role or canOrganize');
  }
  return runInTransaction(context, async transaction => {
    const draft = await insertActivity(transaction, { id, ...fields });
    if (draft) {
      if (sourceActivityId) await copyPosterAndOrganizers(transaction, sourceActivityId, draft);
      await auditActivity(transaction, draft);
    } else {
      const activity = await findReadableActivity(transaction, id);
      assertIsOwnRecord(id, activity, { organizerId: context.actor.id });
    }
    return getActivity(transaction, id);
  });
}

export function editActivity(
  context: MemberContext,
  activityId: string,
  update: ActivityUpdate,
): Promise<ActivityDetail> {
  return runInTransaction(context, async transaction => {
    const before = await lockManagedActivity(transaction, activityId);
    if (before.status === 'cancelled') {
      throw new AppError('invalid_transition', 'a cancelled activity cannot be edited');
    }
    // This stores the status as of now, so a later startAt cannot reopen a started activity.
    const after = {
      ...before,
      ...parseInput(completeActivityInputSchema, { ...before, ...update }),
    };
    assertCapacityCovers(after.capacity, after.registrationCount);
    await updateActivity(transaction, after);
    await auditActivity(transaction, after, before);
    await notifyOfChange(transaction, before, after);
    if (after.capacity !== before.capacity) await promoteWaitlists(transaction, [activityId]);
    if (after.startAt !== before.startAt && after.status !== 'draft') {
      await scheduleReminder(transaction, after);
    }
    return getActivity(transaction, activityId);
  });
}

/** Requesting the current status changes nothing, so a retry is safe. */
export function changeActivityStatus(
  context: MemberContext,
  activityId: string,
  status: ActivityStatus,
): Promise<ActivityDetail> {
  return runInTransaction(context, async transaction => {
    const before = await lockManagedActivity(transaction, activityId);
    if (status === before.status) return getActivity(transaction, activityId);
    if (!canChangeActivityStatus(before, status, context.now)) {
      const message = `status (${before.status}) with startAt (${before.startAt}) cannot become ${status}`;
      throw new AppError('invalid_transition', message);
    }
    const after = { ...before, status };
    await updateActivity(transaction, after);
    await auditActivity(transaction, after, before);
    if (status === 'open') await scheduleReminder(transaction, after);
    if (status === 'cancelled') await notifyOfCancellation(transaction, after);
    return getActivity(transaction, activityId);
  });
}
