import { expect, it } from 'vitest';
import { insertFullActivity } from '../../testing/activityFactories';
import { insertActivity, insertTaughtSection } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

const FRIDAY_CLASS = { meetings: [{ weekday: 5, start: '06:30', end: '08:10', room: 'B 204' }] };

async function listOverlaps(member, startAt) {
  const { id } = await insertActivity(member.campus, { startAt });
  return (await member.api.get(`/activities/${id}`)).body.overlaps;
}

it.each(['student', 'lecturer'])("names a %s's class, in campus time", async role => {
  const { campus } = await createTestServer();
  const fixture = await insertTaughtSection(campus, FRIDAY_CLASS);

  const overlaps = await listOverlaps(fixture[role], '2027-03-12T03:45:00+07:00');

  expect(overlaps).toEqual([
    {
      type: 'section',
      id: fixture.section.id,
      title: 'Basis Data',
      startAt: '2027-03-11T23:30:00.000Z',
      endAt: '2027-03-12T01:10:00.000Z',
    },
  ]);
});

it.each([
  ['as the class ends', '2027-03-12T08:10:00+07:00'],
  ['on another weekday', '2027-03-11T07:00:00+07:00'],
  ['after the term', '2027-08-13T07:00:00+07:00'],
])('reports nothing for an activity that starts %s', async (_description, startAt) => {
  const { campus } = await createTestServer();
  const { student } = await insertTaughtSection(campus, FRIDAY_CLASS);

  expect(await listOverlaps(student, startAt)).toEqual([]);
});

it('names another registration at the same time', async () => {
  const { campus } = await createTestServer();
  const { registrant, activity } = await insertFullActivity(campus);

  const overlaps = await listOverlaps(registrant, activity.startAt);

  expect(overlaps).toMatchObject([{ type: 'activity', id: activity.id }]);
});

it('ignores a registration for a cancelled activity', async () => {
  const { campus } = await createTestServer();
  const { registrant, activity } = await insertFullActivity(campus, { status: 'cancelled' });

  expect(await listOverlaps(registrant, activity.startAt)).toEqual([]);
});
