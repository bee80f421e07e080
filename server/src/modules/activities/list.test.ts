import { DAY_MS } from '@sivitas/contract';
import { expect, it } from 'vitest';
import { insertFullActivity, insertOrganizedActivity } from '../../testing/activityFactories';
import { getTimestamp, insertActivity, insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createListFixture(rows) {
  const { campus } = await createTestServer();
  for (const [index, { dayOffset = index + 1, ...columns }] of rows.entries()) {
    await insertActivity(campus, { startAt: getTimestamp(campus, dayOffset * DAY_MS), ...columns });
  }
  return insertMember(campus);
}

/** Follows nextCursor to the end of the list. */
async function listTitles(member, query, cursor = '') {
  const { body } = await member.api.get(`/activities?${query}&cursor=${cursor}`);
  const laterTitles = body.nextCursor ? await listTitles(member, query, body.nextCursor) : [];
  return [...body.items.map(activity => activity.title), ...laterTitles];
}

it.each([1, 2, 3])('lists upcoming and then past activities in pages of %i', async limit => {
  const member = await createListFixture(
    [-2, 2, -1, 1].map(dayOffset => ({ dayOffset, title: `Day ${dayOffset}` })),
  );

  const titles = await listTitles(member, `limit=${limit}`);

  expect(titles).toEqual(['Day 1', 'Day 2', 'Day -1', 'Day -2']);
});

it("omits another member's draft", async () => {
  const member = await createListFixture([{ status: 'draft' }]);

  expect(await listTitles(member, '')).toEqual([]);
});

it('omits cancelled and past activities from the discover view', async () => {
  const member = await createListFixture([
    { title: 'Open' },
    { title: 'Closed', status: 'closed' },
    { title: 'Cancelled', status: 'cancelled' },
    { title: 'Past', dayOffset: -1 },
  ]);

  expect(await listTitles(member, 'view=discover')).toEqual(['Open', 'Closed']);
});

it("lists the caller's seats and waitlist entries in the mine view", async () => {
  const member = await createListFixture([{ title: 'Unrelated' }]);
  const open = await insertOrganizedActivity(member.campus, { title: 'Registered' });
  const full = await insertFullActivity(member.campus, { title: 'Waitlisted' });
  await member.api.post(`${open.path}/registrations`);
  await member.api.post(`${full.path}/waitlist`);

  expect(await listTitles(member, 'view=mine')).toEqual(['Registered', 'Waitlisted']);
});

it("lists the caller's own activities in the organizing view", async () => {
  const member = await createListFixture([{ title: 'Unrelated' }]);
  await insertActivity(member.campus, { title: 'Own', organizerId: member.id, status: 'draft' });

  expect(await listTitles(member, 'view=organizing')).toEqual(['Own']);
});

it.each(['category=meeting', 'query=KERJA rapat', 'query=cafe'])('filters by %s', async query => {
  const member = await createListFixture([
    { title: 'Seminar' },
    { title: 'Rapat Kerja', category: 'meeting', place: 'Café Kampus' },
  ]);

  expect(await listTitles(member, query)).toEqual(['Rapat Kerja']);
});
