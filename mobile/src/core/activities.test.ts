import {
  calculateEndAt,
  getActivityPeriod,
  getSeatAvailability,
  isActivityInProgress,
} from './activities';

const TUESDAY_MORNING = new Date('2027-03-09T09:41:00+07:00');

it.each([
  ['2027-03-09T08:00', '2027-03-09T09:41', 'past'],
  ['2027-03-09T09:41', '2027-03-09T12:00', 'inProgress'],
  ['2027-03-14T23:59', '2027-03-15T02:00', 'thisWeek'],
  ['2027-03-15T00:00', '2027-03-15T02:00', 'nextWeek'],
  ['2027-03-22T00:00', '2027-03-22T02:00', 'later'],
])('lists an activity from %s to %s campus time under %s', (start, end, expectedPeriod) => {
  const activity = { startAt: `${start}:00+07:00`, endAt: `${end}:00+07:00` };

  expect(getActivityPeriod(activity, TUESDAY_MORNING, 'Asia/Jakarta')).toBe(expectedPeriod);
});

it.each([
  ['closed', '09:00', '12:00', true],
  ['closed', '10:00', '12:00', false],
  ['closed', '08:00', '09:00', false],
  ['cancelled', '09:00', '12:00', false],
] as const)(
  'reports a %s activity from %s to %s as in progress: %p',
  (status, start, end, expected) => {
    const activity = {
      status,
      startAt: `2027-03-09T${start}:00+07:00`,
      endAt: `2027-03-09T${end}:00+07:00`,
    };

    expect(isActivityInProgress(activity, TUESDAY_MORNING)).toBe(expected);
  },
);

it.each([
  [500, null, 'available'],
  [79, 100, 'available'],
  [80, 100, 'nearlyFull'],
  [100, 100, 'full'],
])('rates %i registrations for capacity %p as %s', (registrationCount, capacity, expected) => {
  expect(getSeatAvailability(registrationCount, capacity)).toBe(expected);
});

it('keeps the duration when startAt moves', () => {
  const previous = { startAt: '2027-03-12T02:00:00.000Z', endAt: '2027-03-12T05:00:00.000Z' };

  expect(calculateEndAt('2027-03-13T06:00:00.000Z', previous)).toBe('2027-03-13T09:00:00.000Z');
});
