import { countDaysBetween, type GradeComponent } from '@sivitas/contract';
import { pickInteger } from './random';
import type { SeedSection } from './sections';
import type { SeedContext } from './seedContext';

const COMPONENTS = [
  { name: 'Tugas', weightPct: 20 },
  { name: 'Kuis', weightPct: 10 },
  { name: 'UTS', weightPct: 30 },
  { name: 'UAS', weightPct: 40 },
];

/** The test student's scores, in the order of `COMPONENTS`. */
const testScoresByCourseTitle: Record<string, number[]> = {
  'Basis Data': [88, 84, 80, 90],
  'Algoritma dan Pemrograman': [92, 88, 85.5, 90],
  'Matematika Diskret': [80, 75, 74, 78],
  'Organisasi Komputer': [86, 80, 79, 83],
  'Kalkulus I': [82, 70, 72.5, 77],
  'Pengantar Informatika': [90, 85, 88, 86],
  'Bahasa Indonesia': [85, 80, 82, 81],
};

/** Each student scores near one level in every course. */
function pickScore(studentName: string, courseTitle: string, componentName: string): number {
  const level = pickInteger(studentName, 72, 90) + pickInteger(studentName + courseTitle, -9, 3);
  return level + pickInteger(studentName + courseTitle + componentName, -7, 7);
}

/** `blankCounts` holds, for each component, the number of students who get no score. */
async function seedScores(
  { members }: SeedContext,
  { id, courseTitle, lecturer, students }: SeedSection,
  blankCounts: number[] = [],
): Promise<void> {
  const response = await lecturer.api.put(`/sections/${id}/grade-components`, {
    components: COMPONENTS,
  });
  const components: GradeComponent[] = response.body.items;
  const entries = components.flatMap((component, index) => {
    const testScore = testScoresByCourseTitle[courseTitle]?.[index];
    return students.slice(blankCounts[index]).map(student => ({
      componentId: component.id,
      studentId: student.id,
      score:
        student === members.student && testScore !== undefined
          ? testScore
          : pickScore(student.fullName, courseTitle, component.name),
    }));
  });
  await lecturer.api.put('/grades', { entries });
}

async function seedPublishedGrades(
  context: SeedContext,
  section: SeedSection,
  dayOffset: number,
): Promise<void> {
  context.clock.setTime(context.getTimestampAt(dayOffset, '15:20'));
  await seedScores(context, section);
  await section.lecturer.api.post(`/sections/${section.id}/grades/publish`);
}

export async function seedGrades(context: SeedContext): Promise<void> {
  const { campus, sections, today, getSection } = context;
  for (const section of sections.filter(({ term }) => !term.isActive)) {
    await seedPublishedGrades(context, section, countDaysBetween(today, section.term.endDate) + 7);
  }
  // The notifications of past terms have already been emailed and read.
  await campus.database.execute(
    `DELETE FROM email_outbox WHERE notice ->> 'type' = 'grades_published'`,
  );
  await campus.database.execute(
    `UPDATE notifications SET read_at = created_at WHERE content ->> 'type' = 'grades_published'`,
  );
  await seedPublishedGrades(context, getSection('Basis Data'), -1);
  await seedScores(context, getSection('Struktur Data'), [0, 1, 0, 5]);
}
