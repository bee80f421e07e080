import {
  calculateFinalScore,
  type Gradebook,
  type GradebookStudent,
  type GradeComponent,
  type GradeEntry,
} from '@sivitas/contract';
import { getSectionTitle } from './names';

export function getGradebookTitle({ courseTitle, sectionName }: Gradebook): string {
  return getSectionTitle({ courseTitle, name: sectionName });
}

export function getSavedScore(student: GradebookStudent, component: GradeComponent): number | null {
  return student.scoreByComponentId[component.id] ?? null;
}

export function calculateSavedFinalScore(
  student: GradebookStudent,
  components: GradeComponent[],
): number {
  return calculateFinalScore(
    components.map(component => ({ ...component, score: getSavedScore(student, component) })),
  );
}

export function listFinalScores({ students, components }: Gradebook): number[] {
  return students.map(student => calculateSavedFinalScore(student, components));
}

export function countScoredStudents({ students }: Gradebook, component: GradeComponent): number {
  return students.filter(student => getSavedScore(student, component) !== null).length;
}

/** Returns the gradebook as the server holds it once `entries` are saved. */
export function applyGradeEntries(gradebook: Gradebook, entries: GradeEntry[]): Gradebook {
  const students = gradebook.students.map(student => {
    const scores = new Map(Object.entries(student.scoreByComponentId));
    for (const { componentId, score } of entries.filter(entry => entry.studentId === student.id)) {
      if (score === null) scores.delete(componentId);
      else scores.set(componentId, score);
    }
    return { ...student, scoreByComponentId: Object.fromEntries(scores) };
  });
  return { ...gradebook, students };
}
