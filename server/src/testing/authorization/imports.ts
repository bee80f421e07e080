import { randomUUID } from 'node:crypto';
import { createUploadBody } from '../apiClient';
import { SECTION_MANAGERS, type AuthorizationCase } from '../authorizationCase';
import { insertRow } from '../factories';

const file = { name: 'data.csv', bytes: Buffer.from('NIM,Nama\n26001,Wayan') };

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /imports/{kind}/template',
    allowed: ['admin'],
    arrangeRequest: () => ({ params: { kind: 'members' } }),
  },
  {
    route: 'POST /imports/{kind}',
    allowed: ['admin'],
    arrangeRequest: () => ({ params: { kind: 'members' }, body: createUploadBody(file) }),
  },
  {
    route: 'GET /import-jobs/{id}',
    allowed: ['admin'],
    arrangeRequest: async ({ campus }) => ({
      params: await insertRow(campus, 'import_jobs', { id: randomUUID() }),
    }),
  },
  {
    route: 'GET /sections/{id}/grades/export',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'POST /sections/{id}/grades/import',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id }, body: createUploadBody(file) }),
  },
  {
    route: 'GET /terms/{id}/grades/summary',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.termId } }),
  },
  {
    route: 'GET /terms/{id}/grades/export',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.termId } }),
  },
];
