import { createUploadBody } from '../apiClient';
import {
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
  type AuthorizationFixture,
} from '../authorizationCase';
import { insertAssignment, submitFile, uploadMaterial } from '../courseworkFactories';
import { getTimestamp } from '../factories';
import { createPdfFile } from '../files';

async function arrangeMaterial({ lecturer, section }: AuthorizationFixture) {
  const { body: material } = await uploadMaterial(lecturer, section.id);
  return { params: { id: material.id } };
}

async function arrangeAssignment({ campus, section }: AuthorizationFixture, body?: unknown) {
  const { id } = await insertAssignment(campus, { sectionId: section.id });
  return { params: { id }, body };
}

async function arrangeSubmission(fixture: AuthorizationFixture, body?: unknown) {
  const { params } = await arrangeAssignment(fixture);
  const { body: submission } = await submitFile(fixture.student, params.id);
  return { params: { id: submission.id }, body };
}

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /sections/{id}/materials',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'POST /sections/{id}/materials',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({
      params: { id: section.id },
      body: createUploadBody(createPdfFile(), { title: 'Silabus' }),
    }),
  },
  { route: 'GET /materials/{id}/file', allowed: SECTION_READERS, arrangeRequest: arrangeMaterial },
  { route: 'DELETE /materials/{id}', allowed: SECTION_MANAGERS, arrangeRequest: arrangeMaterial },
  {
    route: 'GET /sections/{id}/assignments',
    allowed: SECTION_READERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'POST /sections/{id}/assignments',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ campus, section }) => ({
      params: { id: section.id },
      body: { title: 'Kuis', description: '', dueAt: getTimestamp(campus) },
    }),
  },
  { route: 'GET /assignments/{id}', allowed: SECTION_READERS, arrangeRequest: arrangeAssignment },
  {
    route: 'PATCH /assignments/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: fixture => arrangeAssignment(fixture, { title: 'Kuis' }),
  },
  {
    route: 'DELETE /assignments/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: arrangeAssignment,
  },
  {
    route: 'GET /assignments/{id}/submissions',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeAssignment,
  },
  {
    route: 'POST /assignments/{id}/submissions',
    allowed: ['student'],
    arrangeRequest: fixture => arrangeAssignment(fixture, createUploadBody(createPdfFile())),
  },
  {
    route: 'GET /submissions/{id}/file',
    allowed: SECTION_READERS,
    arrangeRequest: arrangeSubmission,
  },
  {
    route: 'PATCH /submissions/{id}',
    allowed: SECTION_MANAGERS,
    arrangeRequest: fixture => arrangeSubmission(fixture, { score: 80 }),
  },
];
