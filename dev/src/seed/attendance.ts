import { addDays, fromCampusTime, getWeekday, type AttendanceStatus } from '@sivitas/contract';
import {
  createMarkInput,
  insertAttendanceSession,
} from '@sivitas/server/testing/courseworkFactories';
import { pickInteger } from './random';
import type { SeedSection } from './sections';
import type { SeedContext } from './seedContext';

const OFTEN_ABSENT_NAMES = ['Raka Pratama', 'Sutarno', 'Dimas Hakim'];

function pickStatus(fullName: string, courseTitle: string, sessionIndex: number): AttendanceStatus {
  if (OFTEN_ABSENT_NAMES.includes(fullName) && sessionIndex % 3 === 1) return 'absent';
  const percentile = pickInteger(`${fullName} ${courseTitle} ${sessionIndex}`, 1, 100);
  if (percentile <= 88) return 'present';
  if (percentile <= 96) return 'late';
  return percentile <= 99 ? 'excused' : 'absent';
}

/** Covers every meeting from the start of the term until yesterday. */
async function seedSectionAttendance(
  { campus, clock, today }: SeedContext,
  { id, courseTitle, term, meetings, lecturer, students }: SeedSection,
): Promise<void> {
  let sessionIndex = 0;
  for (let date = term.startDate; date < today; date = addDays(date, 1)) {
    const meeting = meetings.find(({ weekday }) => weekday === getWeekday(date));
    if (!meeting) continue;
    clock.setTime(fromCampusTime({ date, time: meeting.start }, campus.institution.timezone));
    const session = await insertAttendanceSession(campus, { id, lecturerId: lecturer.id }, date);
    const marks = students.map(student =>
      createMarkInput(student, pickStatus(student.fullName, courseTitle, sessionIndex)),
    );
    await lecturer.api.post(`/attendance/sessions/${session.id}/marks`, { marks });
    sessionIndex++;
  }
}

export async function seedAttendance(context: SeedContext): Promise<void> {
  for (const section of context.sections) {
    if (section.term.isActive) await seedSectionAttendance(context, section);
  }
}
