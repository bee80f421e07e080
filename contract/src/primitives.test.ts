import { expect, it } from 'vitest';
import { createTextSchema, parseDecimal, timestampSchema } from './primitives';

it.each([
  ['a NUL byte', 'a\0b'],
  ['an unpaired surrogate', 'a\uD83Db'],
  ['only whitespace', ' \n '],
])('text schema rejects %s', (_description, text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

it('text schema accepts an emoji', () => {
  expect(createTextSchema(10).parse('Lulus 🎓')).toBe('Lulus 🎓');
});

it('timestamp schema converts an offset to UTC', () => {
  expect(timestampSchema.parse('2027-03-12T09:00:00+07:00')).toBe('2027-03-12T02:00:00.000Z');
});

it.each(['tomorrow', '0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z'])(
  'timestamp schema rejects %s',
  text => {
    expect(timestampSchema.safeParse(text).success).toBe(false);
  },
);

it.each([
  ['85,5', 85.5],
  [' 85.5 ', 85.5],
  ['', null],
  ['1e2', NaN],
  ['8,5,5', NaN],
])('parseDecimal("%s") is %s', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});
