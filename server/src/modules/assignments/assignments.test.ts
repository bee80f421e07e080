import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import { insertAssignment, insertClassmate, submitFile } from '../../testing/courseworkFactories';
import { getTimestamp, insertMember } from '../../testing/factories';
import { createPdfFile } from '../../testing/files';
import { createSectionServer } from '../../testing/sectionServer';

const publishedSection = { gradesPublishedAt: '2027-03-01T00:00:00Z' };

/** The assignment is due in one day. */
async function createAssignmentFixture(sectionOverrides) {
  const server = await createSectionServer(sectionOverrides);
  const assignment = await insertAssignment(server.campus, { sectionId: server.section.id });
  async function listSubmissions(member = server.lecturer) {
    return (await member.api.get(`/assignments/${assignment.id}/submissions`)).body.items;
  }
  return { ...server, assignment, listSubmissions };
}

async function createSubmissionFixture(sectionOverrides) {
  const server = await createAssignmentFixture(sectionOverrides);
  const { body: submission } = await submitFile(server.student, server.assignment.id);
  const setScore = score => server.lecturer.api.patch(`/submissions/${submission.id}`, { score });
  return { ...server, submission, setScore };
}

describe('assignments', () => {
  it('returns the first assignment when id is replayed', async () => {
    const { campus, lecturer, section } = await createSectionServer();
    const path = `/sections/${section.id}/assignments`;
    const input = { id: randomUUID(), title: 'Kuis', description: '', dueAt: getTimestamp(campus) };
    await lecturer.api.post(path, input);

    const replay = await lecturer.api.post(path, { ...input, title: 'Kuis ulang' });

    expect(replay).toMatchObject({ status: 201, body: input });
  });

  it('changes only the fields that PATCH sends', async () => {
    const { lecturer, assignment } = await createAssignmentFixture();

    const response = await lecturer.api.patch(`/assignments/${assignment.id}`, { title: 'Kuis' });

    expect(response.body).toMatchObject({ ...assignment, title: 'Kuis' });
  });

  it('deletes an assignment without submissions', async () => {
    const { lecturer, assignment } = await createAssignmentFixture();

    await lecturer.api.delete(`/assignments/${assignment.id}`);

    expect((await lecturer.api.get(`/assignments/${assignment.id}`)).status).toBe(404);
  });

  it('refuses to delete an assignment with a submission', async () => {
    const { lecturer, assignment } = await createSubmissionFixture();

    const response = await lecturer.api.delete(`/assignments/${assignment.id}`);

    expect(response.body.code).toBe('assignment_has_submissions');
  });

  it("leaves a dropped student out of the lecturer's progress", async () => {
    const { campus, lecturer, section, enrollment, assignment } = await createSubmissionFixture();
    await submitFile(await insertClassmate(campus, section.id), assignment.id);
    const admin = await insertMember(campus, { role: 'admin' });
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    const { body } = await lecturer.api.get(`/sections/${section.id}/assignments`);

    expect(body.items[0].progress).toEqual({ submittedCount: 1, unscoredCount: 1 });
  });
});

describe('POST /assignments/:id/submissions', () => {
  it('accepts a first upload after dueAt as late', async () => {
    const { clock, student, assignment } = await createAssignmentFixture();
    clock.advanceTime(DAY_MS + HOUR_MS);

    const response = await submitFile(student, assignment.id);

    expect(response).toMatchObject({ status: 201, body: { late: true } });
  });

  it('replaces the earlier submission before dueAt', async () => {
    const { student, assignment, listSubmissions } = await createSubmissionFixture();

    await submitFile(student, assignment.id, { file: createPdfFile({ name: 'revisi.pdf' }) });

    expect(await listSubmissions()).toMatchObject([{ fileName: 'revisi.pdf', late: false }]);
  });

  it('deletes the file of a replaced submission', async () => {
    const { student, assignment, listStoredFileIds } = await createSubmissionFixture();

    await submitFile(student, assignment.id, { file: createPdfFile({ name: 'revisi.pdf' }) });

    expect(await listStoredFileIds()).toHaveLength(1);
  });

  it('clears the score of a replaced submission', async () => {
    const { student, assignment, setScore, listSubmissions } = await createSubmissionFixture();
    await setScore(80);

    await submitFile(student, assignment.id);

    expect(await listSubmissions()).toMatchObject([{ score: null }]);
  });

  it('refuses a replacement after dueAt and keeps the earlier submission', async () => {
    const { clock, student, assignment, submission, listSubmissions } =
      await createSubmissionFixture();
    clock.advanceTime(DAY_MS);

    const response = await submitFile(student, assignment.id);

    expect(response.body.code).toBe('resubmission_closed');
    expect(await listSubmissions()).toEqual([submission]);
  });

  it('returns the first result when id is replayed after dueAt', async () => {
    const { clock, student, assignment, submission } = await createSubmissionFixture();
    clock.advanceTime(DAY_MS);

    const replay = await submitFile(student, assignment.id, { id: submission.id });

    expect(replay.body).toEqual(submission);
  });

  it('keeps the newer file when an older id is replayed', async () => {
    const { student, assignment, submission, listSubmissions } = await createSubmissionFixture();
    const { body: newerSubmission } = await submitFile(student, assignment.id);

    await submitFile(student, assignment.id, { id: submission.id });

    expect(await listSubmissions()).toEqual([newerSubmission]);
  });

  it("returns duplicate_value for the id of a classmate's submission", async () => {
    const { campus, section, assignment, submission } = await createSubmissionFixture();
    const classmate = await insertClassmate(campus, section.id);

    const response = await submitFile(classmate, assignment.id, { id: submission.id });

    expect(response.body.code).toBe('duplicate_value');
  });

  it('keeps one file after concurrent uploads by one student', async () => {
    const { student, assignment, listStoredFileIds } = await createAssignmentFixture();

    await Promise.all(Array.from({ length: 6 }, () => submitFile(student, assignment.id)));

    expect(await listStoredFileIds()).toHaveLength(1);
  });
});

describe('reading submissions', () => {
  it('makes late follow a moved dueAt', async () => {
    const { campus, lecturer, assignment, listSubmissions } = await createSubmissionFixture();
    const dueAt = getTimestamp(campus, -HOUR_MS);

    await lecturer.api.patch(`/assignments/${assignment.id}`, { dueAt });

    expect(await listSubmissions()).toMatchObject([{ late: true }]);
  });

  it("does not list a classmate's submission", async () => {
    const { campus, section, listSubmissions } = await createSubmissionFixture();

    expect(await listSubmissions(await insertClassmate(campus, section.id))).toEqual([]);
  });

  it("refuses to download a classmate's file", async () => {
    const { campus, section, submission } = await createSubmissionFixture();
    const classmate = await insertClassmate(campus, section.id);

    expect((await classmate.api.get(submission.fileUrl)).status).toBe(403);
  });
});

describe('scores', () => {
  async function listScoresSentToStudent({
    student,
    section,
    assignment,
    submission,
    listSubmissions,
  }) {
    const submissions = [
      ...(await listSubmissions(student)),
      (await student.api.get(`/assignments/${assignment.id}`)).body.mySubmission,
      (await student.api.get(`/sections/${section.id}/assignments`)).body.items[0].mySubmission,
      (await submitFile(student, assignment.id, { id: submission.id })).body,
    ];
    return submissions.map(({ score }) => score);
  }

  it('are null in every response to a student before grades are published', async () => {
    const server = await createSubmissionFixture();

    await server.setScore(85.5);

    expect(await listScoresSentToStudent(server)).toEqual([null, null, null, null]);
  });

  it('reach the student once grades are published', async () => {
    const server = await createSubmissionFixture(publishedSection);

    await server.setScore(85.5);

    expect(await listScoresSentToStudent(server)).toEqual([85.5, 85.5, 85.5, 85.5]);
  });

  it('are audited once grades are published', async () => {
    const { campus, setScore } = await createSubmissionFixture(publishedSection);

    await setScore(90);

    const records = await campus.database.queryRows('SELECT changes FROM audit_entries');
    expect(records).toEqual([{ changes: { score: { from: null, to: 90 } } }]);
  });

  it('are audited when a resubmission clears a published one', async () => {
    const { campus, student, assignment, setScore } =
      await createSubmissionFixture(publishedSection);
    await setScore(90);

    await submitFile(student, assignment.id);

    const records = await campus.database.queryRows('SELECT changes FROM audit_entries');
    expect(records).toContainEqual({ changes: { score: { from: 90, to: null } } });
  });

  it.each([-1, 100.01, 80.123])('refuses %s', async score => {
    const { setScore } = await createSubmissionFixture();

    expect((await setScore(score)).body.code).toBe('validation_failed');
  });
});
