import { DAY_MS, HOUR_MS } from '@sivitas/contract';
import {
  ALL_MEMBERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { getTimestamp, insertActivity, insertRegistration } from '../factories';

/** `lecturer` organizes the activity, and `student` is registered for it. */
const ORGANIZERS = ['lecturer', 'admin'] as const;

async function arrangeActivity(
  { campus, lecturer, student }: AuthorizationFixture,
  startsInMs = -HOUR_MS,
) {
  const startAt = getTimestamp(campus, startsInMs);
  const { id } = await insertActivity(campus, {
    organizerId: lecturer.id,
    startAt,
    certificatesEnabled: true,
  });
  await insertRegistration(campus, { activityId: id, memberId: student.id });
  return { params: { id, memberId: student.id } };
}

async function arrangeCertificate(fixture: AuthorizationFixture) {
  const { params } = await arrangeActivity(fixture, -DAY_MS);
  const path = `/activities/${params.id}/check-ins/${params.memberId}`;
  await fixture.lecturer.api.put(path, { checkedIn: true });
  return { params };
}

export const publicRoutes = ['GET /check-in/{id}/{code}', 'GET /certificates/{id}'];

export const authorizationCases: AuthorizationCase[] = [
  ...['registrations', 'registrations/export', 'waitlist', 'messages', 'check-in-code'].map(
    resource => ({
      route: `GET /activities/{id}/${resource}`,
      allowed: ORGANIZERS,
      arrangeRequest: arrangeActivity,
    }),
  ),
  {
    route: 'POST /activities/{id}/messages',
    allowed: ORGANIZERS,
    arrangeRequest: async fixture => ({
      ...(await arrangeActivity(fixture)),
      body: { body: 'Bawa KTM.' },
    }),
  },
  {
    route: 'PUT /activities/{id}/check-ins/{memberId}',
    allowed: ORGANIZERS,
    arrangeRequest: async fixture => ({
      ...(await arrangeActivity(fixture)),
      body: { checkedIn: true },
    }),
  },
  {
    route: 'POST /activities/{id}/check-ins',
    allowed: ['student'],
    deniedStatus: 409,
    async arrangeRequest(fixture) {
      const { params } = await arrangeActivity(fixture);
      const { body } = await fixture.lecturer.api.get(`/activities/${params.id}/check-in-code`);
      return { params, body: { code: body.code } };
    },
  },
  ...['certificate', 'certificate/file'].map(resource => ({
    route: `GET /activities/{id}/${resource}`,
    allowed: ['student'] as const,
    deniedStatus: 404,
    arrangeRequest: arrangeCertificate,
  })),
  { route: 'GET /me/activity-history', allowed: ALL_MEMBERS, arrangeRequest: arrangeCertificate },
];
