import fc from 'fast-check';

import { formatQuantity, getQuantityError, parseQuantity } from './quantity';

it.each([
  ['2', 2],
  [' 2 ', 2],
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['.5', 0.5],
  ['2.', 2],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['½', 0.5],
  ['2½', 2.5],
  ['2 ¾', 2.75],
  ['12 000', 12000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['1,000,000', 1000000],
  ['１．５', 1.5],
  ['١٢', 12],
])('parses %j as %d', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it.each(['', ' ', 'abc', '-1', '1/0', '0/0', '1e3', '0x10', '1..5', '1,2,3', '2 ml', '1 2', 'Infinity', '9999999999'])(
  'rejects %j',
  (text) => {
    expect(parseQuantity(text)).toBeNull();
  },
);

it.each(['1,000', '1,250', '1.500'])('rejects the ambiguous %j', (text) => {
  expect(parseQuantity(text)).toBeNull();
});

it('names both readings of an ambiguous quantity', () => {
  expect(getQuantityError('1,250')).toBe('Is that 1250 or 1.25? Type it one of those ways.');
});

it('reports no error for an empty quantity', () => {
  expect(getQuantityError(' ')).toBeNull();
});

it('parses every formatted quantity back to its value', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (thousandths) => {
      expect(parseQuantity(formatQuantity(thousandths / 1000))).toBe(thousandths / 1000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
