import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  areWeightsComplete,
  calculateFinalScore,
  calculateGradePointAverage,
  calculateMeanScore,
  getLetterGrade,
  hasAtMostTwoDecimals,
  selectBestGrades,
} from './gradeCalculations';

const propertyOptions = { seed: 20270309, numRuns: 5000 };
const hundredthsArbitrary = fc.integer({ min: 0, max: 10_000 });
const gradePointsByLetter = { A: 4, AB: 3.5, B: 3, BC: 2.5, C: 2, D: 1, E: 0 };

function sumBigInts(values: bigint[]): bigint {
  return values.reduce((total, value) => total + value, 0n);
}

/** Rounds `dividend / divisor` hundredths half up, and returns it in whole units. */
function roundExactly(dividend: bigint, divisor: bigint): number {
  const carry = 2n * (dividend % divisor) >= divisor ? 1n : 0n;
  return Number(dividend / divisor + carry) / 100;
}

describe('hasAtMostTwoDecimals', () => {
  it('accepts every hundredth from 0 to 100', () => {
    const values = Array.from({ length: 10_001 }, (_value, index) => Number(`${index}e-2`));

    expect(values.filter(value => !hasAtMostTwoDecimals(value))).toEqual([]);
  });

  it.each([85.555, 0.001, 1e-9])('refuses %d', value => {
    expect(hasAtMostTwoDecimals(value)).toBe(false);
  });
});

describe('areWeightsComplete', () => {
  it.each([
    { weights: [33.4, 33.3, 33.3], expected: true },
    { weights: [33.33, 33.33, 33.34], expected: true },
    { weights: [33.33, 33.33, 33.33], expected: false },
    { weights: [40, 50], expected: false },
    { weights: [50, 50.01], expected: false },
    { weights: [], expected: false },
  ])('returns $expected for $weights', ({ weights, expected }) => {
    expect(areWeightsComplete(weights.map(weightPct => ({ weightPct })))).toBe(expected);
  });
});

describe('calculateFinalScore', () => {
  it.each([
    { weights: [40, 60], scores: [80, 90], expected: 86 },
    { weights: [33.33, 33.33, 33.34], scores: [67, 73, 70], expected: 70 },
    { weights: [50, 50], scores: [84.99, 85], expected: 85 },
    { weights: [40, 60], scores: [80, null], expected: 32 },
  ])(
    'returns $expected for weights $weights and scores $scores',
    ({ weights, scores, expected }) => {
      const components = weights.map((weightPct, index) => ({ weightPct, score: scores[index] }));

      expect(calculateFinalScore(components)).toBe(expected);
    },
  );

  it('equals BigInt arithmetic', () => {
    const pairsArbitrary = fc.array(fc.tuple(hundredthsArbitrary, hundredthsArbitrary), {
      maxLength: 30,
    });

    fc.assert(
      fc.property(pairsArbitrary, pairs => {
        const total = sumBigInts(pairs.map(([score, weight]) => BigInt(score) * BigInt(weight)));
        const components = pairs.map(([score, weight]) => ({
          score: score / 100,
          weightPct: weight / 100,
        }));
        expect(calculateFinalScore(components)).toBe(roundExactly(total, 10_000n));
      }),
      propertyOptions,
    );
  });
});

describe('getLetterGrade', () => {
  it.each([
    [85, 'A'],
    [84.99, 'AB'],
    [80, 'AB'],
    [79.99, 'B'],
    [75, 'B'],
    [74.99, 'BC'],
    [70, 'BC'],
    [69.99, 'C'],
    [60, 'C'],
    [59.99, 'D'],
    [50, 'D'],
    [49.99, 'E'],
  ])('maps %d to %s', (finalScore, expected) => {
    expect(getLetterGrade(finalScore)).toBe(expected);
  });
});

describe('calculateMeanScore', () => {
  it('rounds a half up', () => {
    expect(calculateMeanScore([1, 1.01])).toBe(1.01);
  });
});

describe('calculateGradePointAverage', () => {
  it('returns 2.43 for A x 3, BC x 2 and E x 2 credits', () => {
    const grades = [
      { letterGrade: 'A', credits: 3 },
      { letterGrade: 'BC', credits: 2 },
      { letterGrade: 'E', credits: 2 },
    ];

    expect(calculateGradePointAverage(grades)).toBe(2.43);
  });

  it.each(Object.entries(gradePointsByLetter))('counts %s as %d', (letterGrade, expected) => {
    expect(calculateGradePointAverage([{ letterGrade, credits: 3 }])).toBe(expected);
  });

  it('equals BigInt arithmetic', () => {
    const gradeArbitrary = fc.record({
      letterGrade: fc.constantFrom(...Object.keys(gradePointsByLetter)),
      credits: fc.integer({ min: 1, max: 6 }),
    });

    fc.assert(
      fc.property(fc.array(gradeArbitrary, { minLength: 1, maxLength: 80 }), grades => {
        const points = grades.map(grade =>
          BigInt(gradePointsByLetter[grade.letterGrade] * 100 * grade.credits),
        );
        const credits = grades.map(grade => BigInt(grade.credits));
        expect(calculateGradePointAverage(grades)).toBe(
          roundExactly(sumBigInts(points), sumBigInts(credits)),
        );
      }),
      propertyOptions,
    );
  });
});

describe('selectBestGrades', () => {
  it('keeps an earlier grade when the repeat is worse', () => {
    const firstAttempt = { courseId: 'calculus', credits: 4, letterGrade: 'B' };

    const bestGrades = selectBestGrades([firstAttempt, { ...firstAttempt, letterGrade: 'C' }]);

    expect(bestGrades).toEqual([firstAttempt]);
  });
});
