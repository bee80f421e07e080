import { expect, it } from 'vitest';
import { insertActivity, insertMember, insertRegistration } from '../../testing/factories';
import { createCsvFile } from '../../testing/csvFile';
import { createImportServer } from '../../testing/importServer';
import { waitForBlockedQuery } from '../../testing/locks';
import { BATCH_SIZE } from './table/readTable';

/** Members are saved in id order. The first holds the only seat, and the last is in a later batch. */
async function createDeactivationFixture() {
  const { campus, importFile } = await createImportServer();
  const firstMember = await insertMember(campus, { id: '00000000-0000-4000-8000-000000000000' });
  const lastMember = await insertMember(campus, { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });
  const activity = await insertActivity(campus, { capacity: 1 });
  await insertRegistration(campus, { activityId: activity.id, memberId: firstMember.id });
  const otherNumbers = Array.from({ length: BATCH_SIZE }, (_value, index) => `S${index}`);
  await importFile(
    'members',
    createCsvFile(
      'NIM,Nama,Email',
      ...otherNumbers.map(number => `${number},Made,${number}@kampus.example`),
    ),
  );
  const memberNumbers = [firstMember.memberNumber, ...otherNumbers, lastMember.memberNumber];
  const file = createCsvFile('NIM,Aktif', ...memberNumbers.map(number => `${number},Tidak`));
  return {
    database: campus.database,
    activity,
    lastMember,
    deactivateMembers: () => importFile('members', file),
  };
}

it('does not deadlock with a registration by a member of a later batch', async () => {
  const { database, lastMember, deactivateMembers } = await createDeactivationFixture();

  // A registration locks its member and then the activity.
  const { pendingReport } = await database.runInTransaction(async registration => {
    await registration.execute('SELECT FROM members WHERE id = $1 FOR SHARE', [lastMember.id]);
    const pendingReport = deactivateMembers();
    await waitForBlockedQuery(database);
    await registration.execute('SELECT FROM activities FOR NO KEY UPDATE');
    return { pendingReport };
  });

  expect(await pendingReport).toMatchObject({ isApplied: true });
});

it('offers no freed seat to a member whom a later batch deactivates', async () => {
  const { database, activity, lastMember, deactivateMembers } = await createDeactivationFixture();
  await lastMember.api.post(`/activities/${activity.id}/waitlist`);

  await deactivateMembers();

  expect(await database.queryRows('SELECT member_id FROM notifications')).toEqual([]);
});
