import { createUploadBody } from '../apiClient';
import {
  ALL_MEMBERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { insertActivity, insertRow } from '../factories';
import { createPngFile } from '../files';

/** `lecturer` is the organizer and `student` a co-organizer. */
const ACTIVITY_MANAGERS = ['student', 'lecturer', 'admin'] as const;

async function arrangeActivity(
  { campus, lecturer, student }: AuthorizationFixture,
  body?: unknown,
) {
  const { id } = await insertActivity(campus, { organizerId: lecturer.id });
  await insertRow(campus, 'activity_co_organizers', { activityId: id, memberId: student.id });
  return { params: { id, memberId: student.id }, body };
}

export const publicRoutes = ['GET /share/activities/{id}'];

export const authorizationCases: AuthorizationCase[] = [
  ...[
    'GET /activities',
    'GET /activities/{id}',
    'GET /activities/{id}/calendar',
    'POST /activities/{id}/registrations',
    'DELETE /activities/{id}/registrations/me',
    'POST /activities/{id}/waitlist',
    'DELETE /activities/{id}/waitlist/me',
  ].map(route => ({ route, allowed: ALL_MEMBERS, arrangeRequest: arrangeActivity })),
  {
    route: 'POST /activities',
    allowed: ['admin'],
    arrangeRequest: () => ({
      body: {
        title: 'Lokakarya Git',
        place: 'Lab Komputasi 2',
        startAt: '2027-03-26T02:00:00Z',
        endAt: '2027-03-26T05:00:00Z',
      },
    }),
  },
  {
    route: 'PATCH /activities/{id}',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: fixture => arrangeActivity(fixture, { place: 'Aula Timur' }),
  },
  {
    route: 'PATCH /activities/{id}/status',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: fixture => arrangeActivity(fixture, { status: 'closed' }),
  },
  {
    route: 'PUT /activities/{id}/poster',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: fixture => arrangeActivity(fixture, createUploadBody(createPngFile())),
  },
  {
    route: 'DELETE /activities/{id}/poster',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: arrangeActivity,
  },
  {
    route: 'POST /activities/{id}/co-organizers',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: fixture => arrangeActivity(fixture, { memberId: fixture.otherStudent.id }),
  },
  {
    route: 'DELETE /activities/{id}/co-organizers/{memberId}',
    allowed: ACTIVITY_MANAGERS,
    arrangeRequest: arrangeActivity,
  },
];
