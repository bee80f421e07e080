import type { Page } from '@playwright/test';
import type { ApiClient } from '@sivitas/server/testing/apiClient';
import type { TFunction } from 'i18next';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

async function findTabLink(api: ApiClient): Promise<string> {
  return `courses/${await findItemId(api, '/sections', '"Basis Data"')}?tab=discussion`;
}

function linkToThread(title: string): (api: ApiClient) => Promise<string> {
  return async api => {
    const sectionId = await findItemId(api, '/sections', '"Basis Data"');
    const threadId = await findItemId(api, `/threads?scope=section&scopeId=${sectionId}`, title);
    return `discussions/section/${sectionId}/${threadId}`;
  };
}

/** The refusal is simulated, so the reply never reaches the server. */
async function sendRefusedReply(page: Page, t: TFunction): Promise<void> {
  const json = { code: 'thread_locked', message: '', details: {}, requestId: '' };
  await page.route(/\/posts$/, route => route.fulfill({ status: 409, json }));
  await page.getByRole('textbox').fill('Terima kasih, Bu. Sekarang sudah jelas.');
  await pressButton(page, t('discussions.send'));
  await page.getByText(t('pendingWrites.refused'), { exact: true }).waitFor();
}

export const shots: Shot[] = [
  { name: 'tab', login: 'student', link: findTabLink, states: ['empty'] },
  {
    name: 'thread',
    login: 'student',
    link: linkToThread('Beda 3NF'),
    states: ['loading', 'empty', 'error', 'denied'],
  },
  {
    name: 'refused-reply',
    login: 'student',
    link: linkToThread('Beda 3NF'),
    prepare: sendRefusedReply,
  },
  { name: 'own-posts', login: 'student', link: linkToThread('PostgreSQL') },
  { name: 'long-thread', login: 'lecturer', link: linkToThread('Usulan studi kasus') },
  { name: 'locked', login: 'student', link: linkToThread('Pembagian kelompok') },
  {
    name: 'moderation',
    login: 'lecturer',
    link: linkToThread('Beda 3NF'),
    prepare: (page, t) => pressButton(page, t('common.actions.more')),
  },
  {
    name: 'new-thread',
    login: 'student',
    link: findTabLink,
    prepare: (page, t) => pressButton(page, t('discussions.newThread')),
  },
  {
    name: 'edit-post',
    login: 'student',
    link: linkToThread('PostgreSQL'),
    async prepare(page, t): Promise<void> {
      const name = t('discussions.postOptions', { name: '' });
      await page.getByRole('button', { name }).first().click();
      await pressButton(page, t('discussions.editPost'));
    },
  },
];
