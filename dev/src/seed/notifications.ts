import { DAY_MS, type NotificationContent } from '@sivitas/contract';
import { insertNotification } from '@sivitas/server/testing/announcementFactories';
import type { SeedContext } from './seedContext';

type ActivityRow = Record<
  'activityId' | 'activityTitle' | 'senderName' | 'startAt' | 'endAt' | 'place',
  string
>;

function subtractDay(timestamp: string): string {
  return new Date(Date.parse(timestamp) - DAY_MS).toISOString();
}

function findActivity({ campus }: SeedContext, title: string): Promise<ActivityRow> {
  return campus.database.queryOneRow<ActivityRow>(
    `SELECT a.id AS "activityId", title AS "activityTitle", full_name AS "senderName",
       start_at AS "startAt", end_at AS "endAt", place
     FROM activities a JOIN members ON members.id = a.organizer_id
     WHERE title = $1`,
    [title],
  );
}

async function insertReadNotification(
  { clock, members: { student } }: SeedContext,
  content: NotificationContent,
  createdAt: string,
): Promise<void> {
  clock.setTime(createdAt);
  const { id } = await insertNotification(student, content);
  await student.api.post(`/notifications/${id}/read`);
}

async function seedReminder(context: SeedContext): Promise<void> {
  const { activityId, activityTitle, startAt, endAt, place } = await findActivity(
    context,
    'Seminar Keamanan Siber',
  );
  await insertReadNotification(
    context,
    { type: 'activity_reminder', activityId, activityTitle, startAt, endAt, place },
    subtractDay(startAt),
  );
}

/** Adds older, read notifications of types that the other seeders do not cause. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  const { activityId, activityTitle, senderName, ...after } = await findActivity(
    context,
    'Klinik Penulisan Proposal PKM',
  );
  const activity = { activityId, activityTitle };
  const before = {
    startAt: subtractDay(after.startAt),
    endAt: subtractDay(after.endAt),
    place: 'Gedung A 101',
  };
  const body =
    'Bawa draf proposal dalam bentuk cetak. Templatnya ada di https://pkm.nusantara.example/templat';
  const contents: NotificationContent[] = [
    { ...activity, type: 'activity_changed', before, after },
    { ...activity, type: 'activity_message', senderName, body },
    { ...activity, type: 'waitlist_promoted' },
  ];

  for (const [index, content] of contents.entries()) {
    await insertReadNotification(context, content, context.getTimestampAt(-2 - index, '10:15'));
  }
  await seedReminder(context);
}
