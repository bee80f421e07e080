import {
  addDays,
  toMinuteOfDay,
  type CampusTime,
  type Home,
  type HomeSection,
  type Meeting,
  type PendingAssignment,
} from '@sivitas/contract';
import { isMeetingHeldOn, sortMeetings } from './courses';
import type { PendingWrite } from './pendingWrites';

const LOOKAHEAD_DAY_COUNT = 7;

type Schedule = Pick<Home, 'activeTerm' | 'sections'>;

export interface ScheduledClass extends Meeting {
  date: string;
  section: HomeSection;
}

export type PendingTask =
  | { type: 'attendance'; key: string; section: HomeSection; start: string }
  | { type: 'assignment'; key: string; section: HomeSection; assignment: PendingAssignment }
  | { type: 'invitation'; key: string; invitation: Home['groupInvitations'][number] };

/** Indonesian has four greetings: pagi, siang, sore and malam. */
export function getDayPeriod(time: string): 'morning' | 'midday' | 'afternoon' | 'evening' {
  if (time < '03:00' || time >= '18:00') return 'evening';
  if (time < '12:00') return 'morning';
  return time < '15:00' ? 'midday' : 'afternoon';
}

function listClassesOn({ activeTerm, sections }: Schedule, date: string): ScheduledClass[] {
  if (!activeTerm) return [];
  const classes = sections.flatMap(section =>
    section.meetings.map(meeting => ({ ...meeting, date, section })),
  );
  return sortMeetings(classes.filter(meeting => isMeetingHeldOn(meeting, activeTerm, date)));
}

/** Today's classes that have not ended, or else those of the next day of the week that has any. */
export function listUpcomingClasses(
  schedule: Schedule,
  { date, time }: CampusTime,
): ScheduledClass[] {
  let classes = listClassesOn(schedule, date).filter(({ end }) => end > time);
  for (let dayOffset = 1; classes.length === 0 && dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    classes = listClassesOn(schedule, addDays(date, dayOffset));
  }
  return classes;
}

export function countMinutesBetween(fromTime: string, toTime: string): number {
  return toMinuteOfDay(toTime) - toMinuteOfDay(fromTime);
}

function listAttendanceTasks(home: Schedule, today: string, writes: PendingWrite[]): PendingTask[] {
  const queuedSectionIds = writes.flatMap(({ kind, payload }) =>
    kind === 'openAttendanceSession' && payload.date === today ? [payload.sectionId] : [],
  );
  return listClassesOn(home, today)
    .filter(({ section }) => section.isTaught && section.lastAttendanceDate !== today)
    .filter(({ section }) => !queuedSectionIds.includes(section.id))
    .map(({ section, start }) => ({ type: 'attendance', key: section.id + start, section, start }));
}

/** Today's attendance, upcoming deadlines, invitations, and then overdue work, latest first. */
export function listPendingTasks(
  home: Home,
  { now, today, writes }: { now: Date; today: string; writes: PendingWrite[] },
): PendingTask[] {
  const assignmentTasks = home.sections
    .flatMap(section =>
      home.pendingAssignments
        .filter(assignment => assignment.sectionId === section.id)
        .map(assignment => ({
          type: 'assignment' as const,
          key: assignment.id,
          section,
          assignment,
        })),
    )
    .sort(
      (first, second) => Date.parse(first.assignment.dueAt) - Date.parse(second.assignment.dueAt),
    );
  const timestamp = now.toISOString();

  return [
    ...listAttendanceTasks(home, today, writes),
    ...assignmentTasks.filter(({ assignment }) => assignment.dueAt >= timestamp),
    ...home.groupInvitations.map(invitation => ({
      type: 'invitation' as const,
      key: invitation.groupId,
      invitation,
    })),
    ...assignmentTasks.filter(({ assignment }) => assignment.dueAt < timestamp).reverse(),
  ];
}
