import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressButton } from '../../support/app';
import { findItemId, type Shot } from '../shot';

function linkToSection(
  listPath: string,
  text: string,
  buildLink = (id: string): string => `courses/${id}`,
): Shot['link'] {
  return async api => buildLink(await findItemId(api, listPath, text));
}

const ALL_SECTIONS_PATH = '/sections?scope=all';
const buildRosterLink = (id: string): string => `courses/${id}/roster`;
const buildFormLink = (id: string): string => `admin/sections/form?sectionId=${id}`;

async function chooseTestStudent(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('enrollments.addStudents'));
  await page.getByRole('dialog').getByRole('searchbox').fill('13525014');
  await pressButton(page, /13525014/);
}

async function openDeleteSheet(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('common.actions.more'));
  await pressButton(page, t('catalog.section.delete'));
  await page.getByText(t('catalog.section.deleteMessage')).waitFor();
}

export const shots: Shot[] = [
  { name: 'list', login: 'student', link: 'courses', states: ['loading', 'empty', 'error'] },
  { name: 'list-lecturer', login: 'lecturer', link: 'courses' },
  { name: 'list-admin', login: 'admin', link: 'courses' },
  { name: 'list-new-student', login: 'newStudent', link: 'courses' },
  {
    name: 'overview',
    login: 'student',
    link: linkToSection('/sections', 'Basis Data'),
    states: ['loading', 'error', 'denied'],
  },
  {
    name: 'overview-in-class',
    login: 'student',
    link: linkToSection('/sections', 'Struktur Data'),
  },
  {
    name: 'overview-archived',
    login: 'student',
    link: async api =>
      `courses/${(await api.get('/me/transcript')).body.terms[0].grades[0].sectionId}`,
  },
  { name: 'overview-lecturer', login: 'lecturer', link: linkToSection('/sections', 'Basis Data') },
  {
    name: 'overview-admin-menu',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Struktur Data'),
    prepare: (page, t) => pressButton(page, t('common.actions.more')),
  },
  { name: 'timetable', login: 'student', link: 'timetable', states: ['loading', 'empty', 'error'] },
  { name: 'timetable-overlap', login: 'organizer', link: 'timetable' },
  {
    name: 'timetable-evening',
    login: 'organizer',
    link: 'timetable',
    async prepare(page): Promise<void> {
      const blocks = page.getByRole('button', { name: /Fotografi/ });
      await blocks.last().scrollIntoViewIfNeeded();
      await blocks.first().scrollIntoViewIfNeeded();
    },
  },
  { name: 'catalog', login: 'admin', link: 'admin/courses', states: ['loading', 'empty', 'error'] },
  {
    name: 'course-sections',
    login: 'admin',
    link: async api => `admin/courses/${await findItemId(api, '/courses', 'Robotika')}/sections`,
    states: ['empty'],
  },
  {
    name: 'course-form-errors',
    login: 'admin',
    link: 'admin/courses/form',
    prepare: (page, t) => pressButton(page, t('catalog.course.create')),
  },
  {
    name: 'section-form',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Basis Data', buildFormLink),
  },
  {
    name: 'section-form-errors',
    login: 'admin',
    link: 'admin/sections/form',
    prepare: (page, t) => pressButton(page, t('catalog.section.create')),
  },
  {
    name: 'section-form-lecturer',
    login: 'admin',
    link: 'admin/sections/form',
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('common.roles.lecturer')}`)),
  },
  {
    name: 'section-form-conflict',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Struktur Data', buildFormLink),
    async prepare(page, t): Promise<void> {
      await pressButton(page, /: 08\.00$/);
      await page.locator('input[type=time]').fill('13:00');
      await pressButton(page, t('common.actions.done'));
      await pressButton(page, t('common.actions.saveChanges'));
      await page.getByText(t('enrollments.conflictTitle')).waitFor();
    },
  },
  {
    name: 'section-delete',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Robotika'),
    prepare: openDeleteSheet,
  },
  {
    name: 'section-delete-content',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Basis Data'),
    async prepare(page, t): Promise<void> {
      await openDeleteSheet(page, t);
      // The shot answers the request itself, because the server could delete shared data.
      const details = { submissionCount: 42, markCount: 390, postCount: 17 };
      const json = { code: 'confirmation_required', message: '', details, requestId: '' };
      await page.route('**/sections/*', route =>
        route.request().method() === 'DELETE'
          ? route.fulfill({ status: 409, json })
          : route.fallback(),
      );
      await pressButton(page, t('catalog.section.delete'));
      await page.getByText(t('catalog.section.deleteContentMessage')).waitFor();
    },
  },
  {
    name: 'section-delete-graded',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Basis Data'),
    async prepare(page, t): Promise<void> {
      await openDeleteSheet(page, t);
      await pressButton(page, t('catalog.section.delete'));
      await page.getByText(t('catalog.section.hasGradesTitle')).waitFor();
    },
  },
  { name: 'enrollments', login: 'admin', link: 'admin/enrollments', states: ['loading', 'empty'] },
  {
    name: 'roster',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Basis Data', buildRosterLink),
    states: ['empty', 'denied'],
  },
  {
    name: 'roster-lecturer',
    login: 'lecturer',
    link: linkToSection('/sections', 'Basis Data', buildRosterLink),
  },
  {
    name: 'roster-full',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Fotografi', buildRosterLink),
    prepare: chooseTestStudent,
  },
  {
    name: 'roster-conflict',
    login: 'admin',
    link: linkToSection(ALL_SECTIONS_PATH, 'Robotika', buildRosterLink),
    prepare: chooseTestStudent,
  },
];
