import {
  insertActivity,
  insertMember,
  insertRegistration,
  type Campus,
  type TestMember,
} from './factories';

export const activityInput = {
  title: 'Lokakarya Git',
  description: 'Belajar branch dan merge.',
  place: 'Lab Komputasi 2',
  startAt: '2027-03-26T02:00:00.000Z',
  endAt: '2027-03-26T05:00:00.000Z',
  capacity: 40,
};

type ActivityOverrides = Parameters<typeof insertActivity>[1];

/** Inserts an activity with its organizer, and a member who has no relation to it. */
export async function insertOrganizedActivity(campus: Campus, overrides: ActivityOverrides = {}) {
  const organizer = await insertMember(campus, { fullName: 'Raka Pratama', canOrganize: true });
  const member = await insertMember(campus, { fullName: 'Bagas Saputra' });
  const activity = await insertActivity(campus, { organizerId: organizer.id, ...overrides });
  return { organizer, member, activity, path: `/activities/${activity.id}` };
}

/** Like `insertOrganizedActivity`, with the only seat held by `registrant`. */
export async function insertFullActivity(campus: Campus, overrides: ActivityOverrides = {}) {
  const fixture = await insertOrganizedActivity(campus, { capacity: 1, ...overrides });
  const registrant = await insertMember(campus);
  await insertRegistration(campus, { activityId: fixture.activity.id, memberId: registrant.id });
  return { ...fixture, registrant };
}

export async function listNotifications(member: TestMember, type: string) {
  const { body } = await member.api.get('/notifications?limit=100');
  return body.items.filter((notification: { type: string }) => notification.type === type);
}
