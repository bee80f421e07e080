import { describe, expect, it } from 'vitest';
import { insertEnrollment, insertMember } from '../../testing/factories';
import { insertGradedSection, insertScores } from '../../testing/gradeFactories';
import { waitForBlockedQuery } from '../../testing/locks';
import { createTestServer } from '../../testing/testServer';

async function createGradebookFixture(options = {}) {
  const { campus } = await createTestServer();
  const fixture = await insertGradedSection(campus, options);
  const { lecturer, section, student, components } = fixture;
  const path = `/sections/${section.id}`;
  return {
    ...fixture,
    createEntry: (componentIndex, score) => ({
      componentId: components[componentIndex].id,
      studentId: student.id,
      score,
    }),
    putEntries: entries => lecturer.api.put('/grades', { entries }),
    putComponents: list => lecturer.api.put(`${path}/grade-components`, { components: list }),
    publishGrades: () => lecturer.api.post(`${path}/grades/publish`),
    getGradebook: async () => (await lecturer.api.get(`${path}/grades`)).body,
  };
}

function listFirstStudentScores({ components, students }) {
  return components.map(({ id }) => students[0].scoreByComponentId[id] ?? null);
}

async function insertDroppedStudent(campus, sectionId) {
  const student = await insertMember(campus);
  await insertEnrollment(campus, { sectionId, studentId: student.id, status: 'dropped' });
  return student;
}

function selectGradeAudit(campus) {
  return campus.database.queryRows(
    `SELECT entity_label AS label, changes FROM audit_entries WHERE entity_type = 'grade'`,
  );
}

/** Sends a request while another transaction holds the section's lock and then commits `sql`. */
async function sendDuringWrite({ database }, sql, sendRequest) {
  const { response } = await database.runInTransaction(async transaction => {
    await transaction.execute('SELECT FROM sections FOR NO KEY UPDATE');
    const pendingResponse = sendRequest();
    await waitForBlockedQuery(database);
    await transaction.execute(sql);
    return { response: pendingResponse };
  });
  return response;
}

describe('PUT /sections/:id/grade-components', () => {
  it('creates, updates, removes and orders the components as listed', async () => {
    const { components, putComponents, getGradebook } = await createGradebookFixture();
    const expected = [
      { ...components[1], name: 'Proyek', weightPct: 66.67 },
      { name: 'Kuis', weightPct: 10 },
    ];

    await putComponents(expected);

    expect((await getGradebook()).components).toMatchObject(expected);
  });

  it('returns 409 component_has_scores when a scored component is omitted', async () => {
    const { components, putComponents } = await createGradebookFixture({ scores: [0] });

    const response = await putComponents([components[1]]);

    expect(response).toMatchObject({ status: 409, body: { code: 'component_has_scores' } });
  });

  it('keeps a component that only a dropped student has a score in', async () => {
    const { campus, section, components, putComponents } = await createGradebookFixture();
    const droppedStudent = await insertDroppedStudent(campus, section.id);
    await insertScores(campus, droppedStudent.id, components, [70]);

    const response = await putComponents([]);

    expect(response.body.code).toBe('component_has_scores');
  });

  it('returns 409 weights_invalid when published weights would not total 100', async () => {
    const { components, putComponents } = await createGradebookFixture({ isPublished: true });

    const response = await putComponents([components[0], { ...components[1], weightPct: 50 }]);

    expect(response).toMatchObject({ status: 409, body: { code: 'weights_invalid' } });
  });

  it('audits the weights that change after publication', async () => {
    const { campus, components, putComponents } = await createGradebookFixture({
      isPublished: true,
    });

    await putComponents(components.map(component => ({ ...component, weightPct: 50 })));

    expect(await selectGradeAudit(campus)).toContainEqual({
      label: 'UTS · Basis Data A',
      changes: { weightPct: { from: 40, to: 50 } },
    });
  });

  it("returns 404 for the id of another section's component", async () => {
    const { campus, putComponents } = await createGradebookFixture();
    const otherSection = await insertGradedSection(campus);

    const response = await putComponents(otherSection.components);

    expect(response.status).toBe(404);
  });

  it('refuses names that differ only in case', async () => {
    const { components, putComponents } = await createGradebookFixture();

    const response = await putComponents([components[0], { name: 'uts', weightPct: 60 }]);

    expect(response.body.details.fields).toEqual({ 'components.1.name': { reason: 'duplicate' } });
  });
});

describe('PUT /grades', () => {
  it('changes only the listed scores', async () => {
    const { createEntry, putEntries, getGradebook } = await createGradebookFixture({
      scores: [80, 90],
    });

    await putEntries([createEntry(0, 85.5)]);

    expect(listFirstStudentScores(await getGradebook())).toEqual([85.5, 90]);
  });

  it('clears a score that is null', async () => {
    const { createEntry, putEntries, getGradebook } = await createGradebookFixture({
      scores: [80, 90],
    });

    await putEntries([createEntry(0, null), createEntry(1, 0)]);

    expect(listFirstStudentScores(await getGradebook())).toEqual([null, 0]);
  });

  it.each([
    [-1, 'too_small'],
    [100.01, 'too_large'],
    [85.555, 'too_many_decimals'],
    [undefined, 'required'],
  ])('refuses the score %s as %s', async (score, reason) => {
    const { createEntry, putEntries } = await createGradebookFixture();

    const response = await putEntries([createEntry(0, score)]);

    expect(response.body.details.fields).toMatchObject({ 'entries.0.score': { reason } });
  });

  it('returns 400 when two entries name the same component and student', async () => {
    const { createEntry, putEntries } = await createGradebookFixture();

    const response = await putEntries([createEntry(0, 70), createEntry(0, 80)]);

    expect(response.status).toBe(400);
  });

  it('refuses a dropped student as not_enrolled', async () => {
    const { campus, section, createEntry, putEntries } = await createGradebookFixture();
    const { id: studentId } = await insertDroppedStudent(campus, section.id);

    const response = await putEntries([createEntry(0, 70), { ...createEntry(0, 80), studentId }]);

    expect(response.body.details.fields).toEqual({
      'entries.1.studentId': { reason: 'not_enrolled' },
    });
  });

  it("saves nothing when one entry is in another lecturer's section", async () => {
    const { campus, createEntry, putEntries, getGradebook } = await createGradebookFixture();
    const other = await insertGradedSection(campus);
    const otherEntry = {
      componentId: other.components[0].id,
      studentId: other.student.id,
      score: 1,
    };

    const response = await putEntries([createEntry(0, 70), otherEntry]);

    expect(response.status).toBe(403);
    expect(listFirstStudentScores(await getGradebook())).toEqual([null, null]);
  });

  it('audits only the scores that change after publication', async () => {
    const { campus, createEntry, putEntries } = await createGradebookFixture({
      scores: [80, 90],
      isPublished: true,
    });

    await putEntries([createEntry(0, 82), createEntry(1, 90)]);

    expect(await selectGradeAudit(campus)).toEqual([
      { label: 'Ayu Lestari · UTS · Basis Data A', changes: { score: { from: 80, to: 82 } } },
    ]);
  });

  it('audits nothing before publication', async () => {
    const { campus, createEntry, putEntries } = await createGradebookFixture({ scores: [80] });

    await putEntries([createEntry(0, 82)]);

    expect(await selectGradeAudit(campus)).toEqual([]);
  });
});

describe('POST /sections/:id/grades/publish', () => {
  it.each([{ UTS: 40, UAS: 50 }, { Tugas: 33.33, UTS: 33.33, UAS: 33.33 }, {}])(
    'returns 409 weights_invalid for the weights %j',
    async weights => {
      const { publishGrades } = await createGradebookFixture({ weights });

      const response = await publishGrades();

      expect(response).toMatchObject({ status: 409, body: { code: 'weights_invalid' } });
    },
  );

  it('publishes with the weights 33.4, 33.3 and 33.3', async () => {
    const weights = { Tugas: 33.4, UTS: 33.3, UAS: 33.3 };
    const { publishGrades, getGradebook } = await createGradebookFixture({ weights });

    await publishGrades();

    expect((await getGradebook()).gradesPublished).toBe(true);
  });

  it('counts the blank scores of active enrollments only', async () => {
    const { campus, section, publishGrades } = await createGradebookFixture({ scores: [0] });
    await insertDroppedStudent(campus, section.id);

    const response = await publishGrades();

    expect(response.body.blankScoreCount).toBe(1);
  });

  it('notifies each actively enrolled student once when requests are concurrent', async () => {
    const { campus, section, student, publishGrades } = await createGradebookFixture();
    await insertDroppedStudent(campus, section.id);

    await Promise.all(Array.from({ length: 5 }, publishGrades));

    expect(await campus.database.queryRows('SELECT * FROM notifications')).toMatchObject([
      { member_id: student.id, content: { type: 'grades_published', sectionId: section.id } },
    ]);
  });
});

describe('concurrent writes', () => {
  const publicationSql = 'UPDATE sections SET grades_published_at = now()';

  it('refuses to publish weights that change meanwhile', async () => {
    const { campus, publishGrades } = await createGradebookFixture();

    const response = await sendDuringWrite(
      campus,
      'UPDATE grade_components SET weight_pct = 10',
      publishGrades,
    );

    expect(response.body.code).toBe('weights_invalid');
  });

  it('refuses incomplete weights when the grades are published meanwhile', async () => {
    const { campus, components, putComponents } = await createGradebookFixture();

    const response = await sendDuringWrite(campus, publicationSql, () =>
      putComponents([components[0]]),
    );

    expect(response.body.code).toBe('weights_invalid');
  });

  it('audits a score when the grades are published meanwhile', async () => {
    const { campus, createEntry, putEntries } = await createGradebookFixture();

    await sendDuringWrite(campus, publicationSql, () => putEntries([createEntry(0, 70)]));

    expect(await selectGradeAudit(campus)).toHaveLength(1);
  });

  it('returns 404 for a score whose component is removed meanwhile', async () => {
    const { campus, createEntry, putEntries } = await createGradebookFixture();

    const response = await sendDuringWrite(campus, 'DELETE FROM grade_components', () =>
      putEntries([createEntry(0, 70)]),
    );

    expect(response.status).toBe(404);
  });
});
