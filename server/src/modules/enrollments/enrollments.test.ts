import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import { insertAttendanceHistory } from '../../testing/courseworkFactories';
import {
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '../../testing/factories';
import { insertGradedSection } from '../../testing/gradeFactories';

const meeting = { weekday: 1, start: '08:00', end: '09:40', room: 'B 204' };
const CONCURRENT_REQUEST_COUNT = 8;

/** `student` is enrolled in `section`, which has `meeting`. */
async function createEnrollmentFixture(sectionOverrides = {}) {
  const { campus, admin } = await createAdminServer();
  return {
    campus,
    admin,
    ...(await insertTaughtSection(campus, { meetings: [meeting], ...sectionOverrides })),
  };
}

function enrollStudent(admin, section, student, options = {}) {
  return admin.api.post('/enrollments', {
    sectionId: section.id,
    studentId: student.id,
    ...options,
  });
}

function runConcurrently(task) {
  return Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => task()));
}

function listErrorCodes(responses) {
  return responses.flatMap(({ body }) => body.code ?? []);
}

describe('POST /enrollments', () => {
  it('returns 409 section_full at capacity, even with overrideConflict', async () => {
    const { campus, admin, section } = await createEnrollmentFixture({ capacity: 1 });
    const student = await insertMember(campus);

    const response = await enrollStudent(admin, section, student, { overrideConflict: true });

    expect(response).toMatchObject({ status: 409, body: { code: 'section_full' } });
  });

  it('gives the last seat to one of several concurrent requests', async () => {
    const { campus, admin, section } = await createEnrollmentFixture({ capacity: 2 });
    const students = await runConcurrently(() => insertMember(campus));

    const responses = await Promise.all(
      students.map(student => enrollStudent(admin, section, student)),
    );

    expect(listErrorCodes(responses)).toEqual(
      Array(CONCURRENT_REQUEST_COUNT - 1).fill('section_full'),
    );
  });

  it('returns the existing enrollment of a student in a full section', async () => {
    const { admin, section, student, enrollment } = await createEnrollmentFixture({ capacity: 1 });

    const response = await enrollStudent(admin, section, student);

    expect(response.body).toMatchObject(enrollment);
  });

  it('names the other section when meetings overlap', async () => {
    const { campus, admin, section, student } = await createEnrollmentFixture();
    const overlappingSection = await insertSection(campus, { meetings: [meeting] });

    const response = await enrollStudent(admin, overlappingSection, student);

    expect(response.body).toMatchObject({
      code: 'schedule_conflict',
      details: { conflicts: [{ sectionId: section.id, courseTitle: 'Basis Data', meeting }] },
    });
  });

  it('enrolls despite an overlap with overrideConflict', async () => {
    const { campus, admin, student } = await createEnrollmentFixture();
    const section = await insertSection(campus, { meetings: [meeting] });

    const response = await enrollStudent(admin, section, student, { overrideConflict: true });

    expect(response.status).toBe(201);
  });

  it('ignores an overlap in another term', async () => {
    const { campus, admin, student } = await createEnrollmentFixture();
    const { id: termId } = await insertTerm(campus, { isActive: false });
    const section = await insertSection(campus, { termId, meetings: [meeting] });

    const response = await enrollStudent(admin, section, student);

    expect(response.status).toBe(201);
  });

  it('ignores an overlap with a dropped enrollment', async () => {
    const { campus, admin, student, enrollment } = await createEnrollmentFixture();
    const section = await insertSection(campus, { meetings: [meeting] });
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    const response = await enrollStudent(admin, section, student);

    expect(response.status).toBe(201);
  });

  it('enrolls a student in one of several overlapping sections requested concurrently', async () => {
    const { campus, admin } = await createEnrollmentFixture();
    const student = await insertMember(campus);
    const sections = await runConcurrently(() => insertSection(campus, { meetings: [meeting] }));

    const responses = await Promise.all(
      sections.map(section => enrollStudent(admin, section, student)),
    );

    expect(listErrorCodes(responses)).toEqual(
      Array(CONCURRENT_REQUEST_COUNT - 1).fill('schedule_conflict'),
    );
  });

  it.each([
    { reason: 'not_a_student', member: { role: 'lecturer' } },
    { reason: 'inactive_member', member: { active: false } },
  ])('reports $reason on studentId', async ({ reason, member }) => {
    const { campus, admin, section } = await createEnrollmentFixture();

    const response = await enrollStudent(admin, section, await insertMember(campus, member));

    expect(response.body.details.fields).toEqual({ studentId: { reason } });
  });

  it('restores a dropped enrollment', async () => {
    const { admin, section, student, enrollment } = await createEnrollmentFixture({ capacity: 1 });
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    const response = await enrollStudent(admin, section, student);

    expect(response.body).toMatchObject({ id: enrollment.id, status: 'active' });
  });

  it("restores a re-enrolled student's scores", async () => {
    const { campus, admin } = await createAdminServer();
    const { section, student, enrollment } = await insertGradedSection(campus, {
      scores: [80, 90],
      isPublished: true,
    });
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    await enrollStudent(admin, section, student);

    const { body } = await student.api.get(`/sections/${section.id}/grades/me`);
    expect(body.components).toMatchObject([{ score: 80 }, { score: 90 }]);
  });

  it("restores a re-enrolled student's attendance marks", async () => {
    const { admin, section, student, enrollment } = await createEnrollmentFixture();
    await insertAttendanceHistory(student, section, ['present', 'absent']);
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    await enrollStudent(admin, section, student);

    const { body } = await student.api.get(`/sections/${section.id}/attendance/totals`);
    expect(body.items).toMatchObject([{ counts: { present: 1, absent: 1 } }]);
  });
});

describe('DELETE /enrollments/:id', () => {
  it('frees one seat under concurrent requests', async () => {
    const { campus, admin, section, enrollment } = await createEnrollmentFixture();
    await runConcurrently(async () => enrollStudent(admin, section, await insertMember(campus)));

    await runConcurrently(() => admin.api.delete(`/enrollments/${enrollment.id}`));

    const { body } = await admin.api.get(`/sections/${section.id}`);
    expect(body.enrollmentCount).toBe(CONCURRENT_REQUEST_COUNT);
  });

  it('removes the student from the roster', async () => {
    const { admin, section, enrollment } = await createEnrollmentFixture();

    await admin.api.delete(`/enrollments/${enrollment.id}`);

    expect((await admin.api.get(`/sections/${section.id}/enrollments`)).body.items).toEqual([]);
  });
});

describe('GET /sections/:id/enrollments', () => {
  it('continues after nextCursor in name order', async () => {
    const { campus, admin, section } = await createEnrollmentFixture();
    await enrollStudent(admin, section, await insertMember(campus, { fullName: 'adi Nugroho' }));
    const path = `/sections/${section.id}/enrollments`;
    const { nextCursor } = (await admin.api.get(`${path}?limit=1`)).body;

    const response = await admin.api.get(`${path}?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{ student: { fullName: 'Ayu Lestari' } }]);
  });
});
