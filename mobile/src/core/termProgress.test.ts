import { getTermProgress } from './termProgress';

const term = {
  id: '',
  name: 'Genap',
  startDate: '2027-02-01',
  endDate: '2027-05-23',
  isActive: true,
};

it.each([
  ['2027-01-31', { phase: 'upcoming' }],
  ['2027-02-01', { phase: 'running', weekNumber: 1, weekCount: 16 }],
  ['2027-02-07', { phase: 'running', weekNumber: 1, weekCount: 16 }],
  ['2027-02-08', { phase: 'running', weekNumber: 2, weekCount: 16 }],
  ['2027-05-23', { phase: 'running', weekNumber: 16, weekCount: 16 }],
  ['2027-05-24', { phase: 'ended' }],
])('returns on %s the progress %j', (today, expectedProgress) => {
  expect(getTermProgress(term, today)).toEqual(expectedProgress);
});
