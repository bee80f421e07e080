import { HOUR_MS, type AnnouncementInput } from '@sivitas/contract';
import { postAnnouncement } from '@sivitas/server/testing/announcementFactories';
import { insertRow, type TestMember } from '@sivitas/server/testing/factories';
import {
  announcementTexts,
  groupAnnouncementText,
  type AnnouncementText,
} from './announcementTexts';
import { getCyclicItem } from './random';
import type { SeedContext } from './seedContext';

const UNREAD_PERIOD_HOURS = 72;

/** Records a finished mailing with one rejected address, without filling the local mail inbox. */
async function insertFinishedMailing(
  { campus, members, now }: SeedContext,
  announcementId: string,
): Promise<void> {
  const { memberCount } = await campus.database.queryOneRow<{ memberCount: number }>(
    'SELECT count(*) AS "memberCount" FROM members',
  );
  await campus.database.execute(
    'UPDATE announcements SET send_email = true, emailed = true WHERE id = $1',
    [announcementId],
  );
  await insertRow(campus, 'announcement_mailings', {
    announcementId,
    isExpanded: true,
    sentCount: memberCount - 1,
  });
  await insertRow(campus, 'email_outbox', {
    announcementId,
    memberId: getCyclicItem(members.otherStudents, 0).id,
    status: 'rejected',
    createdAt: now,
  });
}

async function seedAnnouncement(
  context: SeedContext,
  author: TestMember,
  audience: Pick<AnnouncementInput, 'scope' | 'scopeId'>,
  { hoursAgo, title, body, isEmailed }: AnnouncementText,
): Promise<void> {
  const { clock, now, members } = context;
  clock.setTime(new Date(now.getTime() - hoursAgo * HOUR_MS));
  const { id } = await postAnnouncement(author, { ...audience, title, body });
  if (isEmailed) await insertFinishedMailing(context, id);

  const earlierReaders = {
    campus: [members.student, members.organizer, members.lecturer],
    section: [members.student, members.organizer],
    group: [],
  };
  const readers = hoursAgo > UNREAD_PERIOD_HOURS ? earlierReaders[audience.scope] : [];
  for (const reader of [author, ...readers]) await reader.api.post(`/announcements/${id}/read`);
}

export async function seedAnnouncements(context: SeedContext): Promise<void> {
  const { admin, student } = context.members;
  for (const text of announcementTexts) {
    if (text.courseTitle) {
      const { id, lecturer } = context.getSection(text.courseTitle);
      await seedAnnouncement(context, lecturer, { scope: 'section', scopeId: id }, text);
    } else {
      await seedAnnouncement(context, admin, { scope: 'campus' }, text);
    }
  }
  const groups: { id: string }[] = (await student.api.get('/groups?limit=1')).body.items;
  for (const { id } of groups) {
    await seedAnnouncement(
      context,
      student,
      { scope: 'group', scopeId: id },
      groupAnnouncementText,
    );
  }
}
