import {
  calculateFinalScore,
  calculateGradePointAverage,
  getLetterGrade,
  selectBestGrades,
  sumCredits,
  type StudentGrades,
  type Transcript,
} from '@sivitas/contract';
import type { MemberContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import { assertCanReadSection } from '../sections/access';
import { findOwnScores, selectOwnGradedTerms } from './studentRepository';

export async function getOwnGrades(
  context: MemberContext,
  sectionId: string,
): Promise<StudentGrades> {
  const { isEnrolled } = await assertCanReadSection(context, sectionId);
  if (!isEnrolled) {
    throw new AppError(
      'forbidden',
      `member ${context.actor.id} is not enrolled in section ${sectionId}`,
    );
  }
  const scores = requireFound(await findOwnScores(context, sectionId), `section ${sectionId}`);
  if (!scores.publishedAt) {
    return { ...scores, gradesPublished: false, finalScore: null, letterGrade: null };
  }
  const finalScore = calculateFinalScore(scores.components);
  return { ...scores, gradesPublished: true, finalScore, letterGrade: getLetterGrade(finalScore) };
}

export async function getOwnTranscript(context: MemberContext): Promise<Transcript> {
  const terms = (await selectOwnGradedTerms(context)).map(term => ({
    ...term,
    grades: term.grades.map(grade => ({ ...grade, letterGrade: getLetterGrade(grade.finalScore) })),
  }));
  const bestGrades = selectBestGrades(terms.flatMap(term => term.grades));
  return {
    credits: sumCredits(bestGrades),
    ipk: calculateGradePointAverage(bestGrades),
    terms: terms.map(({ grades, ...term }) => ({
      ...term,
      credits: sumCredits(grades),
      ips: calculateGradePointAverage(grades),
      grades: grades.map(grade => ({ ...grade, isSuperseded: !bestGrades.includes(grade) })),
    })),
  };
}
