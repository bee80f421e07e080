import {
  ALL_MEMBERS,
  SECTION_MANAGERS,
  SECTION_READERS,
  type AuthorizationCase,
} from '../authorizationCase';
import { insertCourse } from '../factories';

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
  {
    route: 'POST /sections',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ body: { ...section, name: 'B' } }),
  },
  {
    route: 'PATCH /sections/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.id }, body: { capacity: 30 } }),
  },
  {
    route: 'DELETE /sections/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  { route: 'GET /me/due-counts', allowed: ALL_MEMBERS },
  {
    route: 'POST /enrollments',
    allowed: ['admin'],
    arrangeRequest: ({ section, otherStudent }) => ({
      body: { sectionId: section.id, studentId: otherStudent.id },
    }),
  },
  {
    route: 'DELETE /enrollments/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ enrollment }) => ({ params: { id: enrollment.id } }),
  },
  { route: 'GET /courses', allowed: ['admin'] },
  {
    route: 'POST /courses',
    allowed: ['admin'],
    arrangeRequest: () => ({
      body: { code: 'IF2110', title: 'Struktur Data', credits: 3, unit: '' },
    }),
  },
  {
    route: 'GET /courses/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.courseId } }),
  },
  {
    route: 'GET /courses/{id}/sections',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.courseId } }),
  },
  {
    route: 'PATCH /courses/{id}',
    allowed: ['admin'],
    arrangeRequest: ({ section }) => ({ params: { id: section.courseId }, body: { credits: 4 } }),
  },
  {
    route: 'DELETE /courses/{id}',
    allowed: ['admin'],
    arrangeRequest: async ({ campus }) => ({ params: { id: (await insertCourse(campus)).id } }),
  },
];
