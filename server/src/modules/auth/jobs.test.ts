import { DAY_MS, HOUR_MS } from '@sivitas/contract';
import { expect, it } from 'vitest';
import { insertMember } from '../../testing/factories';
import { createCasSignInServer } from '../../testing/signInServer';
import { createTestServer } from '../../testing/testServer';
import { signInCleanupJob } from './jobs';

const { signal } = new AbortController();

it('deletes only the expired sessions', async () => {
  const { campus, clock, dependencies } = await createTestServer();
  await insertMember(campus);
  clock.advanceTime(2 * DAY_MS);
  const recentMember = await insertMember(campus);
  clock.advanceTime(29 * DAY_MS);

  await signInCleanupJob.run(dependencies, {}, signal);

  const sessions = await campus.database.queryRows('SELECT member_id AS id FROM sessions');
  expect(sessions).toEqual([{ id: recentMember.id }]);
});

it('deletes only the expired sign-in attempts', async () => {
  const { campus, clock, dependencies, startSignIn } = await createCasSignInServer();
  await startSignIn({ language: 'id' });
  clock.advanceTime(HOUR_MS);
  await startSignIn({ language: 'en' });

  await signInCleanupJob.run(dependencies, {}, signal);

  const attempts = await campus.database.queryRows('SELECT language FROM sign_in_attempts');
  expect(attempts).toEqual([{ language: 'en' }]);
});
