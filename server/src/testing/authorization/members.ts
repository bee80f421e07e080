import { createUploadBody } from '../apiClient';
import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';
import { createPngFile } from '../files';

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'POST /members',
    allowed: ['admin'],
    arrangeRequest: () => ({
      body: {
        memberNumber: '00123',
        fullName: 'Sutarno',
        email: 'sutarno@kampus.example',
        role: 'student',
        unit: 'Farmasi',
      },
    }),
  },
  {
    route: 'PATCH /members/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ student }) => ({ params: { id: student.id }, body: { canOrganize: true } }),
  },
  {
    route: 'DELETE /members/{id}/sso-subject',
    allowed: ['admin'],
    arrangeRequest: ({ admin }) => ({ params: { id: admin.id } }),
  },
  {
    route: 'PUT /me/photo',
    allowed: ALL_MEMBERS,
    arrangeRequest: () => ({ body: createUploadBody(createPngFile()) }),
  },
  { route: 'DELETE /me/photo', allowed: ALL_MEMBERS },
  { route: 'GET /admin/overview', allowed: ['admin'] },
  {
    route: 'GET /audit-entries',
    allowed: ['admin'],
    async arrangeRequest({ admin, student }) {
      await admin.api.patch(`/members/${student.id}`, { unit: 'Farmasi' });
      return {};
    },
  },
];
