import { DAY_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import { insertAssignment, submitFile } from '../../testing/courseworkFactories';
import {
  getTimestamp,
  insertCourse,
  insertEnrollment,
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '../../testing/factories';
import { createTestServer } from '../../testing/testServer';

async function insertPastSection(campus) {
  const term = await insertTerm(campus, {
    startDate: '2026-08-31',
    endDate: '2026-12-20',
    isActive: false,
  });
  return insertSection(campus, { termId: term.id });
}

describe('GET /sections', () => {
  async function createStudentWithTwoTerms() {
    const { campus } = await createTestServer();
    const { student, section } = await insertTaughtSection(campus);
    const pastSection = await insertPastSection(campus);
    await insertEnrollment(campus, { sectionId: pastSection.id, studentId: student.id });
    return { student, section, pastSection };
  }

  it.each(['student', 'lecturer'])("lists only the %s's own sections", async role => {
    const { campus } = await createTestServer();
    const { section, ...members } = await insertTaughtSection(campus);
    await insertTaughtSection(campus);

    const response = await members[role].api.get('/sections');

    expect(response.body.items).toMatchObject([section]);
  });

  it('lists only the sections that an admin teaches', async () => {
    const { campus, admin } = await createAdminServer();
    const section = await insertSection(campus, { lecturerId: admin.id });
    await insertSection(campus);

    const response = await admin.api.get('/sections');

    expect(response.body.items).toMatchObject([section]);
  });

  it('defaults to the active term', async () => {
    const { student, section } = await createStudentWithTwoTerms();

    const response = await student.api.get('/sections');

    expect(response.body.items).toMatchObject([section]);
  });

  it('lists the term named by termId', async () => {
    const { student, pastSection } = await createStudentWithTwoTerms();

    const response = await student.api.get(`/sections?termId=${pastSection.termId}`);

    expect(response.body.items).toMatchObject([pastSection]);
  });

  it.each(['own', 'all'])('continues the scope %s after nextCursor, by title', async scope => {
    const { campus, admin } = await createAdminServer();
    const { id: courseId } = await insertCourse(campus, { title: 'Kalkulus II' });
    const lastSection = await insertSection(campus, { courseId, lecturerId: admin.id });
    await insertSection(campus, { lecturerId: admin.id });
    const { nextCursor } = (await admin.api.get(`/sections?scope=${scope}&limit=1`)).body;

    const response = await admin.api.get(`/sections?scope=${scope}&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [lastSection], nextCursor: null });
  });

  it('searches the course and the lecturer together with scope=all', async () => {
    const { campus, admin } = await createAdminServer();
    const { section } = await insertTaughtSection(campus);
    await insertSection(campus);

    const response = await admin.api.get('/sections?scope=all&query=basis+rahayu');

    expect(response.body.items).toMatchObject([section]);
  });
});

describe('a dropped student', () => {
  async function createDroppedStudent() {
    const { campus } = await createTestServer();
    const student = await insertMember(campus);
    const { id: sectionId } = await insertSection(campus);
    await insertEnrollment(campus, { sectionId, studentId: student.id, status: 'dropped' });
    return { student, sectionId };
  }

  it('does not list the section', async () => {
    const { student } = await createDroppedStudent();

    const response = await student.api.get('/sections');

    expect(response.body.items).toEqual([]);
  });

  it('gets 403 for the section', async () => {
    const { student, sectionId } = await createDroppedStudent();

    const response = await student.api.get(`/sections/${sectionId}`);

    expect(response.status).toBe(403);
  });
});

describe('GET /sections/:id', () => {
  it('reports a section of an ended, inactive term as archived', async () => {
    const { campus, admin } = await createAdminServer();
    const section = await insertPastSection(campus);

    const response = await admin.api.get(`/sections/${section.id}`);

    expect(response.body.isArchived).toBe(true);
  });
});

describe('GET /me/due-counts', () => {
  it('counts only unsubmitted assignments whose deadline is ahead', async () => {
    const { campus } = await createTestServer();
    const { student, section } = await insertTaughtSection(campus);
    const insertDueIn = dayCount =>
      insertAssignment(campus, {
        sectionId: section.id,
        dueAt: getTimestamp(campus, dayCount * DAY_MS),
      });
    await insertDueIn(-1);
    await submitFile(student, (await insertDueIn(1)).id);
    const { dueAt } = await insertDueIn(2);

    const response = await student.api.get('/me/due-counts');

    expect(response.body.items).toEqual([{ sectionId: section.id, dueCount: 1, nextDueAt: dueAt }]);
  });
});
