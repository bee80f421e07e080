import { expect, it } from 'vitest';
import {
  activityInput,
  insertOrganizedActivity,
  listNotifications,
} from '../../testing/activityFactories';
import { createTestServer } from '../../testing/testServer';

const REMINDER_TIME = '2027-03-25T02:00:00.000Z';
const POSTPONED = { startAt: '2027-03-28T02:00:00.000Z', endAt: '2027-03-28T05:00:00.000Z' };

async function publishActivityWithRegistrant() {
  const { campus, clock, runDueJobs } = await createTestServer();
  const fixture = await insertOrganizedActivity(campus, { ...activityInput, status: 'draft' });
  await fixture.organizer.api.patch(`${fixture.path}/status`, { status: 'open' });
  await fixture.member.api.post(`${fixture.path}/registrations`);

  async function listRemindersAt(time) {
    clock.setTime(time);
    await runDueJobs();
    return listNotifications(fixture.member, 'activity_reminder');
  }
  return { ...fixture, listRemindersAt };
}

it('reminds a registrant 24 hours before startAt', async () => {
  const { listRemindersAt } = await publishActivityWithRegistrant();

  expect(await listRemindersAt(REMINDER_TIME)).toMatchObject([{ startAt: activityInput.startAt }]);
});

it('does not remind earlier', async () => {
  const { listRemindersAt } = await publishActivityWithRegistrant();

  expect(await listRemindersAt('2027-03-25T01:59:00.000Z')).toEqual([]);
});

it('follows a changed startAt', async () => {
  const { organizer, path, listRemindersAt } = await publishActivityWithRegistrant();

  await organizer.api.patch(path, POSTPONED);

  expect(await listRemindersAt(REMINDER_TIME)).toEqual([]);
  expect(await listRemindersAt('2027-03-27T02:00:00.000Z')).toMatchObject([POSTPONED]);
});

it('reminds once when startAt is changed and changed back', async () => {
  const { organizer, path, listRemindersAt } = await publishActivityWithRegistrant();
  await organizer.api.patch(path, POSTPONED);

  await organizer.api.patch(path, activityInput);

  expect(await listRemindersAt(REMINDER_TIME)).toHaveLength(1);
});

it('skips a cancelled activity', async () => {
  const { organizer, path, listRemindersAt } = await publishActivityWithRegistrant();

  await organizer.api.patch(`${path}/status`, { status: 'cancelled' });

  expect(await listRemindersAt(REMINDER_TIME)).toEqual([]);
});

it('skips a member who withdrew', async () => {
  const { member, path, listRemindersAt } = await publishActivityWithRegistrant();

  await member.api.delete(`${path}/registrations/me`);

  expect(await listRemindersAt(REMINDER_TIME)).toEqual([]);
});
