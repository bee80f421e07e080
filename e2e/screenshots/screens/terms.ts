import { pressButton } from '../../support/app';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  {
    name: 'list',
    login: 'admin',
    link: 'admin/terms',
    states: ['loading', 'empty', 'error', 'denied'],
  },
  {
    name: 'activate',
    login: 'admin',
    link: 'admin/terms',
    async prepare(page, t): Promise<void> {
      await pressButton(page, /Ganjil/);
      await pressButton(page, t('terms.activate'));
    },
  },
  {
    name: 'form',
    login: 'admin',
    link: 'admin/terms',
    prepare: page => pressButton(page, /^2026\/2027 Genap/),
  },
  {
    name: 'form-errors',
    login: 'admin',
    link: 'admin/terms/form',
    prepare: (page, t) => pressButton(page, t('terms.create')),
  },
];
