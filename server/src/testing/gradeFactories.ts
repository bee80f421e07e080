import { randomUUID } from 'node:crypto';
import type { GradeComponent } from '@sivitas/contract';
import { getTimestamp, insertRow, insertTaughtSection, type Campus } from './factories';

/** Inserts one component for each key of `weightByName`, in that order. */
export async function insertGradeComponents(
  campus: Campus,
  sectionId: string,
  weightByName: Record<string, number>,
): Promise<GradeComponent[]> {
  const components: GradeComponent[] = [];
  for (const [name, weightPct] of Object.entries(weightByName)) {
    const component = { id: randomUUID(), sectionId, name, weightPct };
    await insertRow(campus, 'grade_components', { ...component, sortIndex: components.length });
    components.push(component);
  }
  return components;
}

/** Gives the student each of `scores` in the component with the same index. */
export async function insertScores(
  campus: Campus,
  studentId: string,
  components: GradeComponent[],
  scores: number[],
): Promise<void> {
  for (const [index, score] of scores.entries()) {
    const componentId = components[index]?.id;
    await insertRow(campus, 'grade_entries', { componentId, studentId, score });
  }
}

interface GradedSectionOptions {
  weights?: Record<string, number>;
  /** The student's scores, in the order of `weights`. */
  scores?: number[];
  isPublished?: boolean;
  capacity?: number;
}

/** Like `insertTaughtSection`, with components that default to UTS 40% and UAS 60%. */
export async function insertGradedSection(
  campus: Campus,
  {
    weights = { UTS: 40, UAS: 60 },
    scores = [],
    isPublished,
    ...columns
  }: GradedSectionOptions = {},
) {
  const gradesPublishedAt = isPublished ? getTimestamp(campus) : null;
  const taughtSection = await insertTaughtSection(campus, { gradesPublishedAt, ...columns });
  const components = await insertGradeComponents(campus, taughtSection.section.id, weights);
  await insertScores(campus, taughtSection.student.id, components, scores);
  return { ...taughtSection, campus, components };
}
