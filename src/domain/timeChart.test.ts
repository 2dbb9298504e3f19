import { buildTimeChart } from './timeChart';
import { buildProject, buildSession } from '../../tests/support/builders';

const TODAY = Date.UTC(2027, 0, 8);
const MONDAY = 1;
const getChart = (...starts) =>
  buildTimeChart(
    starts.map((start) => buildSession(buildProject(), { start, id: start })),
    TODAY,
    MONDAY,
  );

it('sums time by week, with empty bars for weeks without sessions', () => {
  const { bars } = getChart('2027-01-07T10:00Z', '2027-01-04T10:00Z', '2026-12-27T10:00Z');

  expect(bars.map((bar) => bar.durationSec)).toEqual([0, 0, 0, 0, 0, 3600, 0, 7200]);
});

it('links a bar to the newest session of its period', () => {
  expect(getChart('2027-01-07T10:00Z', '2027-01-04T10:00Z').bars.at(-1).sessionId).toBe('2027-01-07T10:00Z');
});

it('splits weeks at local midnight on the night that daylight saving starts', () => {
  const { bars } = getChart('2026-03-30T00:30+01:00', '2026-03-29T23:30+01:00');

  expect(bars.slice(-2).map((bar) => bar.durationSec)).toEqual([3600, 3600]);
});

it.each([
  ['2026-10-01T10:00Z', 'week'],
  ['2026-03-01T10:00Z', 'month'],
  ['2021-03-01T10:00Z', 'year'],
])('charts a project begun on %s by %s', (firstStart, expectedUnit) => {
  expect(getChart('2027-01-07T10:00Z', firstStart).unit).toBe(expectedUnit);
});

it('ends at the last session of a finished project', () => {
  expect(getChart('2025-06-02T10:00Z').bars.at(-1).periodStart).toBe(Date.UTC(2025, 5, 2));
});
