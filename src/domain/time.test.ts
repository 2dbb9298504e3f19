import { getLocalStartTime, getWeekStart, moveSessionStart } from './time';
import { parseStart } from '../../tests/support/builders';

const getLondonOffsetMin = (epochMs) =>
  epochMs >= Date.parse('2026-03-29T01:00Z') && epochMs < Date.parse('2026-10-25T01:00Z') ? 60 : 0;
const moveInLondon = (start, localTime) =>
  moveSessionStart(parseStart(start), Date.parse(`${localTime}Z`), getLondonOffsetMin);

it('takes the daylight-saving offset of the new date for a session logged in the device zone', () => {
  expect(moveInLondon('2026-11-20T19:00Z', '2026-07-01T19:00')).toEqual(parseStart('2026-07-01T19:00+01:00'));
});

it('keeps the offset of a session logged in another zone', () => {
  expect(moveInLondon('2026-05-27T09:00+12:00', '2026-05-28T10:00')).toEqual(parseStart('2026-05-28T10:00+12:00'));
});

it.each(['2026-03-29T01:30', '2026-10-25T01:30'])(
  'keeps the typed time %s, which a clock change skips or repeats',
  (localTime) => {
    expect(getLocalStartTime(moveInLondon('2026-11-20T19:00Z', localTime))).toBe(Date.parse(`${localTime}Z`));
  },
);

it.each([
  [0, '2027-01-03'],
  [1, '2026-12-28'],
])('with first weekday %d, starts the week of Sunday 3 January on %s', (firstWeekday, expectedDate) => {
  expect(getWeekStart(Date.parse('2027-01-03T23:00Z'), firstWeekday)).toBe(Date.parse(expectedDate));
});
