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
];
