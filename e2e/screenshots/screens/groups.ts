import type { Page } from '@playwright/test';
import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { getVisibleText, pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

function linkToProjectGroup(tab: string): (api: ApiClient) => Promise<string> {
  return async api => `groups/${await findItemId(api, '/groups', 'Tubes Basis Data')}?tab=${tab}`;
}

function openGroupsPanel(page: Page): Promise<void> {
  return getVisibleText(page, /^(Groups|Grup)$/).click();
}

export const shots: Shot[] = [
  { name: 'panel', login: 'student', link: 'community', prepare: openGroupsPanel },
  { name: 'panel-empty', login: 'newStudent', link: 'community', prepare: openGroupsPanel },
  {
    name: 'panel-admin',
    login: 'admin',
    link: 'community',
    async prepare(page, t): Promise<void> {
      await openGroupsPanel(page);
      await page.getByRole('radio', { name: t('groups.views.all') }).click();
    },
  },
  {
    name: 'invitation',
    login: 'student',
    link: async api => `groups/${(await api.get('/group-invitations')).body.items[0].groupId}`,
  },
  { name: 'form', login: 'student', link: 'groups/form' },
  {
    name: 'discussion',
    login: 'student',
    link: linkToProjectGroup('discussion'),
    states: ['loading', 'empty', 'error', 'denied'],
  },
  { name: 'announcements', login: 'student', link: linkToProjectGroup('announcements') },
  { name: 'files', login: 'organizer', link: linkToProjectGroup('files'), states: ['empty'] },
  { name: 'members', login: 'student', link: linkToProjectGroup('members') },
  {
    name: 'inactive-owner',
    login: 'admin',
    link: async api =>
      `groups/${await findItemId(api, '/groups?view=all', 'Klub Fotografi')}?tab=members`,
  },
  {
    name: 'invite',
    login: 'student',
    link: linkToProjectGroup('members'),
    prepare: (page, t) => pressButton(page, t('groups.invite')),
  },
  {
    name: 'menu',
    login: 'student',
    link: linkToProjectGroup('discussion'),
    prepare: (page, t) => pressButton(page, t('common.actions.more')),
  },
];
