import type { ApiClient } from '@sivitas/server/testing/apiClient';
import { findItemId, type Shot } from '../shot';

const CURRENT_TITLE = 'Seminar Keamanan Siber';
const PAST_TITLE = 'Kuliah Tamu Fintech';
const UPCOMING_TITLE = 'Seminar Nasional AI';

function createLink(title: string, subpath = ''): (api: ApiClient) => Promise<string> {
  return async api => {
    const activityId = await findItemId(api, `/activities?query=${title}`, title);
    return `activities/${activityId}${subpath}`;
  };
}

const registrantsLink = createLink(CURRENT_TITLE, '/registrants');

export const shots: Shot[] = [
  {
    name: 'registrants',
    login: 'organizer',
    link: registrantsLink,
    states: ['loading', 'empty', 'error', 'denied'],
  },
  {
    name: 'registrants-upcoming',
    login: 'admin',
    link: createLink(UPCOMING_TITLE, '/registrants'),
  },
  {
    name: 'waitlist',
    login: 'organizer',
    link: registrantsLink,
    prepare: (page, t) =>
      page.getByRole('radio', { name: t('checkIns.filters.waitlist.label') }).click(),
  },
  {
    name: 'undo',
    login: 'organizer',
    link: registrantsLink,
    prepare: page => page.getByRole('checkbox', { checked: true }).first().click(),
  },
  {
    name: 'units',
    login: 'organizer',
    link: createLink(CURRENT_TITLE, '/units'),
    states: ['empty'],
  },
  { name: 'message', login: 'organizer', link: createLink(CURRENT_TITLE, '/message') },
  { name: 'code', login: 'organizer', link: createLink(CURRENT_TITLE, '/check-in-code') },
  { name: 'code-closed', login: 'organizer', link: createLink(PAST_TITLE, '/check-in-code') },
  { name: 'participation-open', login: 'student', link: createLink(CURRENT_TITLE) },
  { name: 'participation-ended', login: 'student', link: createLink(PAST_TITLE) },
  { name: 'self-check-in', login: 'student', link: createLink(CURRENT_TITLE, '/check-in') },
  { name: 'self-check-in-done', login: 'student', link: createLink(PAST_TITLE, '/check-in') },
  {
    name: 'certificate',
    login: 'student',
    link: createLink(PAST_TITLE, '/certificate'),
    states: ['loading', 'error'],
  },
  {
    name: 'history',
    login: 'student',
    link: 'profile/activity-history',
    states: ['loading', 'empty', 'error'],
  },
];
