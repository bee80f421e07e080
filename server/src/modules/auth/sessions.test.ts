import { DAY_MS } from '@sivitas/contract';
import { expect, it } from 'vitest';
import { insertMember } from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

it('refuses the token after sign-out', async () => {
  const { campus } = await createTestServer();
  const member = await insertMember(campus);

  await member.api.delete('/auth/session');

  expect((await member.api.get('/me')).status).toBe(401);
});

it('expires a session after 30 idle days', async () => {
  const { campus, clock } = await createTestServer();
  const member = await insertMember(campus);

  clock.advanceTime(30 * DAY_MS);

  expect((await member.api.get('/me')).status).toBe(401);
});

it('restarts the idle period on use', async () => {
  const { campus, clock } = await createTestServer();
  const member = await insertMember(campus);
  clock.advanceTime(29 * DAY_MS);
  await member.api.get('/me');

  clock.advanceTime(29 * DAY_MS);

  expect((await member.api.get('/me')).status).toBe(200);
});

it('returns 403 inactive for the session of a deactivated member', async () => {
  const { campus } = await createTestServer();
  const member = await insertMember(campus, { active: false });

  const response = await member.api.get('/me');

  expect(response).toMatchObject({ status: 403, body: { code: 'inactive' } });
});
