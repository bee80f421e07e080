import { addDays, getWeekStart, type Meeting, type Term } from '@sivitas/contract';
import {
  insertCourse,
  insertEnrollment,
  insertSection,
  insertTerm,
  type Campus,
  type TestMember,
} from '@sivitas/server/testing/factories';
import { curriculumByTerm, type CurriculumEntry } from './curriculum';
import type { SeedMembers } from './members';
import { getCyclicItem } from './random';

const GRADUATE_UNIT = 'Magister Manajemen';

export interface SeedSection {
  id: string;
  courseTitle: string;
  term: Term;
  meetings: Meeting[];
  lecturer: TestMember;
  students: TestMember[];
}

/** The Genap term runs from February to July. `termsAgo` counts back from the current term. */
function getTermName(today: string, termsAgo: number): string {
  const monthNumber = Number(today.slice(0, 4)) * 12 + Number(today.slice(5, 7));
  const termNumber = Math.floor((monthNumber - 8) / 6) - termsAgo;
  const year = Math.floor(termNumber / 2);
  return `${year}/${year + 1} ${termNumber % 2 === 0 ? 'Ganjil' : 'Genap'}`;
}

async function seedSection(
  campus: Campus,
  members: SeedMembers,
  term: Term,
  entry: CurriculumEntry,
): Promise<SeedSection> {
  const { code, title, credits } = entry;
  const lecturer = getCyclicItem(
    [members.lecturer, ...members.otherLecturers],
    entry.lecturerIndex,
  );
  const students = entry.isGraduate
    ? members.otherStudents.filter(student => student.unit === GRADUATE_UNIT)
    : [members.student, members.organizer, members.formerMember, ...members.classmates];
  const course = await insertCourse(campus, { code, title, credits, unit: lecturer.unit });
  const meetings = entry.meetings.map(([weekday, start, end, room]) => ({
    weekday,
    start,
    end,
    room,
  }));
  const { id } = await insertSection(campus, {
    courseId: course.id,
    termId: term.id,
    lecturerId: lecturer.id,
    name: entry.className,
    capacity: 42,
    meetings,
  });
  for (const student of students)
    await insertEnrollment(campus, { sectionId: id, studentId: student.id });
  return { id, courseTitle: title, term, meetings, lecturer, students };
}

/** `today` falls in week 6 of the active term's 16. */
export async function seedSections(
  campus: Campus,
  members: SeedMembers,
  today: string,
): Promise<SeedSection[]> {
  const sections: SeedSection[] = [];
  for (const [termsAgo, entries] of curriculumByTerm.entries()) {
    const startDate = addDays(getWeekStart(today), -7 * (5 + 26 * termsAgo));
    const term = await insertTerm(campus, {
      name: getTermName(today, termsAgo),
      startDate,
      endDate: addDays(startDate, 16 * 7 - 1),
      isActive: termsAgo === 0,
    });
    for (const entry of entries) sections.push(await seedSection(campus, members, term, entry));
  }
  return sections;
}
