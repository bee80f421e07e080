import type { Page } from '@playwright/test';
import { pressButton } from '../../support/app';
import type { Shot } from '../shot';
import { restartWithQueue } from '../storedQueue';

const scope = { scope: 'section', scopeId: 'section' } as const;

const refusedThread = {
  id: 'thread',
  kind: 'createThread',
  payload: { ...scope, title: 'Jadwal kuis susulan' },
  contextLabel: 'Basis Data B',
  parentId: null,
  refusalCode: 'forbidden',
} as const;

function openHomeWithRefusedWrite(page: Page): Promise<void> {
  return restartWithQueue(page, '', [refusedThread]);
}

export const shots: Shot[] = [
  { name: 'home-notice', login: 'student', prepare: openHomeWithRefusedWrite },
  {
    name: 'sign-out-warning',
    login: 'student',
    async prepare(page, t): Promise<void> {
      await openHomeWithRefusedWrite(page);
      await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
      await pressButton(page, t('profile.signOut.label'));
    },
  },
  { name: 'empty', login: 'student', link: 'unsent' },
  {
    name: 'posts',
    login: 'student',
    prepare: page =>
      restartWithQueue(page, 'unsent', [
        refusedThread,
        {
          id: 'post',
          kind: 'createPost',
          payload: {
            ...scope,
            threadId: 'thread',
            body: 'Bu, apakah kuis susulan tetap diadakan hari Kamis?',
          },
          contextLabel: 'Jadwal kuis susulan',
          parentId: 'thread',
          refusalCode: null,
        },
      ]),
  },
  {
    name: 'attendance',
    login: 'lecturer',
    prepare: page =>
      restartWithQueue(page, 'unsent', [
        {
          id: 'checkIn',
          kind: 'checkIn',
          payload: {
            activityId: 'activity',
            memberId: 'member',
            memberName: 'Sutarno',
            checkedIn: true,
          },
          contextLabel: 'Seminar Nasional AI',
          parentId: null,
          refusalCode: 'registration_required',
        },
        {
          id: 'session',
          kind: 'openAttendanceSession',
          payload: { sectionId: 'section', date: '2026-12-15' },
          contextLabel: 'Basis Data B',
          parentId: null,
          refusalCode: 'attendance_locked',
        },
        {
          id: 'marks',
          kind: 'markAttendance',
          payload: {
            sectionId: 'section',
            sessionId: 'session',
            marks: [
              {
                idempotencyKey: 'mark',
                studentId: 'student',
                studentName: 'Ayu Lestari',
                status: 'present',
              },
            ],
          },
          contextLabel: 'Basis Data B',
          parentId: 'session',
          refusalCode: null,
        },
      ]),
  },
];
