import { getGivenName, getInitials, matchesSearch } from './names';

const names = [
  ['Sutarno', 'S', 'Sutarno'],
  ["Siti Nur'aini", 'SN', 'Siti'],
  ['Dr. Sri Rahayu, S.T., M.T.', 'SR', 'Sri'],
  ['Prof.Dr.Ir. Hendra Wijaya', 'HW', 'Hendra'],
  ['I Made Wirawan', 'IW', 'Made'],
];

it.each(names)('getInitials(%s) is %s', (fullName, expectedInitials) => {
  expect(getInitials(fullName)).toBe(expectedInitials);
});

it.each(names)('getGivenName(%s) skips titles', (fullName, _initials, expectedName) => {
  expect(getGivenName(fullName)).toBe(expectedName);
});

it('matchesSearch ignores case, accents, punctuation and word order', () => {
  expect(matchesSearch("Renée Nur'aini", 'NURAINI renee')).toBe(true);
});
