import type { Language } from '@sivitas/contract';
import { createFormatter } from '@shared/formatter';
import { createI18n } from '@shared/i18n/i18n';
import { describeFieldChanges } from './entryDescriptions';

function listDescriptions(changes, language: Language = 'en') {
  const { t } = createI18n(language);
  return describeFieldChanges(t, createFormatter(t, language, 'Asia/Jakarta'), changes).map(
    ({ label, from, to }) => [label, from, to],
  );
}

const MEETING = { weekday: 1, start: '08:00', end: '09:40', room: 'B 204' };

it.each([
  ['active', true, false, ['Status', 'Active', 'Inactive']],
  ['status', 'active', 'dropped', ['Status', 'Active', 'Removed']],
  ['unit', '', 'Farmasi', ['Unit', '(blank)', 'Farmasi']],
  ['score', null, 0, ['Score', '(blank)', '0']],
  ['capacity', 1500, null, ['Capacity', '1,500', 'No limit']],
  ['meetings', [], [MEETING], ['Schedule', '(blank)', 'Mon 08.00 – 09.40 · B 204']],
  ['startAt', null, '2027-03-11T23:00:00.000Z', ['Starts', '(blank)', '12 Mar 2027, 06.00']],
])('describes %s changing from %j to %j', (field, from, to, expectedDescription) => {
  expect(listDescriptions({ [field]: { from, to } })).toEqual([expectedDescription]);
});

it('describes a change in Indonesian', () => {
  const changes = { weightPct: { from: 33.4, to: 40 } };

  expect(listDescriptions(changes, 'id')).toEqual([['Bobot', '33,4%', '40%']]);
});

it('shows the name of a changed lecturer and omits the id', () => {
  const changes = {
    lecturerId: { from: '1', to: '2' },
    lecturerName: { from: 'Sri', to: 'Hendra' },
  };

  expect(listDescriptions(changes)).toEqual([['Lecturer', 'Sri', 'Hendra']]);
});
