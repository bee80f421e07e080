import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../app';
import { closeDependencies, openDependencies } from '../../dependencies';
import { insertFullActivity, insertOrganizedActivity } from '../../testing/activityFactories';
import { ApiClient } from '../../testing/apiClient';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

/** An app on the same database, with its own connection pool. */
async function startSecondInstance({ config, logger, clock }) {
  const dependencies = await openDependencies(config, logger);
  onTestFinished(() => closeDependencies(dependencies));
  return createApp({ ...dependencies, clock });
}

async function getRegistrationStatus(member, path) {
  return (await member.api.get(path)).body.registrationStatus;
}

describe('POST /activities/:id/registrations', () => {
  it('gives 20 seats to exactly 20 of 200 concurrent members on two instances', async () => {
    const { app, campus, dependencies } = await createTestServer();
    const apps = [app, await startSecondInstance(dependencies)];
    const { path } = await insertOrganizedActivity(campus, { capacity: 20 });
    const members = await Promise.all(Array.from({ length: 200 }, () => insertMember(campus)));
    const clients = members.map(
      ({ token }, index) => new ApiClient(apps[index % 2].request, token),
    );

    const responses = await Promise.all(clients.map(api => api.post(`${path}/registrations`)));

    expect({
      createdCount: responses.filter(({ status }) => status === 201).length,
      fullCount: responses.filter(({ body }) => body.code === 'activity_full').length,
      rowCount: await campus.database.execute('SELECT FROM activity_registrations'),
    }).toEqual({ createdCount: 20, fullCount: 180, rowCount: 20 });
  });

  it.each([1, 5])(
    'gives one of %i seats to a member who registers concurrently',
    async capacity => {
      const { campus } = await createTestServer();
      const { member, path } = await insertOrganizedActivity(campus, { capacity });

      const responses = await Promise.all(
        Array.from({ length: 8 }, () => member.api.post(`${path}/registrations`)),
      );

      expect(responses).toMatchObject(
        Array(8).fill({ status: 201, body: { registrationCount: 1 } }),
      );
    },
  );

  it.each([
    ['draft', 'not_found'],
    ['closed', 'activity_not_open'],
    ['cancelled', 'activity_not_open'],
  ])('refuses a %s activity with %s', async (status, expectedCode) => {
    const { campus } = await createTestServer();
    const { member, path } = await insertOrganizedActivity(campus, { status });

    const response = await member.api.post(`${path}/registrations`);

    expect(response.body.code).toBe(expectedCode);
  });

  it('returns activity_not_open from startAt', async () => {
    const { campus, clock } = await createTestServer();
    const { member, activity, path } = await insertOrganizedActivity(campus);
    clock.setTime(activity.startAt);

    const response = await member.api.post(`${path}/registrations`);

    expect(response.body.code).toBe('activity_not_open');
  });
});

describe('DELETE /activities/:id/registrations/me', () => {
  it('frees the seat', async () => {
    const { campus } = await createTestServer();
    const { registrant, member, path } = await insertFullActivity(campus);

    await registrant.api.delete(`${path}/registrations/me`);

    expect((await member.api.post(`${path}/registrations`)).status).toBe(201);
  });

  it('returns activity_not_open from startAt', async () => {
    const { campus, clock } = await createTestServer();
    const { registrant, activity, path } = await insertFullActivity(campus);
    clock.setTime(activity.startAt);

    const response = await registrant.api.delete(`${path}/registrations/me`);

    expect(response.body.code).toBe('activity_not_open');
  });
});

describe('the waitlist', () => {
  it('keeps the position of a member who joins twice', async () => {
    const { campus } = await createTestServer();
    const { organizer, member, path } = await insertFullActivity(campus);
    await member.api.post(`${path}/waitlist`);
    await organizer.api.post(`${path}/waitlist`);

    const response = await member.api.post(`${path}/waitlist`);

    expect(response.body.waitlistPosition).toBe(1);
  });

  it('promotes nobody after startAt', async () => {
    const { campus, clock } = await createTestServer();
    const { organizer, member, activity, path } = await insertFullActivity(campus);
    await member.api.post(`${path}/waitlist`);
    clock.setTime(activity.startAt);

    await organizer.api.patch(path, { capacity: 2 });

    expect(await getRegistrationStatus(member, path)).toBe('waitlisted');
  });
});

describe('deactivating a registrant', () => {
  async function deactivateMember({ campus, id }) {
    const admin = await insertMember(campus, { role: 'admin' });
    await admin.api.patch(`/members/${id}`, { active: false });
  }

  it('gives a future seat to the waitlist', async () => {
    const { campus } = await createTestServer();
    const { registrant, member, path } = await insertFullActivity(campus);
    await member.api.post(`${path}/waitlist`);

    await deactivateMember(registrant);

    expect(await getRegistrationStatus(member, path)).toBe('registered');
  });

  it('keeps a past registration', async () => {
    const { campus, clock } = await createTestServer();
    const { registrant, organizer, activity, path } = await insertFullActivity(campus);
    clock.setTime(activity.endAt);

    await deactivateMember(registrant);

    expect((await organizer.api.get(path)).body.registrationCount).toBe(1);
  });
});
