import { postAnnouncement } from '../announcementFactories';
import {
  ALL_MEMBERS,
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';

const text = { title: 'Kuis ditunda', body: 'Kuis diadakan pekan depan.' };

async function arrangeSectionAnnouncement({ lecturer, section }: AuthorizationFixture) {
  const { id } = await postAnnouncement(lecturer, { scope: 'section', scopeId: section.id });
  return { params: { id } };
}

async function arrangeMailing({ admin }: AuthorizationFixture) {
  const { id } = await postAnnouncement(admin, { sendEmail: true });
  return { params: { id } };
}

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /announcements', allowed: ALL_MEMBERS, arrangeRequest: arrangeMailing },
  {
    route: 'GET /announcements',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({ query: { scope: 'section', scopeId: section.id } }),
  },
  {
    route: 'POST /announcements',
    allowed: ['admin'],
    arrangeRequest: () => ({ body: { ...text, scope: 'campus' } }),
  },
  {
    route: 'POST /announcements',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({ body: { ...text, scope: 'section', scopeId: section.id } }),
  },
  { route: 'POST /announcements/read', allowed: ALL_MEMBERS },
  {
    route: 'GET /announcements/{id}',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSectionAnnouncement,
  },
  {
    route: 'PATCH /announcements/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: async fixture => ({
      ...(await arrangeSectionAnnouncement(fixture)),
      body: text,
    }),
  },
  {
    route: 'DELETE /announcements/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: arrangeSectionAnnouncement,
  },
  {
    route: 'POST /announcements/{id}/read',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSectionAnnouncement,
  },
  { route: 'GET /announcements/{id}/email', allowed: ['admin'], arrangeRequest: arrangeMailing },
  {
    route: 'POST /announcements/{id}/email/retry',
    allowed: ['admin'],
    arrangeRequest: arrangeMailing,
  },
];
