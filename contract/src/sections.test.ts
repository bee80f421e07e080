import { describe, expect, it } from 'vitest';
import { doMeetingsOverlap, isTermArchived } from './sections';

describe('doMeetingsOverlap with Monday 08:00-09:40', () => {
  const meeting = { weekday: 1, start: '08:00', end: '09:40', room: '' };

  it.each([
    { weekday: 1, start: '09:40', end: '11:20', expected: false },
    { weekday: 1, start: '07:00', end: '08:00', expected: false },
    { weekday: 2, start: '08:00', end: '09:40', expected: false },
    { weekday: 1, start: '09:39', end: '11:20', expected: true },
    { weekday: 1, start: '08:30', end: '09:00', expected: true },
  ])('is $expected for weekday $weekday, $start-$end', ({ expected, ...other }) => {
    expect(doMeetingsOverlap(meeting, { ...meeting, ...other })).toBe(expected);
  });
});

describe('isTermArchived on 2027-03-09', () => {
  it.each([
    { endDate: '2027-03-08', isActive: false, expected: true },
    { endDate: '2027-03-08', isActive: true, expected: false },
    { endDate: '2027-03-09', isActive: false, expected: false },
  ])('is $expected for endDate $endDate and isActive $isActive', ({ expected, ...term }) => {
    expect(isTermArchived(term, '2027-03-09')).toBe(expected);
  });
});
