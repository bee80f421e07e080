import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sivitas/contract';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { activityInput, insertOrganizedActivity } from '../../testing/activityFactories';
import { createTestServer } from '../../testing/testServer';

async function downloadEvent({ member, path }) {
  const { body } = await member.api.get(`${path}/calendar`);
  const calendar = new ICAL.Component(ICAL.parse(String(body)));
  return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
}

describe('GET /activities/:id/calendar', () => {
  it.each([
    ['a comma, a semicolon and an emoji', 'Seni, Budaya; dan Kuliner 🎉'],
    ['emoji across folded lines', `a${'🎉'.repeat(60)}`],
    ['a line break and slashes', 'Rapat 1/2\nBEM\\DPM'],
  ])('preserves a title with %s', async (_description, title) => {
    const { campus } = await createTestServer();

    const event = await downloadEvent(await insertOrganizedActivity(campus, { title }));

    expect(event.summary).toBe(title);
  });

  it('gives the times in UTC', async () => {
    const { campus } = await createTestServer();

    const event = await downloadEvent(await insertOrganizedActivity(campus, activityInput));

    expect([event.startDate, event.endDate].map(String)).toEqual([
      '2027-03-26T02:00:00Z',
      '2027-03-26T05:00:00Z',
    ]);
  });

  it('supersedes an earlier download of the same activity', async () => {
    const { campus, clock } = await createTestServer();
    const fixture = await insertOrganizedActivity(campus);
    const earlierEvent = await downloadEvent(fixture);
    clock.advanceTime(HOUR_MS);

    const event = await downloadEvent(fixture);

    expect(event.uid).toBe(earlierEvent.uid);
    expect(event.sequence).toBeGreaterThan(earlierEvent.sequence);
  });
});

describe('the page at shareUrl', () => {
  it('links to the activity in the app', async () => {
    const { campus, anonymousApi } = await createTestServer();
    const { member, activity, path } = await insertOrganizedActivity(campus);
    const { shareUrl } = (await member.api.get(path)).body;

    const response = await anonymousApi.get(shareUrl);

    expect(String(response.body)).toContain(`href="sivitas://activities/${activity.id}"`);
  });

  it('is the same as for an activity that does not exist', async () => {
    const { campus, anonymousApi } = await createTestServer();
    const { activity } = await insertOrganizedActivity(campus);
    async function readPage(activityId) {
      const { body } = await anonymousApi.get(`/share/activities/${activityId}`);
      return String(body).replaceAll(activityId, '');
    }

    expect(await readPage(activity.id)).toBe(await readPage(randomUUID()));
  });
});
