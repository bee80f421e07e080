import { expect, it } from 'vitest';
import { createDateFormatter } from './dateFormatter';

it.each([
  ['en', 'Monday, 7 September 2026, 06.30'],
  ['id', 'Senin, 7 September 2026, 06.30'],
] as const)('formats a timestamp in campus time in %s', (language, expectedText) => {
  const formatter = createDateFormatter(language, 'Asia/Jakarta');

  expect(formatter.formatDateTime('2026-09-06T23:30:00.000Z', 'full')).toBe(expectedText);
});

it('formats weekday 1 as Monday', () => {
  expect(createDateFormatter('en', 'Asia/Jakarta').formatWeekday(1, 'weekday')).toBe('Monday');
});

it('labels Asia/Makassar as WITA', () => {
  expect(createDateFormatter('id', 'Asia/Makassar').timezoneLabel).toBe('WITA');
});
