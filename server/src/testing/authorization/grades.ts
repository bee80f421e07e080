import { ALL_MEMBERS, SECTION_MANAGERS, type AuthorizationCase } from '../authorizationCase';
import { insertGradeComponents } from '../gradeFactories';

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /me/transcript', allowed: ALL_MEMBERS },
  {
    route: 'GET /sections/{id}/grades/me',
    allowed: ['student'],
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'GET /sections/{id}/grades',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({ params: { id: section.id } }),
  },
  {
    route: 'PUT /sections/{id}/grade-components',
    allowed: SECTION_MANAGERS,
    arrangeRequest: ({ section }) => ({
      params: { id: section.id },
      body: { components: [{ name: 'UAS', weightPct: 100 }] },
    }),
  },
  {
    route: 'PUT /grades',
    allowed: SECTION_MANAGERS,
    async arrangeRequest({ campus, section, student }) {
      const components = await insertGradeComponents(campus, section.id, { UAS: 100 });
      const entries = components.map(({ id }) => ({
        componentId: id,
        studentId: student.id,
        score: 80,
      }));
      return { body: { entries } };
    },
  },
  {
    route: 'POST /sections/{id}/grades/publish',
    allowed: SECTION_MANAGERS,
    async arrangeRequest({ campus, section }) {
      await insertGradeComponents(campus, section.id, { UAS: 100 });
      return { params: { id: section.id } };
    },
  },
];
