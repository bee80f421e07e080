import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { createInstitutionContext } from '../../context';
import { insertNotification } from '../../testing/announcementFactories';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';
import { notifyMembers } from './service';

const activity = { activityId: randomUUID(), activityTitle: 'Seminar AI' };
const cancellation = { ...activity, type: 'activity_cancelled' };

async function notifyNewMember(content, memberOverrides = { language: 'en' }) {
  const server = await createTestServer();
  const { campus, dependencies } = server;
  const member = await insertMember(campus, memberOverrides);
  await notifyMembers(
    createInstitutionContext(dependencies, campus.institution.id),
    [member.id],
    content,
  );
  return server;
}

async function listUnreadIds(member) {
  const { body } = await member.api.get('/notifications');
  return body.items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
}

describe('notice email', () => {
  it.each([
    ['en', 'Activity cancelled: Seminar AI'],
    ['id', 'Kegiatan dibatalkan: Seminar AI'],
  ])("uses the member's language (%s)", async (language, expectedSubject) => {
    const { runDueJobs, sentMessages } = await notifyNewMember(cancellation, { language });

    await runDueJobs();

    expect(sentMessages).toMatchObject([{ subject: expectedSubject }]);
  });

  it('states the previous value of each changed field, in campus time', async () => {
    const { runDueJobs, sentMessages } = await notifyNewMember({
      ...activity,
      type: 'activity_changed',
      before: { startAt: '2027-03-12T02:00:00Z', endAt: '2027-03-12T05:00:00Z', place: 'Aula' },
      after: { startAt: '2027-03-12T23:00:00Z', endAt: '2027-03-13T02:00:00Z', place: 'Aula' },
    });

    await runDueJobs();

    expect(sentMessages[0].text).toContain(
      'Time: Sat, 13 Mar, 06.00 – 09.00 WIB (Previously: Fri, 12 Mar, 09.00 – 12.00 WIB)\nPlace: Aula\n',
    );
  });

  it("escapes a member's text in the HTML part", async () => {
    const { runDueJobs, sentMessages } = await notifyNewMember({
      ...activity,
      type: 'activity_message',
      senderName: 'Raka',
      body: '<b>Bawa</b>\nKTM',
    });

    await runDueJobs();

    expect(sentMessages[0].html).toContain('&lt;b&gt;Bawa&lt;/b&gt;<br />KTM');
  });

  it('links to a page that opens the app', async () => {
    const sectionId = randomUUID();
    const { anonymousApi, runDueJobs, sentMessages } = await notifyNewMember({
      type: 'grades_published',
      sectionId,
      courseTitle: 'Basis Data',
    });
    await runDueJobs();

    const page = await anonymousApi.get(sentMessages[0].text.match(/http\S+/)[0]);

    expect(String(page.body)).toContain(`href="sivitas://courses/${sectionId}?tab=grades"`);
  });

  it('is not sent for a group invitation', async () => {
    const { runDueJobs, sentMessages } = await notifyNewMember({
      type: 'group_invitation',
      groupId: randomUUID(),
      groupName: 'Robotika',
      inviterName: 'Raka',
    });

    await runDueJobs();

    expect(sentMessages).toEqual([]);
  });

  it('is not sent to a deactivated member', async () => {
    const { runDueJobs, sentMessages } = await notifyNewMember(cancellation, { active: false });

    await runDueJobs();

    expect(sentMessages).toEqual([]);
  });

  it('is discarded when it is still unsent after three days', async () => {
    const { clock, runDueJobs, sentMessages } = await notifyNewMember(cancellation);
    clock.advanceTime(3 * DAY_MS);

    await runDueJobs();

    expect(sentMessages).toEqual([]);
  });
});

describe('marking notifications read', () => {
  it('marks only the named notification', async () => {
    const member = await insertMember((await createTestServer()).campus);
    const opened = await insertNotification(member);
    const other = await insertNotification(member);

    await member.api.post(`/notifications/${opened.id}/read`);

    expect(await listUnreadIds(member)).toEqual([other.id]);
  });

  it('marks all notifications of the caller alone', async () => {
    const { campus } = await createTestServer();
    const member = await insertMember(campus);
    const otherMember = await insertMember(campus);
    await insertNotification(member);
    const other = await insertNotification(otherMember);

    await member.api.post('/notifications/read');

    expect(await listUnreadIds(member)).toEqual([]);
    expect(await listUnreadIds(otherMember)).toEqual([other.id]);
  });
});
