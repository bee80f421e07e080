import { describe, expect, it } from 'vitest';
import {
  getTimestamp,
  insertCourse,
  insertEnrollment,
  insertMember,
  insertSection,
  insertTerm,
} from '../../testing/factories';
import {
  insertGradeComponents,
  insertGradedSection,
  insertScores,
} from '../../testing/gradeFactories';
import { createTestServer } from '../../testing/testServer';

async function insertFinalScore(student, score, { status = 'active', ...sectionColumns } = {}) {
  const { campus } = student;
  const section = await insertSection(campus, {
    gradesPublishedAt: getTimestamp(campus),
    ...sectionColumns,
  });
  await insertEnrollment(campus, { sectionId: section.id, studentId: student.id, status });
  const components = await insertGradeComponents(campus, section.id, { UAS: 100 });
  await insertScores(campus, student.id, components, [score]);
}

const finalGradeCases = [
  { weights: { UTS: 40, UAS: 60 }, scores: [80, 90], finalScore: 86, letterGrade: 'A' },
  { weights: { UTS: 40, UAS: 60 }, scores: [80], finalScore: 32, letterGrade: 'E' },
  { weights: { UTS: 50, UAS: 50 }, scores: [84.99, 85], finalScore: 85, letterGrade: 'A' },
  {
    weights: { Kuis: 33.33, UTS: 33.33, UAS: 33.34 },
    scores: [67, 73, 70],
    finalScore: 70,
    letterGrade: 'BC',
  },
];

describe('GET /sections/:id/grades/me', () => {
  it('returns the weights and no score before publication', async () => {
    const { campus } = await createTestServer();
    const { student, section } = await insertGradedSection(campus, { scores: [80, 90] });

    const response = await student.api.get(`/sections/${section.id}/grades/me`);

    expect(response.body).toMatchObject({
      gradesPublished: false,
      finalScore: null,
      letterGrade: null,
      components: [
        { weightPct: 40, score: null },
        { weightPct: 60, score: null },
      ],
    });
  });

  it.each(finalGradeCases)(
    'returns $finalScore and $letterGrade for the scores $scores',
    async ({ weights, scores, ...expected }) => {
      const { campus } = await createTestServer();
      const { student, section } = await insertGradedSection(campus, {
        weights,
        scores,
        isPublished: true,
      });

      const response = await student.api.get(`/sections/${section.id}/grades/me`);

      expect(response.body).toMatchObject(expected);
    },
  );
});

describe('GET /me/transcript', () => {
  it.each(finalGradeCases)(
    'lists $finalScore and $letterGrade for the scores $scores',
    async ({ weights, scores, ...expected }) => {
      const { campus } = await createTestServer();
      const { student } = await insertGradedSection(campus, { weights, scores, isPublished: true });

      const response = await student.api.get('/me/transcript');

      expect(response.body.terms).toMatchObject([{ grades: [expected] }]);
    },
  );

  it('weights the IPS by credits', async () => {
    const { campus } = await createTestServer();
    const student = await insertMember(campus);
    for (const { score, credits } of [
      { score: 90, credits: 3 },
      { score: 70, credits: 2 },
      { score: 10, credits: 2 },
    ]) {
      const course = await insertCourse(campus, { credits });
      await insertFinalScore(student, score, { courseId: course.id });
    }

    const response = await student.api.get('/me/transcript');

    expect(response.body.terms).toMatchObject([{ ips: 2.43, credits: 7 }]);
  });

  async function createStudentWithRepeatedCourse() {
    const { campus } = await createTestServer();
    const student = await insertMember(campus);
    const { id: courseId } = await insertCourse(campus, { credits: 3 });
    const pastTerm = await insertTerm(campus, { startDate: '2026-08-24', isActive: false });
    await insertFinalScore(student, 55, { courseId, termId: pastTerm.id });
    await insertFinalScore(student, 80, { courseId });
    return student;
  }

  it("takes a repeated course's best grade into the IPK", async () => {
    const student = await createStudentWithRepeatedCourse();

    const response = await student.api.get('/me/transcript');

    expect(response.body).toMatchObject({
      ipk: 3.5,
      credits: 3,
      terms: [{ grades: [{ isSuperseded: true }] }, { grades: [{ isSuperseded: false }] }],
    });
  });

  it("takes each attempt at a repeated course into its term's IPS", async () => {
    const student = await createStudentWithRepeatedCourse();

    const response = await student.api.get('/me/transcript');

    expect(response.body.terms).toMatchObject([{ ips: 1 }, { ips: 3.5 }]);
  });

  it.each([
    ['an unpublished section', { gradesPublishedAt: null }],
    ['a dropped enrollment', { status: 'dropped' }],
  ])('omits %s', async (_description, options) => {
    const { campus } = await createTestServer();
    const student = await insertMember(campus);
    await insertFinalScore(student, 90, options);

    const response = await student.api.get('/me/transcript');

    expect(response.body).toEqual({ ipk: null, credits: 0, terms: [] });
  });
});
