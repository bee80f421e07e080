// Scores and weights have two decimal places. Every calculation here works on integer hundredths,
// because sums of binary floats fall on the wrong side of letter boundaries.

/** Best first. */
export const LETTER_GRADES = ['A', 'AB', 'B', 'BC', 'C', 'D', 'E'] as const;
export type LetterGrade = (typeof LETTER_GRADES)[number];

export const gradeScale: Record<LetterGrade, { minimumScore: number; gradePoints: number }> = {
  A: { minimumScore: 85, gradePoints: 4 },
  AB: { minimumScore: 80, gradePoints: 3.5 },
  B: { minimumScore: 75, gradePoints: 3 },
  BC: { minimumScore: 70, gradePoints: 2.5 },
  C: { minimumScore: 60, gradePoints: 2 },
  D: { minimumScore: 50, gradePoints: 1 },
  E: { minimumScore: 0, gradePoints: 0 },
};

interface WeightedScore {
  weightPct: number;
  score: number | null;
}

interface CourseGrade {
  credits: number;
  letterGrade: LetterGrade;
}

function toHundredths(value: number): number {
  return Math.round(value * 100);
}

function sumIntegers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function hasAtMostTwoDecimals(value: number): boolean {
  return toHundredths(value) / 100 === value;
}

export function calculateWeightTotal(components: readonly { weightPct: number }[]): number {
  return sumIntegers(components.map(({ weightPct }) => toHundredths(weightPct))) / 100;
}

export function areWeightsComplete(components: readonly { weightPct: number }[]): boolean {
  return calculateWeightTotal(components) === 100;
}

/** Σ(score × weightPct) / 100, rounded half up to two places. A blank score counts as 0. */
export function calculateFinalScore(components: readonly WeightedScore[]): number {
  const products = components.map(
    ({ score, weightPct }) => toHundredths(score ?? 0) * toHundredths(weightPct),
  );
  return divideRoundingHalfUp(sumIntegers(products), 10_000) / 100;
}

export function getLetterGrade(finalScore: number): LetterGrade {
  return LETTER_GRADES.find(letter => finalScore >= gradeScale[letter].minimumScore) ?? 'E';
}

/** Rounded half up to two places. Returns null when `scores` is empty. */
export function calculateMeanScore(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  return divideRoundingHalfUp(sumIntegers(scores.map(toHundredths)), scores.length) / 100;
}

export function sumCredits(grades: readonly CourseGrade[]): number {
  return sumIntegers(grades.map(({ credits }) => credits));
}

/**
 * The credit-weighted mean of grade points, rounded half up to two places: the IPS of one term's
 * grades, and the IPK of `selectBestGrades`. Returns null when `grades` is empty.
 */
export function calculateGradePointAverage(grades: readonly CourseGrade[]): number | null {
  if (grades.length === 0) return null;
  const products = grades.map(
    ({ credits, letterGrade }) => credits * toHundredths(gradeScale[letterGrade].gradePoints),
  );
  return divideRoundingHalfUp(sumIntegers(products), sumCredits(grades)) / 100;
}

/** Keeps the best grade of each course. Of equal grades, the one with the lowest index stays. */
export function selectBestGrades<Grade extends CourseGrade & { courseId: string }>(
  grades: readonly Grade[],
): Grade[] {
  const bestByCourseId = new Map<string, Grade>();
  for (const grade of grades) {
    const best = bestByCourseId.get(grade.courseId);
    const bestPoints = best ? gradeScale[best.letterGrade].gradePoints : -1;
    if (gradeScale[grade.letterGrade].gradePoints > bestPoints) {
      bestByCourseId.set(grade.courseId, grade);
    }
  }
  return [...bestByCourseId.values()];
}
