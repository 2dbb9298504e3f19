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
  ['1-½', 1.5],
  ['1¹⁄₂', 1.5],
  ['12 000', 12000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['1,000,000', 1000000],
])('parses %j as %d', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it.each(['１９０', '١٩٠', '۱۹۰', '१९०', '১৯০', '๑๙๐', '၁၉၀', '១៩០'])('parses the digits %j as 190', (text) => {
  expect(parseQuantity(text)).toBe(190);
});

it.each([
  ['１．５', 1.5],
  ['1。5', 1.5],
  ['١٫٥', 1.5],
  ['١،٥', 1.5],
  ['١٬٠٠٠', 1000],
  ['1’000', 1000],
  ['1–1/2', 1.5],
])('parses the non-ASCII separator in %j', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it('ignores the direction marks around a pasted number', () => {
  expect(parseQuantity('\u202A12\u202C')).toBe(12);
});

it.each(['2²', '10³'])('rejects the exponent in %j', (text) => {
  expect(parseQuantity(text)).toBeNull();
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
