import { pressButton } from '../../support/app';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'sign-in' },
  {
    name: 'sign-in-unknown-domain',
    async prepare(page, t): Promise<void> {
      await page.getByRole('textbox').fill('unknown.example');
      await pressButton(page, t('auth.continue'));
      await page.getByText(t('auth.unknownDomain')).waitFor();
    },
  },
  { name: 'not-found', login: 'student', link: 'no/such/screen' },
  {
    name: 'toast',
    login: 'student',
    link: 'notifications',
    async prepare(page, t): Promise<void> {
      const json = { code: 'unavailable', message: '', details: {}, requestId: '' };
      await page.route(/\/read$/, route => route.fulfill({ status: 503, json }));
      await pressButton(page, t('announcements.markAllRead'));
      await page.getByRole('status').waitFor();
    },
  },
  {
    name: 'discard-changes',
    login: 'student',
    link: 'groups/form',
    async prepare(page, t): Promise<void> {
      await page.getByRole('textbox').fill('Panitia Wisuda');
      await pressButton(page, t('common.actions.back'));
    },
  },
];
