import { describe, expect, it } from 'vitest';
import { insertCampus, insertCourse, insertMember } from '../../testing/factories';
import { createImportServer } from '../../testing/importServer';
import { createCsvFile } from '../../testing/csvFile';
import { BATCH_SIZE } from './table/readTable';

const MADE = { memberNumber: 'A1', fullName: 'Made', email: 'made@kampus.example', unit: 'Hukum' };
const MADE_ROW = 'A1,Made,made@kampus.example,Mahasiswa,Hukum';

function createMemberFile(...rows: string[]) {
  return createCsvFile('NIM,Nama,Email,Peran,Prodi,Aktif', ...rows);
}

describe('members', () => {
  it('previews without saving in a dry run', async () => {
    const { importFile, listItems } = await createImportServer();

    const report = await importFile('members', createMemberFile(MADE_ROW), { dryRun: 'true' });

    expect(report).toMatchObject({ isApplied: false, createdCount: 1 });
    expect(await listItems('/members?role=student')).toEqual([]);
  });

  it('saves nothing when a row after the first batch has an error', async () => {
    const { importFile, listItems } = await createImportServer();
    const rows = Array.from(
      { length: BATCH_SIZE },
      (_value, index) => `${index},Made,m${index}@kampus.example,Mahasiswa`,
    );

    const report = await importFile('members', createMemberFile(...rows, 'X,Putu,putu,Mahasiswa'));

    expect(report.errors).toMatchObject([{ code: 'invalid_email', row: BATCH_SIZE + 2 }]);
    expect(await listItems('/members?role=student')).toEqual([]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const { importFile } = await createImportServer();
    await importFile('members', createMemberFile(MADE_ROW));

    const report = await importFile('members', createMemberFile(MADE_ROW));

    expect(report).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  });

  it('updates only the filled cells of the member whose number matches without case', async () => {
    const { campus, importFile, listItems } = await createImportServer();
    await insertMember(campus, MADE);

    await importFile('members', createMemberFile('a1,Made Wirawan,,,'));

    expect(await listItems('/members?role=student')).toMatchObject([
      { ...MADE, fullName: 'Made Wirawan' },
    ]);
  });

  it('reads a dash as a blank cell', async () => {
    const { campus, importFile } = await createImportServer();
    await insertMember(campus, MADE);

    const report = await importFile('members', createMemberFile('A1,Made,-,-,-'));

    expect(report).toMatchObject({ errorCount: 0, unchangedCount: 1 });
  });

  it("does not match another institution's member", async () => {
    const { campus, importFile } = await createImportServer();
    await insertMember(await insertCampus(campus), MADE);

    const report = await importFile('members', createMemberFile(MADE_ROW));

    expect(report).toMatchObject({ isApplied: true, createdCount: 1 });
  });

  it('audits a change under the name of the admin', async () => {
    const { campus, admin, importFile, listItems } = await createImportServer();
    await insertMember(campus, MADE);

    await importFile('members', createMemberFile('A1,,,,Farmasi'));

    expect(await listItems('/audit-entries')).toMatchObject([
      { actorId: admin.id, changes: { unit: { from: 'Hukum', to: 'Farmasi' } } },
    ]);
  });

  it('names the earlier row of an email that repeats in another case', async () => {
    const { importFile } = await createImportServer();

    const report = await importFile(
      'members',
      createMemberFile(MADE_ROW, 'A2,Putu,MADE@kampus.example,Mahasiswa'),
    );

    expect(report.errors).toMatchObject([
      { code: 'repeated_value', row: 3, column: 'Email', otherRow: 2 },
    ]);
  });

  it('names the member who already has an email', async () => {
    const { campus, importFile } = await createImportServer();
    await insertMember(campus, MADE);

    const report = await importFile(
      'members',
      createMemberFile('A2,Putu,made@kampus.example,Mahasiswa'),
    );

    expect(report.errors).toMatchObject([{ code: 'email_taken', name: 'Made (A1)' }]);
  });

  it.each([
    ['role_change', { role: 'lecturer' }],
    ['reactivation', { active: false }],
  ])('lists and skips a %s', async (expectedCode, laterState) => {
    const { campus, importFile, listItems } = await createImportServer();
    await insertMember(campus, { ...MADE, ...laterState });

    const report = await importFile('members', createMemberFile(`${MADE_ROW},Ya`));

    expect(report.skips).toMatchObject([{ code: expectedCode, row: 2, name: 'Made' }]);
    expect(await listItems('/members?query=made')).toMatchObject([laterState]);
  });

  it('deactivates a member', async () => {
    const { campus, importFile } = await createImportServer();
    const member = await insertMember(campus, MADE);

    await importFile('members', createMemberFile(`${MADE_ROW},Tidak`));

    expect((await member.api.get('/me')).body.code).toBe('inactive');
  });

  it('refuses a file that deactivates every admin', async () => {
    const { campus, admin, importFile } = await createImportServer();
    const admins = [admin, await insertMember(campus, { role: 'admin' })];

    const report = await importFile(
      'members',
      createMemberFile(...admins.map(({ memberNumber }) => `${memberNumber},,,,,Tidak`)),
    );

    expect(report.errors.map(({ code }) => code)).toEqual([
      'active_admin_required',
      'active_admin_required',
    ]);
  });
});

describe('courses', () => {
  const HEADER = 'Kode MK;Mata Kuliah;SKS;Prodi';

  it('creates a course', async () => {
    const { importFile, listItems } = await createImportServer();

    await importFile('courses', createCsvFile(HEADER, 'HK101;Hukum Adat;3,00;Hukum'));

    expect(await listItems('/courses')).toMatchObject([
      { code: 'HK101', title: 'Hukum Adat', credits: 3, unit: 'Hukum' },
    ]);
  });

  it('updates only the filled cells', async () => {
    const { campus, importFile, listItems } = await createImportServer();
    const course = await insertCourse(campus, { code: 'IF101' });

    await importFile('courses', createCsvFile(HEADER, 'if101;;4;'));

    expect(await listItems('/courses')).toMatchObject([{ ...course, credits: 4 }]);
  });

  it("applies the form's limit to credits", async () => {
    const { importFile } = await createImportServer();

    const report = await importFile('courses', createCsvFile(HEADER, 'HK101;Hukum Adat;7;'));

    expect(report.errors).toEqual([
      { code: 'too_large', row: 2, column: 'SKS', value: '7', limit: 6 },
    ]);
  });
});
