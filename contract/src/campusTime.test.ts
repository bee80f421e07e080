import { describe, expect, it } from 'vitest';
import { addDays, fromCampusTime, getWeekday, getWeekStart, toCampusTime } from './campusTime';

describe('toCampusTime', () => {
  it.each([
    ['Asia/Jakarta', '06:30'],
    ['Asia/Makassar', '07:30'],
    ['Asia/Jayapura', '08:30'],
  ])('reads 2026-09-06T23:30Z in %s as the next day at %s', (timezone, time) => {
    expect(toCampusTime('2026-09-06T23:30:00Z', timezone)).toEqual({ date: '2026-09-07', time });
  });
});

it('fromCampusTime converts a Jakarta wall-clock time to UTC', () => {
  const instant = fromCampusTime({ date: '2026-09-07', time: '06:30' }, 'Asia/Jakarta');

  expect(instant.toISOString()).toBe('2026-09-06T23:30:00.000Z');
});

it.each([
  ['2026-09-07', 1],
  ['2026-09-13', 7],
])('getWeekday(%s) is %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

it('getWeekStart returns the preceding Monday for a Sunday', () => {
  expect(getWeekStart('2026-09-13')).toBe('2026-09-07');
});

it('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});
