import { HOUR_MS } from '@sivitas/contract';
import {
  getTimestamp,
  insertActivity,
  insertMember,
  insertRegistration,
  type Campus,
} from './factories';

/** Inserts a three-hour activity with certificates and one registrant. By default it is in progress. */
export async function insertSeminar(
  campus: Campus,
  { startsInMs = -HOUR_MS, registrantColumns = {}, activityColumns = {} } = {},
) {
  const organizer = await insertMember(campus, { fullName: 'Raka Pratama', canOrganize: true });
  const registrant = await insertMember(campus, { fullName: 'Ayu Lestari', ...registrantColumns });
  const activity = await insertActivity(campus, {
    organizerId: organizer.id,
    startAt: getTimestamp(campus, startsInMs),
    certificatesEnabled: true,
    ...activityColumns,
  });
  await insertRegistration(campus, { activityId: activity.id, memberId: registrant.id });
  const path = `/activities/${activity.id}`;

  return {
    campus,
    organizer,
    registrant,
    activity,
    path,
    /** Checks the registrant in, unless `body` differs. */
    markCheckIn: (body = {}, caller = organizer) =>
      caller.api.put(`${path}/check-ins/${registrant.id}`, { checkedIn: true, ...body }),
    getCheckInCode: async () => (await organizer.api.get(`${path}/check-in-code`)).body,
    getCheckedInAt: async () => (await registrant.api.get(path)).body.checkedInAt,
    async insertRegistrant(columns = {}) {
      const member = await insertMember(campus, columns);
      await insertRegistration(campus, { activityId: activity.id, memberId: member.id });
      return member;
    },
  };
}
