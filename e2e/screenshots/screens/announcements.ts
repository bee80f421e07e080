import type { EmailDelivery } from '@sivitas/contract';
import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

async function findEmailedLink(api: ApiClient): Promise<string> {
  return `announcements/${await findItemId(api, '/announcements', 'Jadwal Ujian')}`;
}

async function findCourseTabLink(api: ApiClient): Promise<string> {
  return `courses/${await findItemId(api, '/sections', 'Basis Data')}?tab=announcements`;
}

/** The sample campus has only a finished mailing, so the delivery report is simulated. */
function simulateDelivery(
  delivery: Pick<EmailDelivery, 'status' | 'pendingCount' | 'failedCount'>,
): Shot['prepare'] {
  const json = { sentCount: 12_400, rejectedCount: 0, rejectedRecipients: [], ...delivery };
  return async (page, t) => {
    await page.route(/\/email$/, route => route.fulfill({ json }));
    await pressButton(page, /Jadwal Ujian/);
    await page.getByText(t(`announcements.email.explanations.${delivery.status}`)).waitFor();
  };
}

export const shots: Shot[] = [
  {
    name: 'feed',
    login: 'student',
    link: 'announcements',
    states: ['loading', 'empty', 'error', 'timeout'],
  },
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
    name: 'email-sending',
    login: 'admin',
    link: 'announcements',
    prepare: simulateDelivery({ status: 'sending', pendingCount: 6020, failedCount: 0 }),
  },
  {
    name: 'email-failed',
    login: 'admin',
    link: 'announcements',
    prepare: simulateDelivery({ status: 'failed', pendingCount: 0, failedCount: 6020 }),
  },
  {
    name: 'form-edit',
    login: 'admin',
    link: findEmailedLink,
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('common.actions.more'));
      await pressButton(page, t('announcements.editTitle'));
    },
  },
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
