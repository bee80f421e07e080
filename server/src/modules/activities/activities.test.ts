import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  activityInput,
  insertFullActivity,
  insertOrganizedActivity,
  listNotifications,
} from '../../testing/activityFactories';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function createOrganizerFixture() {
  const { campus } = await createTestServer();
  return insertMember(campus, { canOrganize: true });
}

describe('POST /activities', () => {
  it('creates a draft event for a member with canOrganize', async () => {
    const organizer = await createOrganizerFixture();

    const response = await organizer.api.post('/activities', activityInput);

    expect(response).toMatchObject({
      status: 201,
      body: { ...activityInput, status: 'draft', category: 'event', organizerId: organizer.id },
    });
  });

  it('returns the first result when id is replayed', async () => {
    const organizer = await createOrganizerFixture();
    const input = { ...activityInput, id: randomUUID() };
    const first = await organizer.api.post('/activities', input);

    const replay = await organizer.api.post('/activities', { ...input, title: 'Lain' });

    expect(replay.body).toEqual(first.body);
  });

  it("refuses the id of another organizer's draft", async () => {
    const organizer = await createOrganizerFixture();
    const { activity } = await insertOrganizedActivity(organizer.campus, { status: 'draft' });

    const response = await organizer.api.post('/activities', { ...activityInput, id: activity.id });

    expect(response.body.code).toBe('duplicate_value');
  });

  it.each([
    ['capacity', 0],
    ['capacity', 2 ** 31],
    ['title', ' '],
    ['endAt', activityInput.startAt],
  ])('refuses %s = %j', async (field, value) => {
    const organizer = await createOrganizerFixture();

    const response = await organizer.api.post('/activities', { ...activityInput, [field]: value });

    expect(Object.keys(response.body.details.fields)).toEqual([field]);
  });
});

describe('GET /activities/:id', () => {
  it.each(['draft', 'cancelled'])('hides a %s activity that was never published', async status => {
    const { campus } = await createTestServer();
    const { organizer, member, path } = await insertOrganizedActivity(campus, { status: 'draft' });
    await organizer.api.patch(`${path}/status`, { status });

    const response = await member.api.get(path);

    expect(response.status).toBe(404);
  });

  it('reports an open activity as closed from startAt', async () => {
    const { campus, clock } = await createTestServer();
    const { member, activity, path } = await insertOrganizedActivity(campus);
    clock.setTime(activity.startAt);

    const response = await member.api.get(path);

    expect(response.body.status).toBe('closed');
  });
});

describe('PATCH /activities/:id', () => {
  it('changes only the fields sent', async () => {
    const { campus } = await createTestServer();
    const { organizer, path } = await insertFullActivity(campus, { certificatesEnabled: true });
    const before = await organizer.api.get(path);

    const response = await organizer.api.patch(path, { title: 'Kuliah Umum' });

    expect(response.body).toEqual({ ...before.body, title: 'Kuliah Umum' });
  });

  it('returns 409 capacity_below_minimum when capacity is below registrationCount', async () => {
    const { campus } = await createTestServer();
    const { organizer, member, path } = await insertOrganizedActivity(campus);
    await member.api.post(`${path}/registrations`);
    await organizer.api.post(`${path}/registrations`);

    const response = await organizer.api.patch(path, { capacity: 1 });

    expect(response.body).toMatchObject({
      code: 'capacity_below_minimum',
      details: { minimum: 2 },
    });
  });

  it('does not reopen a started activity whose startAt moves later', async () => {
    const { campus, clock } = await createTestServer();
    const { organizer, activity, path } = await insertOrganizedActivity(campus);
    clock.setTime(activity.startAt);

    const response = await organizer.api.patch(path, activityInput);

    expect(response.body).toMatchObject({ startAt: activityInput.startAt, status: 'closed' });
  });

  it('refuses to edit a cancelled activity', async () => {
    const { campus } = await createTestServer();
    const { organizer, path } = await insertOrganizedActivity(campus, { status: 'cancelled' });

    const response = await organizer.api.patch(path, { place: 'Aula Timur' });

    expect(response.body.code).toBe('invalid_transition');
  });

  it.each([
    ['place', 'Aula Timur'],
    ['startAt', '2027-03-12T01:00:00.000Z'],
  ])('notifies registrants of the old and new %s', async (field, value) => {
    const { campus } = await createTestServer();
    const { organizer, registrant, activity, path } = await insertFullActivity(campus);

    await organizer.api.patch(path, { [field]: value });

    expect(await listNotifications(registrant, 'activity_changed')).toMatchObject([
      { before: { [field]: activity[field] }, after: { [field]: value } },
    ]);
  });

  it('does not notify registrants of an edited description', async () => {
    const { campus } = await createTestServer();
    const { organizer, registrant, activity, path } = await insertFullActivity(campus);

    await organizer.api.patch(path, { description: 'Baru', startAt: activity.startAt });

    expect(await listNotifications(registrant, 'activity_changed')).toEqual([]);
  });
});

describe('PATCH /activities/:id/status', () => {
  it.each([
    ['draft', 'open', 200],
    ['draft', 'closed', 409],
    ['draft', 'cancelled', 200],
    ['open', 'draft', 409],
    ['open', 'closed', 200],
    ['open', 'cancelled', 200],
    ['closed', 'open', 409],
    ['closed', 'cancelled', 200],
    ['cancelled', 'open', 409],
  ])('answers %s to %s with %i', async (status, nextStatus, expectedStatus) => {
    const { campus } = await createTestServer();
    const { organizer, path } = await insertOrganizedActivity(campus, { status });

    const response = await organizer.api.patch(`${path}/status`, { status: nextStatus });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses to publish after startAt', async () => {
    const { campus, clock } = await createTestServer();
    const { organizer, activity, path } = await insertOrganizedActivity(campus, {
      status: 'draft',
    });
    clock.setTime(activity.startAt);

    const response = await organizer.api.patch(`${path}/status`, { status: 'open' });

    expect(response.body.code).toBe('invalid_transition');
  });

  it('notifies a registrant once when two requests cancel concurrently', async () => {
    const { campus } = await createTestServer();
    const { organizer, registrant, path } = await insertFullActivity(campus);
    const cancelActivity = () => organizer.api.patch(`${path}/status`, { status: 'cancelled' });

    await Promise.all([cancelActivity(), cancelActivity()]);

    expect(await listNotifications(registrant, 'activity_cancelled')).toHaveLength(1);
  });

  it('emails a cancellation to current registrants only', async () => {
    const { campus, runDueJobs, sentMessages } = await createTestServer();
    const { organizer, registrant, member, path } = await insertFullActivity(campus);
    await registrant.api.delete(`${path}/registrations/me`);
    await member.api.post(`${path}/registrations`);

    await organizer.api.patch(`${path}/status`, { status: 'cancelled' });
    await runDueJobs();

    expect(sentMessages).toMatchObject([{ to: { address: member.email } }]);
  });
});
