import { abbreviateTermName, getGivenName, getInitials, matchesMemberSearch } from './names';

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

it('matchesMemberSearch ignores case, accents, punctuation and word order', () => {
  expect(
    matchesMemberSearch({ fullName: "Renée Nur'aini", memberNumber: '00123' }, 'NURAINI renee'),
  ).toBe(true);
});

it.each([
  ['2026/2027 Genap', '26/27 Genap'],
  ['Semester Pendek 2027', 'Pendek 2027'],
])('abbreviates the term %s as %s', (termName, expected) => {
  expect(abbreviateTermName(termName)).toBe(expected);
});
