import { parsePeriodDayCount } from './products';

it.each([
  ['P2W', 14],
  ['P14D', 14],
  ['P4W2D', 30],
  ['P1M', null],
  ['P0D', null],
  ['', null],
])('parses the period %p as %p days', (period, expectedDayCount) => {
  expect(parsePeriodDayCount(period)).toBe(expectedDayCount);
});
