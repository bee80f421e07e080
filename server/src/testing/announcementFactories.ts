import { randomUUID } from 'node:crypto';
import type { Announcement, AnnouncementInput, NotificationContent } from '@sivitas/contract';
import { getTimestamp, insertRow, type TestMember } from './factories';

/** Posts to the campus, unless `overrides` differ. */
export async function postAnnouncement(
  author: TestMember,
  overrides: Partial<AnnouncementInput> = {},
): Promise<Announcement> {
  const { status, body } = await author.api.post('/announcements', {
    scope: 'campus',
    title: 'Jadwal UTS',
    body: 'Ujian dimulai Senin depan.',
    ...overrides,
  });
  if (status !== 201) throw new Error(`POST /announcements returned ${status}: ${body.message}`);
  return body;
}

export function insertNotification(
  member: TestMember,
  content: NotificationContent = {
    type: 'activity_cancelled',
    activityId: randomUUID(),
    activityTitle: 'Seminar Nasional AI',
  },
): Promise<{ id: string }> {
  return insertRow(member.campus, 'notifications', {
    id: randomUUID(),
    memberId: member.id,
    content,
    createdAt: getTimestamp(member.campus),
  });
}
