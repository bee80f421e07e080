import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

const SEMINAR = 'Seminar Nasional AI dan Masa Depan Kerja';

/** `:id` in `path` becomes the id of the activity with this title. */
function createActivityLink(title: string, path = 'activities/:id'): Shot['link'] {
  return async api => path.replace(':id', await findItemId(api, '/activities', title));
}

export const shots: Shot[] = [
  {
    name: 'discover',
    login: 'organizer',
    link: 'activities',
    states: ['loading', 'empty', 'error'],
  },
  {
    name: 'mine',
    login: 'student',
    link: 'activities',
    prepare: (page, t) => page.getByRole('radio', { name: t('activities.views.mine') }).click(),
  },
  {
    name: 'organizing',
    login: 'organizer',
    link: 'activities',
    prepare: (page, t) =>
      page.getByRole('radio', { name: t('activities.views.organizing') }).click(),
  },
  {
    name: 'search',
    login: 'student',
    link: 'activities',
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('common.actions.search'));
      await Promise.all([
        page.waitForResponse(/query=klinik/),
        page.getByRole('searchbox').fill('klinik'),
      ]);
    },
  },
  {
    name: 'detail',
    login: 'student',
    link: createActivityLink(SEMINAR),
    states: ['loading', 'error', 'denied'],
  },
  { name: 'detail-registered', login: 'student', link: createActivityLink('Proposal PKM') },
  { name: 'detail-poster', login: 'newStudent', link: createActivityLink('Apresiasi Seni') },
  { name: 'detail-past', login: 'organizer', link: createActivityLink('Kuliah Tamu Fintech') },
  { name: 'detail-full', login: 'newStudent', link: createActivityLink('Rapat Kerja HMIF') },
  { name: 'detail-waitlisted', login: 'student', link: createActivityLink('Rapat Kerja HMIF') },
  {
    name: 'detail-overlap-scrolled',
    login: 'student',
    link: createActivityLink('Donor Darah Dies Natalis'),
    prepare: page => page.getByText('Tidur cukup').scrollIntoViewIfNeeded(),
  },
  { name: 'detail-cancelled', login: 'student', link: createActivityLink('Turnamen Futsal') },
  { name: 'detail-organizer', login: 'organizer', link: createActivityLink(SEMINAR) },
  { name: 'detail-draft', login: 'organizer', link: createActivityLink('Lokakarya Git') },
  {
    name: 'manage',
    login: 'organizer',
    link: createActivityLink(SEMINAR),
    prepare: (page, t) => pressButton(page, t('activities.manage.title')),
  },
  {
    name: 'cancel',
    login: 'organizer',
    link: createActivityLink(SEMINAR),
    async prepare(page, t): Promise<void> {
      await pressButton(page, t('activities.manage.title'));
      await pressButton(page, t('activities.transitions.cancelled.action'));
    },
  },
  {
    name: 'form-errors',
    login: 'organizer',
    link: 'activities/form',
    prepare: (page, t) => pressButton(page, t('activities.form.create')),
  },
  {
    name: 'form-edit',
    login: 'organizer',
    link: createActivityLink(SEMINAR, 'activities/form?activityId=:id'),
  },
  {
    name: 'organizers',
    login: 'organizer',
    link: createActivityLink(SEMINAR, 'activities/:id/organizers'),
  },
  {
    name: 'add-co-organizer',
    login: 'organizer',
    link: createActivityLink('Lokakarya Git', 'activities/:id/organizers'),
    prepare: (page, t) => pressButton(page, t('activities.organizers.add')),
  },
];
