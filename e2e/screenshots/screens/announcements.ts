import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

async function findEmailedLink(api: ApiClient): Promise<string> {
  return `announcements/${await findItemId(api, '/announcements', 'Jadwal Ujian')}`;
}

async function findCourseTabLink(api: ApiClient): Promise<string> {
  return `courses/${await findItemId(api, '/sections', 'Basis Data')}?tab=announcements`;
}

export const shots: Shot[] = [
  { name: 'feed', login: 'student', link: 'announcements', states: ['loading', 'empty', 'error'] },
  {
    name: 'feed-admin-unread',
    login: 'admin',
    link: 'announcements',
    prepare: (page, t) => page.getByRole('radio', { name: t('announcements.unread') }).click(),
  },
  { name: 'course-tab', login: 'lecturer', link: findCourseTabLink, states: ['empty'] },
  {
    name: 'detail',
    login: 'student',
    link: async api => `announcements/${await findItemId(api, '/announcements', 'Responsi')}`,
    states: ['loading', 'error', 'denied'],
  },
  { name: 'email-delivery', login: 'admin', link: findEmailedLink },
  {
    name: 'withdraw',
    login: 'admin',
    link: findEmailedLink,
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('common.actions.more'));
      await pressButton(page, t('announcements.withdraw'));
    },
  },
  {
    name: 'form-errors',
    login: 'admin',
    link: 'announcements/campus/form',
    prepare: (page, t) => pressButton(page, t('announcements.post')),
  },
  {
    name: 'notifications',
    login: 'student',
    link: 'notifications',
    states: ['loading', 'empty', 'error'],
  },
  {
    name: 'organizer-message',
    login: 'student',
    link: 'notifications',
    prepare: page => pressButton(page, /Bawa draf proposal/),
  },
];
