import {
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { addPost, startThread } from '../discussionFactories';

async function arrangeThread({ student, section }: AuthorizationFixture, body?: object) {
  const { id } = await startThread(student, { scope: 'section', scopeId: section.id });
  return { params: { id }, body };
}

async function arrangePost(fixture: AuthorizationFixture, body?: object) {
  const { params } = await arrangeThread(fixture);
  const { id } = await addPost(fixture.student, params.id, 'Kenapa perlu dipecah?');
  return { params: { id }, body };
}

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /threads',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({ query: { scope: 'section', scopeId: section.id } }),
  },
  {
    route: 'POST /threads',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({
      body: { scope: 'section', scopeId: section.id, title: 'Kuis' },
    }),
  },
  { route: 'GET /threads/{id}', allowed: SECTION_READERS, arrangeRequest: arrangeThread },
  {
    route: 'PATCH /threads/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: fixture => arrangeThread(fixture, { locked: true }),
  },
  { route: 'DELETE /threads/{id}', allowed: SECTION_MANAGERS, arrangeRequest: arrangeThread },
  { route: 'GET /threads/{id}/posts', allowed: SECTION_READERS, arrangeRequest: arrangeThread },
  {
    route: 'POST /threads/{id}/posts',
    allowed: SECTION_READERS,
    arrangeRequest: fixture => arrangeThread(fixture, { body: 'Setuju.' }),
  },
  {
    route: 'PATCH /posts/{id}',
    allowed: ['student'],
    arrangeRequest: fixture => arrangePost(fixture, { body: 'Ralat.' }),
  },
  { route: 'DELETE /posts/{id}', allowed: SECTION_READERS, arrangeRequest: arrangePost },
];
