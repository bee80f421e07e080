import {
  ALL_MEMBERS,
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
} from '../authorizationCase';

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /sections',
    allowed: ALL_MEMBERS,
    arrangeRequest: ({ section }) => ({ query: { termId: section.termId } }),
  },
  {
    route: 'GET /sections',
    allowed: ['admin'],
    arrangeRequest: () => ({ query: { scope: 'all' } }),
  },
  {
    route: 'GET /sections/{id}',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'GET /sections/{id}/enrollments',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
];
