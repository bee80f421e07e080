import {
  calculateFinalScore,
  parseDecimal,
  scoreSchema,
  toFieldIssue,
  type FieldIssue,
  type Gradebook,
  type GradebookStudent,
  type GradeComponent,
} from '@sivitas/contract';
import { getSavedScore } from './gradebook';

const optionalScoreSchema = scoreSchema.nullable();

type DraftTexts = Record<string, string | undefined>;

/** A typed score, compared with the score that the server has. */
export interface ScoreDraft {
  key: string;
  student: GradebookStudent;
  component: GradeComponent;
  /** Null when the text is blank or has an `issue`. */
  score: number | null;
  issue: FieldIssue | undefined;
  isUnsaved: boolean;
}

export function getScoreDraftKey(studentId: string, componentId: string): string {
  return `score:${componentId}:${studentId}`;
}

export function parseScoreDraft(
  student: GradebookStudent,
  component: GradeComponent,
  text: string,
): ScoreDraft {
  const typedScore = parseDecimal(text);
  const { data = null, error } = optionalScoreSchema.safeParse(typedScore, { reportInput: true });
  return {
    key: getScoreDraftKey(student.id, component.id),
    student,
    component,
    score: data,
    issue: error?.issues.map(toFieldIssue)[0],
    isUnsaved: typedScore !== getSavedScore(student, component),
  };
}

/** Ignores the drafts of students and components that have left the gradebook. */
export function listScoreDrafts(
  { students, components }: Gradebook,
  texts: DraftTexts,
): ScoreDraft[] {
  return components.flatMap(component =>
    students.flatMap(student => {
      const text = texts[getScoreDraftKey(student.id, component.id)];
      return text === undefined ? [] : parseScoreDraft(student, component, text);
    }),
  );
}

/** The typed score if there is one, and otherwise the saved score. */
export function getEditedScore(
  student: GradebookStudent,
  component: GradeComponent,
  texts: DraftTexts,
): number | null {
  const text = texts[getScoreDraftKey(student.id, component.id)];
  if (text === undefined) return getSavedScore(student, component);
  return parseScoreDraft(student, component, text).score;
}

/** Returns null while the student has a blank score, because a partial sum reads as a failure. */
export function calculateEditedFinalScore(
  student: GradebookStudent,
  components: GradeComponent[],
  texts: DraftTexts,
): number | null {
  const scores = components.map(component => ({
    ...component,
    score: getEditedScore(student, component, texts),
  }));
  return scores.some(({ score }) => score === null) ? null : calculateFinalScore(scores);
}
