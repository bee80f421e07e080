import type { CourseInput, Meeting } from '@sivitas/contract';
import type { TestMember } from '@sivitas/server/testing/factories';
import { getCyclicItem } from './random';
import type { SeedContext } from './seedContext';

interface ElectiveSection {
  name: string;
  capacity: number;
  meetings: Meeting[];
  students: TestMember[];
}

async function seedElective(
  { members, getSection }: SeedContext,
  courseInput: CourseInput,
  lecturer: TestMember,
  sections: ElectiveSection[],
): Promise<void> {
  const { api } = members.admin;
  const { body: course } = await api.post('/courses', courseInput);
  const references = {
    courseId: course.id,
    termId: getSection('Basis Data').term.id,
    lecturerId: lecturer.id,
  };
  for (const { students, ...sectionInput } of sections) {
    const { body: section } = await api.post('/sections', { ...references, ...sectionInput });
    for (const { id: studentId } of students) {
      await api.post('/enrollments', { sectionId: section.id, studentId, overrideConflict: true });
    }
  }
}

/** Robotika A overlaps Basis Data, and Fotografi Dasar is full. The organizer attends both. */
export async function seedElectives(context: SeedContext): Promise<void> {
  const { organizer, otherLecturers, otherStudents } = context.members;
  const architectureStudents = otherStudents.filter(student => student.unit === 'Arsitektur');
  context.clock.setTime(context.getTimestampAt(-45, '09:15'));

  await seedElective(
    context,
    { code: 'IF4070', title: 'Robotika', credits: 2, unit: 'Teknik Informatika' },
    getCyclicItem(otherLecturers, 1),
    [
      {
        name: 'A',
        capacity: 24,
        meetings: [{ weekday: 2, start: '14:00', end: '15:40', room: 'Lab Robotika' }],
        students: [organizer, ...architectureStudents.slice(0, 6)],
      },
      {
        name: 'B',
        capacity: 24,
        meetings: [{ weekday: 3, start: '16:00', end: '17:40', room: 'Lab Robotika' }],
        students: architectureStudents.slice(6, 10),
      },
    ],
  );
  await seedElective(
    context,
    { code: 'KU2061', title: 'Fotografi Dasar', credits: 2, unit: 'Mata Kuliah Umum' },
    getCyclicItem(otherLecturers, 2),
    [
      {
        name: 'A',
        capacity: 12,
        meetings: [
          { weekday: 4, start: '18:30', end: '20:10', room: 'Studio 3' },
          { weekday: 6, start: '09:00', end: '10:40', room: 'Studio 3' },
        ],
        students: [organizer, ...architectureStudents.slice(10, 21)],
      },
    ],
  );
}
