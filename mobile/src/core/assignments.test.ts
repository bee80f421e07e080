import {
  findNextUnscored,
  getSubmissionState,
  getTimeLeft,
  isAssignmentPending,
  sortAssignments,
} from './assignments';

const now = new Date('2027-03-09T10:00:00Z');

it.each([
  ['2027-03-10T10:00:01Z', 'open'],
  ['2027-03-10T10:00:00Z', 'dueSoon'],
  ['2027-03-09T10:00:00Z', 'dueSoon'],
  ['2027-03-09T09:59:59Z', 'missing'],
])('an unsubmitted assignment with dueAt %s is %s', (dueAt, expectedState) => {
  expect(getSubmissionState({ dueAt }, null, now)).toBe(expectedState);
});

it.each([
  [{ progress: null, mySubmission: null }, true],
  [{ progress: null, mySubmission: {} }, false],
  [{ progress: { unscoredCount: 1 }, mySubmission: null }, true],
  [{ progress: { unscoredCount: 0 }, mySubmission: null }, false],
])('isAssignmentPending of %j is %s', (assignment, expected) => {
  expect(isAssignmentPending(assignment)).toBe(expected);
});

it.each([
  ['2027-03-12T09:00:00Z', { unit: 'day', count: 2 }],
  ['2027-03-10T09:59:00Z', { unit: 'hour', count: 23 }],
  ['2027-03-09T10:00:30Z', { unit: 'minute', count: 1 }],
])('the time left until dueAt %s is %j', (dueAt, expected) => {
  expect(getTimeLeft({ dueAt }, now)).toEqual(expected);
});

it('sortAssignments puts the nearest upcoming first, then the most recent past', () => {
  const assignments = ['01', '20', '08', '10'].map(day => ({ day, dueAt: `2027-03-${day}` }));

  const sorted = sortAssignments(assignments, now);

  expect(sorted.map(({ day }) => day)).toEqual(['10', '20', '08', '01']);
});

it('findNextUnscored continues from the top of the roster', () => {
  const rows = [
    { student: { id: 'ayu' }, submission: { score: null } },
    { student: { id: 'bagas' }, submission: { score: null } },
    { student: { id: 'citra' }, submission: { score: 0 } },
    { student: { id: 'dani' }, submission: null },
  ];

  expect(findNextUnscored(rows, 'bagas').student.id).toBe('ayu');
});
