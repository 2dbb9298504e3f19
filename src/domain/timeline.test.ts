import { buildTimeline, formatBreak } from './timeline';
import { buildJournal, buildProject, buildSession } from '../../tests/support/builders';

const project = buildProject();
const getItems = (...overrides) =>
  buildTimeline(buildJournal({ sessions: overrides.map((fields) => buildSession(project, fields)) }), project.id).items;
const getTypes = (...starts) => getItems(...starts.map((start) => ({ start }))).map(({ type }) => type);

it('numbers sessions from the oldest, under a heading with the time of their month', () => {
  expect(
    getItems({ start: '2027-01-02T10:00Z', durationSec: 60 }, { start: '2027-01-04T10:00Z', durationSec: 120 }),
  ).toMatchObject([{ type: 'month', durationSec: 180 }, { sessionNumber: 2 }, { sessionNumber: 1 }]);
});

it('puts a draft first, whatever its date', () => {
  expect(getItems({}, { start: '2020-01-01T10:00Z', state: 'draft' })[0].type).toBe('draft');
});

it('files a session under the month in which it was logged, not the UTC month', () => {
  expect(getItems({ start: '2026-06-01T09:00+12:00' })[0].monthStart).toBe(Date.UTC(2026, 5));
});

it('files a session that crosses midnight under its start', () => {
  expect(getItems({ start: '2026-11-30T23:40Z', durationSec: 2400 })[0]).toMatchObject({
    monthStart: Date.UTC(2026, 10),
    durationSec: 2400,
  });
});

it('gives each month one heading when travel interleaves two months', () => {
  expect(getTypes('2026-05-30T10:00+12:00', '2026-06-01T01:00+12:00', '2026-05-31T20:00-10:00')).toEqual([
    'month',
    'session',
    'month',
    'session',
    'session',
  ]);
});

it('shows a break of 14 calendar days, although daylight saving shortens it by an hour', () => {
  expect(getTypes('2026-03-16T19:00Z', '2026-03-30T19:00+01:00')).toEqual(['month', 'session', 'break', 'session']);
});

it('shows no break for 13 days', () => {
  expect(getTypes('2026-11-01T00:10Z', '2026-11-14T23:50Z')).toEqual(['month', 'session', 'session']);
});

it('marks only the first card of a day', () => {
  expect(getItems({ start: '2027-01-04T10:00Z' }, { start: '2027-01-04T19:00Z' }).slice(1)).toMatchObject([
    { isFirstOfDay: true },
    { isFirstOfDay: false },
  ]);
});

it.each([
  [14, '2-week break'],
  [120, '4-month break'],
  [800, '2-year break'],
])('formats a break of %d days as %j', (dayCount, expected) => {
  expect(formatBreak(dayCount)).toBe(expected);
});
