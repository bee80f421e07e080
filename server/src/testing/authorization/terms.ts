import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /terms', allowed: ALL_MEMBERS },
  {
    route: 'GET /terms/{id}',
    allowed: ALL_MEMBERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.termId } }),
  },
  {
    route: 'POST /terms',
    allowed: ['admin'],
    arrangeRequest: () => ({
      body: { name: '2027/2028 Ganjil', startDate: '2027-08-30', endDate: '2027-12-19' },
    }),
  },
  {
    route: 'PATCH /terms/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.termId }, body: { name: 'Genap' } }),
  },
  {
    route: 'POST /terms/{id}/activate',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.termId } }),
  },
];
