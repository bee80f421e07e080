import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

function createProfileLink(name: string): (api: ApiClient) => Promise<string> {
  return async api => `members/${await findItemId(api, `/members?query=${name}`, name)}`;
}

export const shots: Shot[] = [
  { name: 'directory', login: 'student', link: 'community', states: ['loading', 'empty', 'error'] },
  {
    name: 'directory-lecturers',
    login: 'student',
    link: 'community',
    prepare: (page, t) =>
      page.getByRole('radio', { name: t('members.roleFilters.lecturer') }).click(),
  },
  {
    name: 'public-profile',
    login: 'student',
    link: createProfileLink('Rahayu'),
    states: ['loading', 'error'],
  },
  { name: 'former-member', login: 'admin', link: createProfileLink('Dimas') },
  {
    name: 'deactivate',
    login: 'admin',
    link: createProfileLink('Raka'),
    prepare: (page, t) => pressButton(page, new RegExp(t('members.deactivate.label'))),
  },
  {
    name: 'account',
    login: 'admin',
    link: createProfileLink('Bagas'),
    prepare: (page, t) =>
      page.getByText(t('members.deactivate.description')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'reset-sign-in',
    login: 'admin',
    link: createProfileLink('Bagas'),
    prepare: (page, t) => pressButton(page, new RegExp(t('members.resetSignIn.label'))),
  },
  { name: 'list', login: 'admin', link: 'admin/members', states: ['denied'] },
  {
    name: 'form',
    login: 'admin',
    link: async api =>
      `admin/members/form?memberId=${await findItemId(api, '/members?query=Raka', 'Raka')}`,
  },
  {
    name: 'form-errors',
    login: 'admin',
    link: 'admin/members/form',
    prepare: (page, t) => pressButton(page, t('members.create')),
  },
];
