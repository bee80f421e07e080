import { pressButton } from '../../support/app';
import type { Shot } from '../shot';

export const shots: Shot[] = [
  { name: 'tab', login: 'student', link: 'profile' },
  {
    name: 'settings',
    login: 'lecturer',
    link: 'profile',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('profile.signOut.label') }).scrollIntoViewIfNeeded(),
  },
  { name: 'form', login: 'student', link: 'profile/form' },
  {
    name: 'photo-menu',
    login: 'student',
    link: 'profile',
    prepare: (page, t) => pressButton(page, t('profile.photo.change')),
  },
  {
    name: 'sign-out',
    login: 'student',
    link: 'profile',
    prepare: (page, t) => pressButton(page, t('profile.signOut.label')),
  },
];
