import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createAdminServer } from '../../testing/adminServer';
import { createUploadBody } from '../../testing/apiClient';
import { insertEnrollment, insertMember } from '../../testing/factories';
import { insertGradedSection } from '../../testing/gradeFactories';
import { createCsvFile } from '../../testing/csvFile';
import { createXlsxFile } from '../../testing/xlsxFile';

async function arrangeGradebook(options = {}) {
  const { campus, admin } = await createAdminServer();
  const gradedSection = await insertGradedSection(campus, options);
  const { api } = gradedSection.lecturer;
  const path = `/sections/${gradedSection.section.id}/grades`;
  return {
    ...gradedSection,
    admin,
    exportGradebook: async () => (await api.get(`${path}/export`)).body,
    exportTerm: async () =>
      (await admin.api.get(`/terms/${gradedSection.section.termId}/grades/export`)).body,
    importScores: async (file, dryRun = 'false') =>
      (await api.post(`${path}/import`, createUploadBody(file, { dryRun }))).body,
    async listScores() {
      const [student] = (await api.get(path)).body.students;
      return gradedSection.components.map(({ id }) => student.scoreByComponentId[id]);
    },
  };
}

describe('gradebook', () => {
  it('exports a row for each student and a column for each component', async () => {
    const { student, exportGradebook } = await arrangeGradebook({ scores: [85.5] });

    const rows = await readSheet(await exportGradebook());

    expect(rows).toEqual([
      ['NIM', 'Nama', 'UTS (40%)', 'UAS (60%)'],
      [student.memberNumber, 'Ayu Lestari', 85.5, null],
    ]);
  });

  it('finds no change in an unchanged export, even with similar component names', async () => {
    const weights = { 'Kuis 1.1': 33.33, 'Kuis 11': 33.33, Nama: 33.34 };
    const { exportGradebook, importScores } = await arrangeGradebook({
      weights,
      scores: [70.07, 0, 100],
    });

    const report = await importScores(
      { name: 'nilai.xlsx', bytes: await exportGradebook() },
      'true',
    );

    expect(report).toMatchObject({
      unchangedCount: 1,
      updates: [],
      errors: [],
      ignoredColumns: [],
    });
  });

  it('previews each old and new score', async () => {
    const { student, importScores } = await arrangeGradebook({ scores: [70] });

    const report = await importScores(
      await createXlsxFile(['NIM', 'uts', 'UAS (60%)'], [student.memberNumber, '85,5', 90]),
      'true',
    );

    expect(report.updates[0].fields).toEqual([
      { column: 'UTS', from: 70, to: 85.5 },
      { column: 'UAS', from: null, to: 90 },
    ]);
  });

  it('saves no score in a dry run', async () => {
    const { student, importScores, listScores } = await arrangeGradebook({ scores: [70] });

    await importScores(
      await createXlsxFile(['NIM', 'uts', 'UAS (60%)'], [student.memberNumber, '85,5', 90]),
      'true',
    );

    expect(await listScores()).toEqual([70, undefined]);
  });

  it('saves the filled cells and keeps the score of a blank one', async () => {
    const { student, importScores, listScores } = await arrangeGradebook({ scores: [70, 75] });

    await importScores(createCsvFile('NIM,UTS,UAS', `${student.memberNumber},,0`));

    expect(await listScores()).toEqual([70, 0]);
  });

  it.each([
    ['too_large', 101],
    ['too_many_decimals', 83.333],
    ['not_a_number', 'A'],
    ['not_a_number', { value: 0.85, format: '0%' }],
  ])('saves nothing and reports %s for the score %o', async (code, cell) => {
    const { student, importScores, listScores } = await arrangeGradebook({ scores: [70, 75] });

    const report = await importScores(
      await createXlsxFile(['NIM', 'UTS', 'UAS'], [student.memberNumber, 80, cell]),
    );

    expect(report.errors).toMatchObject([{ code, row: 2, column: 'UAS' }]);
    expect(await listScores()).toEqual([70, 75]);
  });

  it('reports a student who is not in the section', async () => {
    const { importScores } = await arrangeGradebook();

    const report = await importScores(createCsvFile('NIM,UTS', 'X9,80'));

    expect(report.errors).toMatchObject([{ code: 'not_enrolled', value: 'X9' }]);
  });

  it('reports a file that has no column of a component', async () => {
    const { student, importScores } = await arrangeGradebook({ weights: { UTS: 100 } });

    const report = await importScores(
      createCsvFile('NIM,Nama,Nilai', `${student.memberNumber},Ayu,80`),
    );

    expect(report.errors).toEqual([{ code: 'missing_column', column: 'UTS (100%)' }]);
  });
});

describe("a term's grades", () => {
  it('exports the letter, grade points and final score of a published grade', async () => {
    const { admin, section, student, exportTerm } = await arrangeGradebook({
      scores: [80, 85.5],
      isPublished: true,
    });
    const { courseCode, termName } = (await admin.api.get(`/sections/${section.id}`)).body;

    const rows = await readSheet(await exportTerm());

    expect(rows).toEqual([
      [
        'NIM',
        'Nama Mahasiswa',
        'Kode MK',
        'Mata Kuliah',
        'Semester',
        'Kelas',
        'Nilai Huruf',
        'Nilai Indeks',
        'Nilai Angka',
      ],
      [
        student.memberNumber,
        'Ayu Lestari',
        courseCode,
        'Basis Data',
        termName,
        'A',
        'AB',
        3.5,
        83.3,
      ],
    ]);
  });

  it('omits unpublished sections', async () => {
    const { exportTerm } = await arrangeGradebook({ scores: [80, 90] });

    const rows = await readSheet(await exportTerm());

    expect(rows.slice(1)).toEqual([]);
  });

  it('omits dropped students', async () => {
    const { admin, enrollment, exportTerm } = await arrangeGradebook({
      scores: [80, 90],
      isPublished: true,
    });
    await admin.api.delete(`/enrollments/${enrollment.id}`);

    const rows = await readSheet(await exportTerm());

    expect(rows.slice(1)).toEqual([]);
  });

  it('counts the sections and grades that the export holds', async () => {
    const { campus, admin, section } = await arrangeGradebook({ isPublished: true });
    await insertGradedSection(campus);

    const { body } = await admin.api.get(`/terms/${section.termId}/grades/summary`);

    expect(body).toEqual({ sectionCount: 2, publishedSectionCount: 1, gradeCount: 1 });
  });
});

it.each(['exportGradebook', 'exportTerm'])(
  '%s keeps a long number and a formula as text',
  async exportName => {
    const gradebook = await arrangeGradebook({ isPublished: true });
    const [memberNumber, fullName] = ['199001012015042001', '=A1&"<b>"'];
    const { id } = await insertMember(gradebook.campus, { memberNumber, fullName });
    await insertEnrollment(gradebook.campus, { sectionId: gradebook.section.id, studentId: id });

    const rows = await readSheet(await gradebook[exportName]());

    expect(rows.map(row => row.slice(0, 2))).toContainEqual([memberNumber, fullName]);
  },
);
