import type { Page } from '@playwright/test';
import { PDF_MIME_TYPE } from '@sivitas/contract';
import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { createPdfFile } from '@sivitas/server/testing/files';
import type { TFunction } from 'i18next';
import { pickFile, pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

const MEGABYTE = 1024 * 1024;

function findSectionId(api: ApiClient): Promise<string> {
  return findItemId(api, '/sections', 'Basis Data');
}

function createCourseLink(suffix: string): Shot['link'] {
  return async api => `courses/${await findSectionId(api)}${suffix}`;
}

function createAssignmentLink(title: string): Shot['link'] {
  return async api => {
    const sectionId = await findSectionId(api);
    const assignmentId = await findItemId(api, `/sections/${sectionId}/assignments`, title);
    return `courses/${sectionId}/assignments/${assignmentId}`;
  };
}

async function pickPdf(
  page: Page,
  t: TFunction,
  buttonName: string = t('materials.add'),
  sizeBytes = 2 * MEGABYTE,
): Promise<void> {
  const file = createPdfFile({ name: 'Transaksi_dan_indeks.pdf', sizeBytes });
  await pressButton(page, buttonName);
  await pickFile(page, new RegExp(t('files.sources.document')), {
    ...file,
    mimeType: PDF_MIME_TYPE,
  });
}

/** Makes each later request report 62% progress and never reach the server, so nothing is saved. */
function stallRequests(page: Page): Promise<void> {
  return page.evaluate(() => {
    XMLHttpRequest.prototype.send = function (): void {
      const progress = { lengthComputable: true, loaded: 62, total: 100 };
      this.upload.dispatchEvent(new ProgressEvent('progress', progress));
    };
  });
}

const materialsLink = createCourseLink('?tab=materials');
const assignmentsLink = createCourseLink('?tab=assignments');
const attendanceLink = createCourseLink('?tab=attendance');

export const shots: Shot[] = [
  { name: 'materials-student', login: 'student', link: materialsLink, states: ['empty'] },
  { name: 'materials-lecturer', login: 'lecturer', link: materialsLink, states: ['empty'] },
  {
    name: 'file-sources',
    login: 'lecturer',
    link: materialsLink,
    prepare: (page, t) => pressButton(page, t('materials.add')),
  },
  { name: 'material-title', login: 'lecturer', link: materialsLink, prepare: pickPdf },
  {
    name: 'file-too-large',
    login: 'lecturer',
    link: materialsLink,
    prepare: (page, t) => pickPdf(page, t, t('materials.add'), 25 * MEGABYTE),
  },
  {
    name: 'upload-progress',
    login: 'lecturer',
    link: materialsLink,
    async prepare(page, t): Promise<void> {
      await pickPdf(page, t);
      await stallRequests(page);
      await pressButton(page, t('materials.upload'));
      await page.getByText('62%').waitFor();
    },
  },
  {
    name: 'upload-failed',
    login: 'lecturer',
    link: materialsLink,
    async prepare(page, t): Promise<void> {
      await pickPdf(page, t);
      await page.route('**/materials', route => route.fulfill({ status: 503 }), { times: 1 });
      await pressButton(page, t('materials.upload'));
      await page.getByText(t('files.uploadFailed')).waitFor();
    },
  },
  {
    name: 'download-starting',
    isBusy: true,
    login: 'student',
    link: materialsLink,
    async prepare(page, t): Promise<void> {
      await page.evaluate(() => {
        XMLHttpRequest.prototype.send = (): void => undefined;
      });
      await pressButton(page, /^Contoh diagram ER/);
      await page.getByRole('heading', { name: t('files.downloading') }).waitFor();
    },
  },
  {
    name: 'image-viewer',
    login: 'student',
    link: materialsLink,
    async prepare(page): Promise<void> {
      await pressButton(page, /^Contoh diagram ER/);
      await page.getByTestId('screen-ImageViewer').waitFor();
    },
  },

  { name: 'assignments-student', login: 'student', link: assignmentsLink, states: ['empty'] },
  { name: 'assignments-lecturer', login: 'lecturer', link: assignmentsLink, states: ['empty'] },
  {
    name: 'assignment-open',
    login: 'student',
    link: createAssignmentLink('Normalisasi skema'),
    states: ['loading', 'empty', 'error', 'denied'],
  },
  { name: 'assignment-submitted', login: 'student', link: createAssignmentLink('Diagram ER') },
  {
    name: 'assignment-late',
    login: 'organizer',
    link: createAssignmentLink('Diagram ER'),
    prepare: (page, t) => pickPdf(page, t, t('assignments.submit')),
  },
  {
    name: 'assignment-unsubmitted',
    login: 'lecturer',
    link: createAssignmentLink('Normalisasi skema'),
  },
  { name: 'assignment-lecturer', login: 'lecturer', link: createAssignmentLink('Diagram ER') },
  {
    name: 'assignment-form',
    login: 'lecturer',
    link: createCourseLink('/assignments/form'),
    prepare: (page, t) => pressButton(page, t('assignments.create')),
  },
  {
    name: 'submission',
    login: 'lecturer',
    link: createAssignmentLink('Diagram ER'),
    prepare: page =>
      page
        .getByRole('button', { name: /\d\d\.\d\d/ })
        .first()
        .click(),
  },

  { name: 'attendance-student', login: 'student', link: attendanceLink, states: ['empty'] },
  { name: 'attendance-low', login: 'organizer', link: attendanceLink },
  { name: 'attendance-lecturer', login: 'lecturer', link: attendanceLink, states: ['empty'] },
  {
    name: 'attendance-session',
    login: 'lecturer',
    link: attendanceLink,
    async prepare(page, t): Promise<void> {
      await page.getByText(t('attendance.report')).waitFor();
      await stallRequests(page);
      await pressButton(page, t('attendance.takeToday'));
      for (const [rowIndex, optionIndex] of [0, 0, 1, 0, 2, 3].entries()) {
        await page
          .getByRole('radiogroup')
          .nth(rowIndex)
          .getByRole('radio')
          .nth(optionIndex)
          .click();
      }
    },
  },
  {
    name: 'attendance-locked',
    login: 'lecturer',
    link: attendanceLink,
    prepare: (page, t) => pressButton(page, new RegExp(t('attendance.meeting', { number: 8 }))),
  },
  {
    name: 'attendance-report',
    login: 'lecturer',
    link: createCourseLink('/attendance/report'),
    states: ['loading', 'empty', 'error', 'denied'],
  },
];
