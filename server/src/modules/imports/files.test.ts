import { buffer } from 'node:stream/consumers';
import {
  DAY_MS,
  importKindSchema,
  MAX_FILE_SIZE_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@sivitas/contract';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createWorkbookDownload } from '../../infrastructure/spreadsheets/writeWorkbook';
import { createUploadBody } from '../../testing/apiClient';
import { insertTerm } from '../../testing/factories';
import { createImportServer } from '../../testing/importServer';
import { createCsvFile } from '../../testing/csvFile';
import { createXlsxFile } from '../../testing/xlsxFile';

const HEADER = ['NIM', 'Nama', 'Email'];
const VALID_FILE = createCsvFile('NIM,Nama,Email', '1,Made,made@kampus.example');

async function importMembers(file) {
  const { importFile, listItems } = await createImportServer();
  const report = await importFile('members', file);
  return { report, students: await listItems('/members?role=student') };
}

describe('CSV', () => {
  it.each([
    [
      'API field names',
      [
        'memberNumber,fullName,email,role,unit',
        '007,"Andrée, S.T.",a@kampus.example,student,Hukum',
      ],
    ],
    [
      'semicolons, a byte order mark and a title',
      [
        '\uFEFFDATA MAHASISWA, 2027;;',
        ';;',
        'PRODI;Peran;E-mail; nama mahasiswa;NIM',
        ';;',
        'Hukum;MAHASISWA;A@Kampus.example;Andrée,  S.T.;007\u00A0',
      ],
    ],
    [
      'tabs and a leading apostrophe',
      ['NIM\tNama\tEmail\tProdi', "'007\tAndrée, S.T.\ta@kampus.example\tHukum"],
    ],
    [
      'separate NIM and NIP columns',
      ['NIM;NIP;Nama;Email;Peran;Prodi', ';007;Andrée, S.T.;a@kampus.example;mhs;Hukum'],
    ],
    [
      'spaces around a quoted cell',
      ['NIM,Nama,Email,Prodi', '007, "Andrée, S.T." ,a@kampus.example,"Hukum" '],
    ],
    [
      'a repeated header',
      ['NIM;Nama;Email;Prodi', '007;Andrée, S.T.;a@kampus.example;Hukum', 'NIM;Nama;Email;Prodi'],
    ],
    [
      'a faculty beside the study program',
      ['NIM;Nama;Email;Fakultas;Prodi', '007;Andrée, S.T.;a@kampus.example;FH;Hukum'],
    ],
  ])('reads a file with %s', async (_description, lines) => {
    const { students } = await importMembers(createCsvFile(...lines));

    expect(students).toMatchObject([
      { memberNumber: '007', fullName: 'Andrée, S.T.', email: 'a@kampus.example', unit: 'Hukum' },
    ]);
  });

  it('lists the columns that it ignores', async () => {
    const { report } = await importMembers(
      createCsvFile('No,NIM,Nama,Email,Angkatan', '1,7,Made,m@kampus.example,2026'),
    );

    expect(report.ignoredColumns).toEqual(['No', 'Angkatan']);
  });

  it.each([
    [
      { code: 'damaged_number', row: 3, column: 'NIM', value: '1,98503E+17' },
      ['NIM;Nama;Email', '', '1,98503E+17;Made;m@kampus.example'],
    ],
    [{ code: 'missing_column', column: 'NIM/NIP' }, ['Nama,Email', 'Made,m@kampus.example']],
    [{ code: 'missing_column', column: 'Email' }, ['NIM,Nama', '1,Made', '2,Putu']],
    [
      { code: 'duplicate_column', row: 1, column: 'Nama' },
      ['NIM,Nama,Nama,Email', '1,Made,Putu,m@kampus.example'],
    ],
    [{ code: 'extra_cells', row: 2 }, ['NIM,Email,Nama', '1,m@kampus.example,Made, S.T.']],
    [{ code: 'unclosed_quote', row: 2 }, ['NIM,Nama,Email', '1,"Made,m@kampus.example']],
    [
      { code: 'invalid', row: 2, column: 'Nama', value: '#N/A' },
      ['NIM,Nama,Email', '1,#N/A,m@kampus.example'],
    ],
    [{ code: 'no_rows' }, ['NIM,Nama,Email']],
  ])('reports %o', async (expectedIssue, lines) => {
    const { report } = await importMembers(createCsvFile(...lines));

    expect(report.errors).toEqual([expectedIssue]);
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s text with not_utf8', async encoding => {
    const bytes = Buffer.from('NIM,Nama,Email\n1,Andrée,a@kampus.example', encoding);

    const { report } = await importMembers({ name: 'data.csv', bytes });

    expect(report.errors).toEqual([{ code: 'not_utf8' }]);
  });
});

describe('XLSX', () => {
  it.each([
    ['a text cell of 18 digits', '198503122010011002', '198503122010011002'],
    ['text with a zero fraction', '26001.0', '26001'],
    ['a numeric cell of 15 digits', 225150200111001, '225150200111001'],
    [
      'a numeric cell that is formatted with leading zeros',
      { value: 42, format: '00000' },
      '00042',
    ],
  ])('reads the member number from %s', async (_description, cell, expectedNumber) => {
    const { students } = await importMembers(
      await createXlsxFile(HEADER, [cell, 'Made & <Putu>', 'm@kampus.example']),
    );

    expect(students).toMatchObject([{ memberNumber: expectedNumber, fullName: 'Made & <Putu>' }]);
  });

  it('reports a numeric cell of more than 15 digits as damaged', async () => {
    const { report } = await importMembers(
      await createXlsxFile(['Judul'], [], HEADER, [198503122010011000, 'Made', 'm@kampus.example']),
    );

    expect(report.errors).toEqual([
      { code: 'damaged_number', row: 4, column: 'NIM', value: '198503122010011000' },
    ]);
  });

  it('reads the first sheet that has the header, and lists the others', async () => {
    const bytes = await writeExcelFile([
      { sheet: 'Petunjuk', data: [['Isi lembar berikutnya']] },
      { sheet: 'Data', data: [HEADER, ['1', 'Made', 'm@kampus.example']] },
    ]).toBuffer();

    const { report } = await importMembers({ name: 'data.xlsx', bytes });

    expect(report).toMatchObject({ createdCount: 1, ignoredSheets: ['Petunjuk'] });
  });

  it('refuses a truncated workbook', async () => {
    const { name, bytes } = await createXlsxFile(HEADER);

    const { report } = await importMembers({ name, bytes: bytes.subarray(0, 500) });

    expect(report.errors).toEqual([{ code: 'unreadable_workbook' }]);
  });
});

describe('limits', () => {
  it('returns 413 for a file above 20 MB', async () => {
    const { admin } = await createImportServer();
    const file = { name: 'data.csv', bytes: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1, 'a') };

    const response = await admin.api.post('/imports/members', createUploadBody(file));

    expect(response.body.code).toBe('file_too_large');
  });

  it('refuses 200,001 CSV rows before it checks any', async () => {
    const { report } = await importMembers(
      createCsvFile('NIM,Nama', '1,\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)),
    );

    expect(report.errors).toEqual([{ code: 'too_many_rows', limit: MAX_IMPORT_ROW_COUNT }]);
  });

  it('refuses 200,001 workbook rows before it checks any', async () => {
    const columns = [{ header: 'NIM', width: 10, getValue: () => 1 }];
    const { content } = createWorkbookDownload('data', columns, [Array(MAX_IMPORT_ROW_COUNT + 1)]);

    const { report } = await importMembers({ name: 'data.xlsx', bytes: await buffer(content) });

    expect(report.errors).toEqual([{ code: 'too_many_rows', limit: MAX_IMPORT_ROW_COUNT }]);
  });

  it('refuses a workbook by its declared expanded size', async () => {
    const bytes = Buffer.from((await createXlsxFile(HEADER)).bytes);
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(2 ** 30, uncompressedSizeOffset);

    const { report } = await importMembers({ name: 'data.xlsx', bytes });

    expect(report.errors).toEqual([{ code: 'workbook_too_large' }]);
  });
});

describe('templates', () => {
  const cases = importKindSchema.options.flatMap(kind => [
    [kind, 'id'],
    [kind, 'en'],
  ]);

  it.each(cases)('recognizes every column of the %s template in %s', async (kind, language) => {
    const { campus, admin, importFile } = await createImportServer();
    await insertTerm(campus);
    const template = await admin.api.get(`/imports/${kind}/template?language=${language}`);

    const report = await importFile(kind, { name: 'template.xlsx', bytes: template.body });

    expect(report).toMatchObject({ ignoredColumns: [], errors: [{ code: 'no_rows' }] });
  });
});

describe('jobs', () => {
  it('is a dry run unless dryRun is false', async () => {
    const { admin, runDueJobs, listItems } = await createImportServer();
    await admin.api.post('/imports/members', createUploadBody(VALID_FILE));

    await runDueJobs();

    expect(await listItems('/members?role=student')).toEqual([]);
  });

  it('reports the number of processed rows', async () => {
    const { admin, runDueJobs } = await createImportServer();
    const job = await admin.api.post('/imports/members', createUploadBody(VALID_FILE));

    await runDueJobs();

    const { body } = await admin.api.get(`/import-jobs/${job.body.id}`);
    expect(body).toMatchObject({ status: 'finished', processedRowCount: 1, totalRowCount: 1 });
  });

  it('keeps no file once the job has run', async () => {
    const { importFile, listStoredFileIds } = await createImportServer();

    await importFile('members', VALID_FILE);

    expect(await listStoredFileIds()).toEqual([]);
  });

  it('keeps no file when the options are refused', async () => {
    const { admin, listStoredFileIds } = await createImportServer();

    await admin.api.post('/imports/members', createUploadBody(VALID_FILE, { termId: 'Genap' }));

    expect(await listStoredFileIds()).toEqual([]);
  });

  it('deletes the report after a day', async () => {
    const { admin, clock, runDueJobs } = await createImportServer();
    const job = await admin.api.post('/imports/members', createUploadBody(VALID_FILE));
    clock.advanceTime(DAY_MS);

    await runDueJobs();

    expect((await admin.api.get(`/import-jobs/${job.body.id}`)).status).toBe(404);
  });
});
