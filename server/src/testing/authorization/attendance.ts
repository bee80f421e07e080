import { randomUUID } from 'node:crypto';
import {
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { createMarkInput, insertAttendanceSession } from '../courseworkFactories';
import { getCampusDate } from '../factories';

function arrangeSection({ section }: AuthorizationFixture) {
  return { params: { id: section.id } };
}

async function arrangeSession({ campus, section }: AuthorizationFixture, body?: unknown) {
  const { id } = await insertAttendanceSession(campus, section);
  return { params: { id }, body };
}

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /sections/{id}/attendance/sessions',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSection,
  },
  {
    route: 'GET /sections/{id}/attendance/totals',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSection,
  },
  {
    route: 'GET /sections/{id}/attendance/export',
    allowed: SECTION_MANAGERS,
    arrangeRequest: arrangeSection,
  },
  {
    route: 'POST /attendance/sessions',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ campus, section }) => ({
      body: { id: randomUUID(), sectionId: section.id, date: getCampusDate(campus) },
    }),
  },
  {
    route: 'DELETE /attendance/sessions/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: arrangeSession,
  },
  {
    route: 'GET /attendance/sessions/{id}/marks',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSession,
  },
  {
    route: 'POST /attendance/sessions/{id}/marks',
    allowed: SECTION_MANAGERS,
    arrangeRequest: fixture =>
      arrangeSession(fixture, { marks: [createMarkInput(fixture.student, 'present')] }),
  },
];
