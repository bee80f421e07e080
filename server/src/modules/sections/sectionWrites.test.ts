import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import {
  insertAssignment,
  insertAttendanceHistory,
  submitFile,
  uploadMaterial,
} from '../../testing/courseworkFactories';
import { addPost, startThread } from '../../testing/discussionFactories';
import {
  insertEnrollment,
  insertMember,
  insertSection,
  insertTaughtSection,
  insertTerm,
} from '../../testing/factories';
import { insertGradedSection } from '../../testing/gradeFactories';

const mondayMeeting = { weekday: 1, start: '08:00', end: '09:40', room: 'B 204' };

async function createSectionFixture(sectionOverrides = {}) {
  const fixture = await createAdminServer();
  const taughtSection = await insertTaughtSection(fixture.campus, sectionOverrides);
  return { ...fixture, ...taughtSection, path: `/sections/${taughtSection.section.id}` };
}

describe('POST /sections', () => {
  it("adds the section to its lecturer's list", async () => {
    const { admin, lecturer, section } = await createSectionFixture();

    await admin.api.post('/sections', { ...section, name: 'B', meetings: [mondayMeeting] });

    const { body } = await lecturer.api.get('/sections');
    expect(body.items).toMatchObject([{ name: 'A' }, { name: 'B', meetings: [mondayMeeting] }]);
  });

  it.each([
    { field: 'name', reason: 'duplicate', input: { name: 'a' } },
    {
      field: 'meetings.0.end',
      reason: 'end_before_start',
      input: { meetings: [{ ...mondayMeeting, end: '07:00' }] },
    },
    {
      field: 'meetings.1.start',
      reason: 'overlapping',
      input: { meetings: [mondayMeeting, mondayMeeting] },
    },
  ])('reports $reason on $field', async ({ field, reason, input }) => {
    const { admin, section } = await createSectionFixture();

    const response = await admin.api.post('/sections', { ...section, name: 'B', ...input });

    expect(response.body.details.fields).toEqual({ [field]: { reason } });
  });

  it.each([
    { reason: 'not_a_lecturer', member: { role: 'student' } },
    { reason: 'inactive_member', member: { role: 'lecturer', active: false } },
  ])('reports $reason on lecturerId', async ({ reason, member }) => {
    const { campus, admin, section } = await createSectionFixture();
    const { id: lecturerId } = await insertMember(campus, member);

    const response = await admin.api.post('/sections', { ...section, name: 'B', lecturerId });

    expect(response.body.details.fields).toEqual({ lecturerId: { reason } });
  });
});

describe('PATCH /sections/:id', () => {
  async function enrollInMondaySection(campus, student) {
    const section = await insertSection(campus, { meetings: [mondayMeeting] });
    await insertEnrollment(campus, { sectionId: section.id, studentId: student.id });
    return section;
  }

  it('changes only the fields sent', async () => {
    const { admin, section, path } = await createSectionFixture({ meetings: [mondayMeeting] });

    const response = await admin.api.patch(path, { capacity: 30 });

    expect(response.body).toMatchObject({ ...section, capacity: 30 });
  });

  it('refuses a student as the new lecturer', async () => {
    const { admin, student, path } = await createSectionFixture();

    const response = await admin.api.patch(path, { lecturerId: student.id });

    expect(response.body.details.fields).toEqual({ lecturerId: { reason: 'not_a_lecturer' } });
  });

  it('returns 409 capacity_below_minimum when capacity < enrollmentCount', async () => {
    const { campus, admin, section, path } = await createSectionFixture();
    const { id: studentId } = await insertMember(campus);
    await insertEnrollment(campus, { sectionId: section.id, studentId });

    const response = await admin.api.patch(path, { capacity: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'capacity_below_minimum' } });
  });

  it('names the section that the new meetings overlap', async () => {
    const { campus, admin, student, path } = await createSectionFixture();
    const { id: sectionId } = await enrollInMondaySection(campus, student);

    const response = await admin.api.patch(path, { meetings: [mondayMeeting] });

    expect(response.body).toMatchObject({
      code: 'schedule_conflict',
      details: { conflicts: [{ sectionId, meeting: mondayMeeting, studentCount: 1 }] },
    });
  });

  it('saves overlapping meetings with overrideConflict', async () => {
    const { campus, admin, student, path } = await createSectionFixture();
    await enrollInMondaySection(campus, student);

    const response = await admin.api.patch(path, {
      meetings: [mondayMeeting],
      overrideConflict: true,
    });

    expect(response.body.meetings).toEqual([mondayMeeting]);
  });

  it('does not warn about an overlap that already existed', async () => {
    const { campus, admin, student, path } = await createSectionFixture({
      meetings: [mondayMeeting],
    });
    await enrollInMondaySection(campus, student);

    const response = await admin.api.patch(path, {
      meetings: [{ ...mondayMeeting, room: 'Aula' }],
    });

    expect(response.status).toBe(200);
  });

  it("moves the section's enrollments to its new term", async () => {
    const { campus, admin, student, section, path } = await createSectionFixture();
    const { id: termId } = await insertTerm(campus, { isActive: false });

    await admin.api.patch(path, { termId });

    const { body } = await student.api.get(`/sections?termId=${termId}`);
    expect(body.items).toMatchObject([{ id: section.id }]);
  });
});

describe('DELETE /sections/:id', () => {
  /** The section holds one material, one submission, one attendance mark and one post. */
  async function createSessionWithContent() {
    const fixture = await createSectionFixture();
    const { campus, lecturer, student, section } = fixture;
    await uploadMaterial(lecturer, section.id);
    await submitFile(student, (await insertAssignment(campus, { sectionId: section.id })).id);
    await insertAttendanceHistory(student, section, ['present']);
    const thread = await startThread(student, { scope: 'section', scopeId: section.id });
    await addPost(student, thread.id, 'Mengapa?');
    return fixture;
  }

  it('deletes a section that has only enrollments without confirmation', async () => {
    const { admin, path } = await createSectionFixture();

    await admin.api.delete(path);

    expect((await admin.api.get(path)).status).toBe(404);
  });

  it('requires a confirmation that names the counts of submissions, marks and posts', async () => {
    const { admin, path } = await createSessionWithContent();

    const response = await admin.api.delete(path);

    expect(response.body).toMatchObject({
      code: 'confirmation_required',
      details: { submissionCount: 1, markCount: 1, postCount: 1 },
    });
  });

  it('deletes the files of materials and submissions once confirmed', async () => {
    const { admin, path, listStoredFileIds } = await createSessionWithContent();
    const fileIdsBefore = await listStoredFileIds();

    await admin.api.delete(`${path}?confirm=true`);

    expect(fileIdsBefore).toHaveLength(2);
    expect(await listStoredFileIds()).toEqual([]);
  });

  it('returns 409 section_has_grades for a graded section, even when confirmed', async () => {
    const { campus, admin } = await createAdminServer();
    const { section } = await insertGradedSection(campus, { scores: [80] });

    const response = await admin.api.delete(`/sections/${section.id}?confirm=true`);

    expect(response).toMatchObject({ status: 409, body: { code: 'section_has_grades' } });
  });
});
