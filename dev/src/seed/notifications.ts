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

/** Adds older, read notifications of types that the other seeders do not cause. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  const { student } = context.members;
  const { activityId, activityTitle, senderName, ...after } =
    await context.campus.database.queryOneRow<ActivityRow>(
      `SELECT a.id AS "activityId", title AS "activityTitle", full_name AS "senderName",
       start_at AS "startAt", end_at AS "endAt", place
     FROM activities a JOIN members ON members.id = a.organizer_id
     WHERE title = 'Klinik Penulisan Proposal PKM'`,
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
    context.clock.setTime(context.getTimestampAt(-2 - index, '10:15'));
    const { id } = await insertNotification(student, content);
    await student.api.post(`/notifications/${id}/read`);
  }
}
