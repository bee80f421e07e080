import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';

export const publicRoutes = [
  'GET /openapi.json',
  'GET /health/live',
  'GET /health/ready',
  'POST /auth/sso/start',
  'GET /auth/sso/callback',
  'POST /auth/sso/complete',
  'GET /images/{institutionId}/{fileId}',
];

export const authorizationCases: AuthorizationCase[] = [
  { route: 'DELETE /auth/session', allowed: ALL_MEMBERS },
  { route: 'GET /me', allowed: ALL_MEMBERS },
  { route: 'PATCH /me', allowed: ALL_MEMBERS, arrangeRequest: () => ({ body: { bio: 'Halo' } }) },
  { route: 'GET /members', allowed: ALL_MEMBERS },
  {
    route: 'GET /members/{id}',
    allowed: ALL_MEMBERS,
    arrangeRequest: ({ student }) => ({ params: { id: student.id } }),
  },
];
