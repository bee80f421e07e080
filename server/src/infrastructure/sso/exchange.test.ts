import { expect, it } from 'vitest';
import { listIdentifiers } from './exchange';

it('lists values in the order of identityClaims', () => {
  expect(listIdentifiers({ nip: '3', npm: ['1', '2'] }, ['npm', 'nip'])).toEqual(['1', '2', '3']);
});

it('converts an integer to text', () => {
  expect(listIdentifiers({ npm: 2206081234 }, ['npm'])).toEqual(['2206081234']);
});

it.each([2 ** 60, '', null, { value: '1' }, 'a\0'])('ignores the value %j', npm => {
  expect(listIdentifiers({ npm }, ['npm'])).toEqual([]);
});
