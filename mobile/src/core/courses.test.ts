import {
  findNextMeeting,
  getCourseInitials,
  isMeetingInProgress,
  shiftMeetingEnd,
  sortInProgressFirst,
} from './courses';

it.each([
  ['Algoritma dan Pemrograman', 'AP'],
  ['Kalkulus II', 'K2'],
  ['Statistika', 'ST'],
  ['Fisika (Praktikum)', 'FP'],
])('abbreviates %s as %s', (title, expected) => {
  expect(getCourseInitials(title)).toBe(expected);
});

it.each([
  { date: '2027-03-09', time: '08:00', expected: true },
  { date: '2027-03-09', time: '09:40', expected: false },
  { date: '2027-03-10', time: '09:00', expected: false },
  { date: '2027-03-16', time: '09:00', expected: false },
])('isMeetingInProgress is $expected on $date at $time', ({ expected, ...now }) => {
  const meeting = { weekday: 2, start: '08:00', end: '09:40', room: '' };
  const term = { startDate: '2027-02-01', endDate: '2027-03-14' };

  expect(isMeetingInProgress(meeting, term, now)).toBe(expected);
});

it.each([
  { date: '2027-03-09', time: '09:39', expected: '2027-03-09' },
  { date: '2027-03-09', time: '09:40', expected: '2027-03-16' },
  { date: '2027-01-05', time: '12:00', expected: '2027-02-02' },
  { date: '2027-05-19', time: '07:00', expected: undefined },
])('findNextMeeting gives $expected on $date at $time', ({ expected, ...now }) => {
  const meeting = { weekday: 2, start: '08:00', end: '09:40', room: '' };
  const term = { startDate: '2027-02-01', endDate: '2027-05-23' };

  expect(findNextMeeting([meeting], term, now)?.date).toBe(expected);
});

it.each([
  ['13:00', '14:40'],
  ['23:00', '23:59'],
])('ends a 100-minute meeting moved to %s at %s', (newStart, expected) => {
  expect(shiftMeetingEnd({ start: '08:00', end: '09:40' }, newStart)).toBe(expected);
});

it('lists the section in progress first', () => {
  const [monday, tuesday] = [1, 2].map(weekday => ({
    meetings: [{ weekday, start: '08:00', end: '09:40' }],
  }));
  const term = { startDate: '2027-02-01', endDate: '2027-05-23' };

  const sections = sortInProgressFirst([monday, tuesday], term, {
    date: '2027-03-09',
    time: '09:00',
  });

  expect(sections).toEqual([tuesday, monday]);
});
