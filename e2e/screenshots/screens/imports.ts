import type { Page } from '@playwright/test';
import type { Gradebook, ImportJob, ImportKind, ImportReport } from '@sivitas/contract';
import { createCsvFile } from '@sivitas/server/testing/csvFile';
import type { TFunction } from 'i18next';
import { pickFile } from '../../support/app';
import { findItemId, type Shot } from '../shot';

const memberReport: ImportReport = {
  isApplied: false,
  createdCount: 4210,
  updatedCount: 2,
  unchangedCount: 135_787,
  skippedCount: 1,
  errorCount: 0,
  creations: [{ row: 4, name: 'Made Wirawan', identifier: '2610511001', fields: [] }],
  updates: [
    {
      row: 18,
      name: 'Putri Maharani',
      identifier: '2410511018',
      fields: [
        { column: 'Prodi', from: 'Kimia', to: 'Farmasi' },
        {
          column: 'Email',
          from: 'putri@nusantara.example',
          to: 'putri.maharani@nusantara.example',
        },
      ],
    },
    {
      row: 95,
      name: 'Sutarno',
      identifier: '2010511095',
      fields: [{ column: 'Aktif', from: true, to: false }],
    },
  ],
  skips: [{ code: 'role_change', row: 41, column: 'Peran', name: 'Rina Kartika' }],
  errors: [],
  ignoredColumns: ['No', 'Angkatan'],
  ignoredSheets: [],
};

const meeting = { weekday: 1, start: '07:30', end: '09:10', room: 'Lab Komputasi 2' };

function selectKind(page: Page, t: TFunction, kind: ImportKind): Promise<void> {
  return page
    .getByRole('radio', { name: new RegExp(`^${t(`imports.kinds.${kind}.title`)}`) })
    .click();
}

/** The sample campus runs no jobs, so the shot answers the status request itself. */
function createJobShot(name: string, kind: ImportKind, job: Partial<ImportJob>): Shot {
  return {
    name,
    login: 'admin',
    link: 'admin/import',
    async prepare(page, t): Promise<void> {
      await page.route('**/import-jobs/*', route => route.fulfill({ json: job }));
      await selectKind(page, t, kind);
      await pickFile(page, t('imports.chooseFile'), {
        ...createCsvFile('NIM'),
        name: 'Data Akademik.csv',
      });
      await page.getByText(t(`imports.reviewTitle.${kind}`)).waitFor();
    },
  };
}

function createReportShot(name: string, kind: ImportKind, overrides: Partial<ImportReport>): Shot {
  const report = { ...memberReport, errorCount: overrides.errors?.length ?? 0, ...overrides };
  return createJobShot(name, kind, { status: 'finished', report });
}

function createGradebookShot(name: string, courseTitle: string, scores: string[] = []): Shot {
  let gradebook: Gradebook;
  return {
    name,
    login: 'lecturer',
    async link(api): Promise<string> {
      const sectionId = await findItemId(api, '/sections', courseTitle);
      gradebook = (await api.get(`/sections/${sectionId}/grades`)).body;
      return `courses/${sectionId}/grades/spreadsheet`;
    },
    async prepare(page, t): Promise<void> {
      if (scores.length === 0) return;
      const header = ['NIM', ...gradebook.components.map(component => component.name)].join(';');
      const rows = scores.map(
        (cells, index) => `${gradebook.students[index]?.memberNumber};${cells}`,
      );
      await pickFile(page, t('imports.chooseFile'), {
        ...createCsvFile(header, ...rows),
        name: 'Nilai.csv',
      });
      await page.getByText(t('imports.gradebook.reviewTitle')).waitFor();
    },
  };
}

export const shots: Shot[] = [
  { name: 'setup', login: 'admin', link: 'admin/import' },
  {
    name: 'setup-sections',
    login: 'admin',
    link: 'admin/import',
    prepare: (page, t) => selectKind(page, t, 'sections'),
  },
  createJobShot('progress', 'enrollments', {
    status: 'running',
    processedRowCount: 86_500,
    totalRowCount: 140_000,
  }),
  createJobShot('failed', 'members', { status: 'failed' }),
  createReportShot('preview', 'members', {}),
  createReportShot('errors', 'enrollments', {
    errors: [
      { code: 'damaged_number', row: 2, column: 'NIM', value: '1,99001E+17' },
      { code: 'schedule_conflict', row: 14, column: 'Kelas', name: 'IF2140 B' },
      { code: 'section_full', row: 57, column: 'Kelas', name: 'IF2110 A', limit: 40 },
    ],
  }),
  createReportShot('applied', 'sections', {
    isApplied: true,
    createdCount: 0,
    updatedCount: 1,
    unchangedCount: 412,
    skippedCount: 0,
    ignoredSheets: ['Petunjuk'],
    updates: [
      {
        row: 6,
        name: 'Basis Data B',
        identifier: 'IF2140',
        fields: [
          { column: 'Kuota', from: 40, to: 45 },
          { column: 'Hari', from: [meeting], to: [meeting, { ...meeting, weekday: 4 }] },
        ],
      },
    ],
  }),
  { ...createGradebookShot('gradebook', 'Basis Data'), states: ['loading', 'error'] },
  createGradebookShot('gradebook-empty', 'Etika Profesi'),
  createGradebookShot('gradebook-preview', 'Basis Data', ['88;92,5', ';71', '', '79,25']),
  {
    name: 'grade-export',
    login: 'admin',
    link: 'admin/grade-export',
    states: ['loading', 'empty', 'error'],
  },
];
