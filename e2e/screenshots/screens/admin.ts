import { pressButton } from '../../support/app';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'tab', login: 'admin', link: 'admin', states: ['loading', 'error'] },
  { name: 'setup', login: 'newCampusAdmin', link: 'admin' },
  {
    name: 'audit-log',
    login: 'admin',
    link: 'admin/audit-log',
    states: ['loading', 'empty', 'error'],
  },
  {
    name: 'audit-entry',
    login: 'admin',
    link: 'admin/audit-log',
    async prepare(page, t): Promise<void> {
      await page.getByRole('radio', { name: t('audit.entityTypes.member') }).click();
      await pressButton(page, /Dr\. Anisa/);
    },
  },
];
