import { describe, expect, it } from 'vitest';
import { calculateAttendanceRatePct, isAttendanceRateLow } from './attendance';

const noMarks = { present: 0, late: 0, excused: 0, absent: 0 };

describe('calculateAttendanceRatePct', () => {
  it('divides present plus late by all marks', () => {
    expect(calculateAttendanceRatePct({ present: 5, late: 1, excused: 1, absent: 1 })).toBe(75);
  });

  it('rounds 74.6 down, so that it stays under the minimum', () => {
    expect(calculateAttendanceRatePct({ ...noMarks, present: 44, absent: 15 })).toBe(74);
  });

  it('returns null without marks', () => {
    expect(calculateAttendanceRatePct(noMarks)).toBeNull();
  });
});

it.each([
  [74, true],
  [75, false],
  [null, false],
])('isAttendanceRateLow(%s) returns %s', (ratePct, expected) => {
  expect(isAttendanceRateLow(ratePct)).toBe(expected);
});
