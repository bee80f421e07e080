import { DAY_MS, hasActivityStarted } from '@sivitas/contract';
import {
  createInstitutionContext,
  enqueueJob,
  runInTransaction,
  type InstitutionContext,
} from '../../context';
import type { Job } from '../../infrastructure/jobQueue';
import type { StoredActivity } from './activitySql';
import { remindRegistrants } from './notices';
import { lockActivities, markActivityReminded } from './repository';

interface Reminder {
  institutionId: string;
  activityId: string;
  /** The job is obsolete once the activity's startAt differs from this one. */
  startAt: string;
}

async function sendReminder(transaction: InstitutionContext, reminder: Reminder): Promise<void> {
  const [activity] = await lockActivities(transaction, [reminder.activityId]);
  if (activity?.startAt !== reminder.startAt) return;
  if (activity.status === 'cancelled' || hasActivityStarted(activity, transaction.now)) return;
  const isFirstReminder = await markActivityReminded(transaction, activity.id);
  if (isFirstReminder) await remindRegistrants(transaction, activity);
}

const reminderJob: Job<Reminder> = {
  name: 'send-activity-reminder',
  run: (dependencies, reminder) =>
    runInTransaction(createInstitutionContext(dependencies, reminder.institutionId), transaction =>
      sendReminder(transaction, reminder),
    ),
};

/** Schedules nothing within 24 hours of the start, when registrants have just seen the time. */
export async function scheduleReminder(
  transaction: InstitutionContext,
  { id: activityId, startAt }: StoredActivity,
): Promise<void> {
  const { institutionId, now } = transaction;
  const remindAt = new Date(Date.parse(startAt) - DAY_MS);
  if (remindAt < now) return;
  await enqueueJob(transaction, reminderJob, { institutionId, activityId, startAt }, remindAt);
}

export const activityJobs: Job[] = [reminderJob];
