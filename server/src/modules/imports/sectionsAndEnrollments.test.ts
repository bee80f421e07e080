import { describe, expect, it } from 'vitest';
import { createInstitutionContext } from '../../context';
import {
  insertCourse,
  insertEnrollment,
  insertMember,
  insertSection,
  insertTerm,
} from '../../testing/factories';
import { createImportServer } from '../../testing/importServer';
import { createCsvFile } from '../../testing/csvFile';
import { waitForBlockedQuery } from '../../testing/locks';
import { createXlsxFile } from '../../testing/xlsxFile';
import { runImport } from './runImport';

const MONDAY = { weekday: 1, start: '07:30', end: '09:10', room: 'R1' };
const TUESDAY = { ...MONDAY, weekday: 2 };
const SECTION_HEADER = 'Kode MK,Kelas,NIP,Kuota,Hari,Mulai,Selesai,Ruang,Semester';

function createSectionFile(...rows: string[]) {
  return createCsvFile(SECTION_HEADER, ...rows);
}

function createEnrollmentFile(...rows: string[]) {
  return createCsvFile('NIM,Kode MK,Kelas', ...rows);
}

/** An active term with the course IF1, the lecturer L1 and the students S1 and S2. */
async function arrangeCampus() {
  const fixture = await createImportServer();
  const { campus } = fixture;
  await insertTerm(campus);
  const course = await insertCourse(campus, { code: 'IF1' });
  const lecturer = await insertMember(campus, { role: 'lecturer', memberNumber: 'L1' });
  const students = [
    await insertMember(campus, { memberNumber: 'S1' }),
    await insertMember(campus, { memberNumber: 'S2' }),
  ];

  async function addSection({ enrolled = [], ...columns } = {}) {
    const section = await insertSection(campus, {
      courseId: course.id,
      lecturerId: lecturer.id,
      ...columns,
    });
    for (const { id } of enrolled)
      await insertEnrollment(campus, { sectionId: section.id, studentId: id });
    return section;
  }
  return {
    ...fixture,
    students,
    addSection,
    listSections: () => fixture.listItems('/sections?scope=all'),
  };
}

describe('sections', () => {
  it('joins the rows of one section into its meetings', async () => {
    const { importFile, listSections } = await arrangeCampus();

    await importFile(
      'sections',
      createSectionFile('IF1,A,L1,40,Senin,07.30,9:10,R1', "IF1,a,,,JUM'AT,7:30,09:10:00,R1"),
    );

    expect(await listSections()).toMatchObject([
      { name: 'A', capacity: 40, meetings: [MONDAY, { ...MONDAY, weekday: 5 }] },
    ]);
  });

  it.each([
    ['time cells', { value: 450 / 1440, format: 'h:mm' }, { value: 550 / 1440, format: 'h:mm' }],
    ['decimal cells', 7.3, 9.1],
  ])('reads the times of a workbook from %s', async (_description, start, end) => {
    const { importFile, listSections } = await arrangeCampus();
    const file = await createXlsxFile(SECTION_HEADER.split(','), [
      'IF1',
      'A',
      'L1',
      40,
      'Monday',
      start,
      end,
      'R1',
    ]);

    await importFile('sections', file);

    expect(await listSections()).toMatchObject([{ meetings: [MONDAY] }]);
  });

  it('reads both times from one column', async () => {
    const { importFile, listSections } = await arrangeCampus();

    await importFile(
      'sections',
      createCsvFile('Kode MK,Kelas,NIP,Kuota,Hari,Jam,Ruang', 'IF1,A,L1,40,Senin,07.30 - 09.10,R1'),
    );

    expect(await listSections()).toMatchObject([{ meetings: [MONDAY] }]);
  });

  it.each([
    ['blank cells', ['IF1,A']],
    [
      'the same meetings in another order, without rooms',
      ['IF1,A,,,Selasa,07.30,09.10', 'IF1,A,,,Senin,07.30,09.10'],
    ],
  ])('leaves a section unchanged by %s', async (_description, rows) => {
    const { importFile, addSection } = await arrangeCampus();
    await addSection({ meetings: [MONDAY, TUESDAY] });

    const report = await importFile('sections', createSectionFile(...rows));

    expect(report).toMatchObject({ updatedCount: 0, unchangedCount: 1 });
  });

  it('imports into the chosen term', async () => {
    const { campus, importFile, listItems } = await arrangeCampus();
    const term = await insertTerm(campus, { isActive: false });

    await importFile('sections', createSectionFile('IF1,A,L1,40'), { termId: term.id });

    expect(await listItems(`/sections?scope=all&termId=${term.id}`)).toHaveLength(1);
  });

  it('imports into the term that the row names', async () => {
    const { campus, importFile, listItems } = await arrangeCampus();
    const term = await insertTerm(campus, { name: '2027 Pendek', isActive: false });

    await importFile('sections', createSectionFile('IF1,A,L1,40,,,,,2027 pendek'));

    expect(await listItems(`/sections?scope=all&termId=${term.id}`)).toHaveLength(1);
  });

  it.each([
    ['unknown_course', 'Kode MK', ['XX9,A,L1,40']],
    ['unknown_member', 'NIP', ['IF1,A,L9,40']],
    ['not_a_lecturer', 'NIP', ['IF1,A,S1,40']],
    ['required', 'Kuota', ['IF1,A,L1']],
    ['not_an_integer', 'Kuota', ['IF1,A,L1,1.000']],
    ['conflicting_value', 'Kuota', ['IF1,A,L1,40', 'IF1,A,L1,45']],
    ['invalid_weekday', 'Hari', ['IF1,A,L1,40,Senin/Rabu,07.30,09.10']],
    ['invalid_time', 'Mulai', ['IF1,A,L1,40,Senin,7.3,09.10']],
    ['end_before_start', 'Selesai', ['IF1,A,L1,40,Senin,09.10,07.30']],
    ['overlapping', 'Hari', ['IF1,A,L1,40,Senin,07.30,09.10', 'IF1,A,,,Senin,09.00,10.00']],
    ['unknown_term', 'Semester', ['IF1,A,L1,40,,,,,3']],
  ])('reports %s in the column %s', async (code, column, rows) => {
    const { importFile } = await arrangeCampus();

    const report = await importFile('sections', createSectionFile(...rows));

    expect(report.errors).toMatchObject([{ code, column, row: rows.length + 1 }]);
  });

  it('refuses a capacity below the enrollment count', async () => {
    const { importFile, addSection, students } = await arrangeCampus();
    await addSection({ enrolled: students });

    const report = await importFile('sections', createSectionFile('IF1,A,,1'));

    expect(report.errors).toMatchObject([{ code: 'capacity_below_minimum', limit: 2 }]);
  });
});

describe('rescheduling sections that share students', () => {
  async function arrangeSharedSections() {
    const fixture = await arrangeCampus();
    await fixture.addSection({ name: 'A', meetings: [MONDAY], enrolled: fixture.students });
    await fixture.addSection({ name: 'B', meetings: [TUESDAY], enrolled: fixture.students });
    return fixture;
  }

  it('names the section that a new meeting overlaps', async () => {
    const { importFile } = await arrangeSharedSections();

    const report = await importFile('sections', createSectionFile('IF1,A,,,Selasa,08.00,09.40'));

    expect(report.errors).toMatchObject([{ code: 'schedule_conflict', name: 'IF1 B' }]);
  });

  it('accepts the overlap with overrideConflict', async () => {
    const { importFile } = await arrangeSharedSections();

    const report = await importFile('sections', createSectionFile('IF1,A,,,Selasa,08.00,09.40'), {
      overrideConflict: 'true',
    });

    expect(report).toMatchObject({ isApplied: true, updatedCount: 1 });
  });

  it('lets two sections swap their times', async () => {
    const { importFile } = await arrangeSharedSections();

    const report = await importFile(
      'sections',
      createSectionFile('IF1,A,,,Selasa,07.30,09.10', 'IF1,B,,,Senin,07.30,09.10'),
    );

    expect(report).toMatchObject({ isApplied: true, updatedCount: 2 });
  });

  it('refuses two sections that move to the same time', async () => {
    const { importFile } = await arrangeSharedSections();

    const report = await importFile(
      'sections',
      createSectionFile('IF1,A,,,Rabu,07.30,09.10', 'IF1,B,,,Rabu,07.30,09.10'),
    );

    expect(report.errors.map(({ name }) => name)).toEqual(['IF1 B', 'IF1 A']);
  });
});

describe('enrollments', () => {
  it('enrolls the students', async () => {
    const { importFile, addSection, listItems } = await arrangeCampus();
    const section = await addSection();

    await importFile('enrollments', createEnrollmentFile('S1,IF1,A', 's2,if1,a'));

    expect(await listItems(`/sections/${section.id}/enrollments`)).toHaveLength(2);
  });

  it('adds the new enrollments to enrollmentCount', async () => {
    const { importFile, addSection, listSections } = await arrangeCampus();
    await addSection();

    await importFile('enrollments', createEnrollmentFile('S1,IF1,A', 's2,if1,a'));

    expect(await listSections()).toMatchObject([{ enrollmentCount: 2 }]);
  });

  it('leaves an enrollment in a full section unchanged', async () => {
    const { importFile, addSection, students } = await arrangeCampus();
    await addSection({ capacity: 2, meetings: [MONDAY], enrolled: students });

    const report = await importFile('enrollments', createEnrollmentFile('S1,IF1,A'));

    expect(report).toMatchObject({ errorCount: 0, unchangedCount: 1 });
  });

  it('lists and skips a student who was removed from the section', async () => {
    const { campus, importFile, addSection, students, listItems } = await arrangeCampus();
    const section = await addSection();
    await insertEnrollment(campus, {
      sectionId: section.id,
      studentId: students[0].id,
      status: 'dropped',
    });

    const report = await importFile('enrollments', createEnrollmentFile('S1,IF1,A'));

    expect(report.skips).toMatchObject([{ code: 're_enrollment', row: 2 }]);
    expect(await listItems(`/sections/${section.id}/enrollments`)).toEqual([]);
  });

  it('counts the earlier rows of a dry run against the capacity, even with overrideConflict', async () => {
    const { importFile, addSection } = await arrangeCampus();
    await addSection({ capacity: 1 });

    const report = await importFile('enrollments', createEnrollmentFile('S1,IF1,A', 'S2,IF1,A'), {
      dryRun: 'true',
      overrideConflict: 'true',
    });

    expect(report.errors).toMatchObject([{ code: 'section_full', row: 3, limit: 1 }]);
  });

  it.each([
    ['unknown_member', ['S9,IF1,A']],
    ['unknown_section', ['S1,IF1,Z']],
    ['not_a_student', ['L1,IF1,A']],
    ['repeated_value', ['S1,IF1,A', 'S1,IF1,A']],
    ['schedule_conflict', ['S1,IF1,A', 'S1,IF1,B']],
  ])('reports %s', async (code, rows) => {
    const { importFile, addSection } = await arrangeCampus();
    await addSection({ name: 'A', meetings: [MONDAY] });
    await addSection({ name: 'B', meetings: [MONDAY] });

    const report = await importFile('enrollments', createEnrollmentFile(...rows));

    expect(report.errors).toMatchObject([{ code, row: rows.length + 1 }]);
  });

  it.each([
    ['refuses', 'false', false],
    ['accepts', 'true', true],
  ])(
    '%s an overlap with a stored enrollment when overrideConflict is %s',
    async (_outcome, overrideConflict, expectedIsApplied) => {
      const { importFile, addSection, students } = await arrangeCampus();
      await addSection({ name: 'A', meetings: [MONDAY], enrolled: students });
      await addSection({ name: 'B', meetings: [MONDAY] });

      const report = await importFile('enrollments', createEnrollmentFile('S1,IF1,B'), {
        overrideConflict,
      });

      expect(report.isApplied).toBe(expectedIsApplied);
    },
  );

  it('makes the enrollment form wait for the import that takes the last seat', async () => {
    const { campus, dependencies, admin, addSection, students } = await arrangeCampus();
    const section = await addSection({ capacity: 1 });
    let formResponse;

    await runImport(createInstitutionContext(dependencies, campus.institution.id), {
      kind: 'enrollments',
      bytes: createEnrollmentFile('S1,IF1,A').bytes,
      options: { dryRun: false, overrideConflict: false },
      async onProgress() {
        formResponse = admin.api.post('/enrollments', {
          sectionId: section.id,
          studentId: students[1].id,
        });
        await waitForBlockedQuery(campus.database);
      },
    });

    expect((await formResponse).body.code).toBe('section_full');
  });
});
