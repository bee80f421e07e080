import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import { insertCourse, insertSection, insertTerm } from '../../testing/factories';

const courseInput = { code: 'IF2110', title: 'Struktur Data', credits: 3, unit: 'Informatika' };

describe('POST /courses', () => {
  it.each([
    { credits: 0, expectedIssue: { reason: 'too_small', limit: 1 } },
    { credits: 7, expectedIssue: { reason: 'too_large', limit: 6 } },
  ])('refuses $credits credits', async ({ credits, expectedIssue }) => {
    const { admin } = await createAdminServer();

    const response = await admin.api.post('/courses', { ...courseInput, credits });

    expect(response.body.details.fields).toEqual({ credits: expectedIssue });
  });

  it('refuses a code that differs only in case', async () => {
    const { campus, admin } = await createAdminServer();
    await insertCourse(campus, { code: 'if2110' });

    const response = await admin.api.post('/courses', courseInput);

    expect(response.body.details.fields).toEqual({ code: { reason: 'duplicate' } });
  });
});

describe('GET /courses', () => {
  it.each(['struktur', 'if21'])('finds a course by "%s"', async query => {
    const { campus, admin } = await createAdminServer();
    const course = await insertCourse(campus, courseInput);
    await insertCourse(campus, { code: 'MA1201', title: 'Kalkulus II' });

    const response = await admin.api.get(`/courses?query=${query}`);

    expect(response.body.items).toMatchObject([course]);
  });
});

describe('GET /courses/:id/sections', () => {
  it('continues after nextCursor, latest term first and then by name', async () => {
    const { campus, admin } = await createAdminServer();
    const { id: courseId } = await insertCourse(campus);
    const pastTerm = await insertTerm(campus, { startDate: '2026-08-31', isActive: false });
    const pastSection = await insertSection(campus, { courseId, termId: pastTerm.id });
    const sectionB = await insertSection(campus, { courseId, name: 'B' });
    await insertSection(campus, { courseId, name: 'A' });
    const { nextCursor } = (await admin.api.get(`/courses/${courseId}/sections?limit=1`)).body;

    const response = await admin.api.get(`/courses/${courseId}/sections?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([sectionB, pastSection]);
  });
});

describe('PATCH /courses/:id', () => {
  it('changes only the fields sent', async () => {
    const { campus, admin } = await createAdminServer();
    const course = await insertCourse(campus);

    const response = await admin.api.patch(`/courses/${course.id}`, { credits: 4 });

    expect(response.body).toMatchObject({ ...course, credits: 4 });
  });
});

describe('DELETE /courses/:id', () => {
  it('deletes a course without sections', async () => {
    const { campus, admin } = await createAdminServer();
    const course = await insertCourse(campus);

    await admin.api.delete(`/courses/${course.id}`);

    expect((await admin.api.get('/courses')).body.items).toEqual([]);
  });

  it('returns 409 course_has_sections for a course with a section', async () => {
    const { campus, admin } = await createAdminServer();
    const { courseId } = await insertSection(campus);

    const response = await admin.api.delete(`/courses/${courseId}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'course_has_sections' } });
  });
});
