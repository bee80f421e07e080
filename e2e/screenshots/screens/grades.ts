import type { Page } from '@playwright/test';
import type { Transcript } from '@sivitas/contract';
import type { TFunction } from 'i18next';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

function createLink(courseTitle: string, suffix = '?tab=grades'): Shot['link'] {
  return async api => `courses/${await findItemId(api, '/sections', courseTitle)}${suffix}`;
}

async function typeScores(page: Page): Promise<void> {
  const inputs = page.getByRole('textbox', { name: /Tugas/ });
  await inputs.nth(1).fill('855');
  await inputs.nth(0).fill('87,5');
}

function pressPublish(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('grades.publish.action'));
}

/** The sample campus has three terms, so this repeats their grades over four years. */
async function openLongTranscript(page: Page, t: TFunction): Promise<void> {
  await page.route('**/me/transcript', async route => {
    const transcript: Transcript = await (await route.fetch()).json();
    const terms = [3.12, 3.4, 2.86, 3.25, 3.58, 3.5, 4, 3.74].map((ips, index) => {
      const year = 2023 + Math.floor(index / 2);
      return {
        ...transcript.terms[index % transcript.terms.length],
        termId: crypto.randomUUID(),
        termName: `${year}/${year + 1} ${index % 2 === 0 ? 'Ganjil' : 'Genap'}`,
        ips,
      };
    });
    await route.fulfill({ json: { ...transcript, terms } });
  });
  await pressButton(page, t('courses.transcript'));
  await page.getByText(t('grades.transcript.chartTitle')).waitFor();
}

const editorLink = createLink('Struktur Data', '/grades/edit');

export const shots: Shot[] = [
  { name: 'student', login: 'student', link: createLink('Basis Data') },
  { name: 'student-unpublished', login: 'student', link: createLink('Struktur Data') },
  { name: 'student-editor-denied', login: 'student', link: editorLink },
  { name: 'transcript', login: 'student', link: 'transcript', states: ['loading', 'error'] },
  { name: 'transcript-long', login: 'student', link: 'courses', prepare: openLongTranscript },
  { name: 'transcript-empty', login: 'newStudent', link: 'transcript' },
  { name: 'lecturer', login: 'lecturer', link: createLink('Struktur Data') },
  { name: 'lecturer-published', login: 'lecturer', link: createLink('Basis Data') },
  { name: 'lecturer-empty', login: 'lecturer', link: createLink('Etika Profesi') },
  {
    name: 'components',
    login: 'lecturer',
    link: createLink('Struktur Data', '/grades/components'),
  },
  {
    name: 'components-errors',
    login: 'lecturer',
    link: createLink('Etika Profesi', '/grades/components'),
    async prepare(page, t): Promise<void> {
      await page
        .getByRole('textbox', { name: t('grades.form.name', { number: 1 }), exact: true })
        .fill('');
      await page.getByLabel(t('grades.form.weightOf', { number: 2 })).fill('110');
      await pressButton(page, t('grades.form.save'));
    },
  },
  {
    name: 'editor',
    login: 'lecturer',
    link: createLink('Basis Data', '/grades/edit'),
    states: ['loading', 'error'],
  },
  { name: 'editor-unsaved', login: 'lecturer', link: editorLink, prepare: typeScores },
  {
    name: 'editor-search',
    login: 'lecturer',
    link: editorLink,
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('grades.editor.openSearch'));
      await page.getByRole('searchbox').fill('kusuma');
      await page.getByText('Ayu Lestari').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'editor-copy',
    login: 'lecturer',
    link: createLink('Basis Data', '/grades/edit'),
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('common.actions.more'));
      await pressButton(page, new RegExp(t('grades.copy.action')));
    },
  },
  { name: 'preview', login: 'lecturer', link: createLink('Basis Data', '/grades/preview') },
  {
    name: 'preview-unpublished',
    login: 'lecturer',
    link: createLink('Struktur Data', '/grades/preview'),
  },
  { name: 'publish', login: 'lecturer', link: createLink('Struktur Data'), prepare: pressPublish },
  {
    name: 'publish-blocked',
    login: 'lecturer',
    link: createLink('Struktur Data'),
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('grades.editor.title'));
      await typeScores(page);
      await pressButton(page, t('common.actions.back'));
      await pressPublish(page, t);
    },
  },
];
