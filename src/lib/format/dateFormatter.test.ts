import { createDateFormatter } from './dateFormatter';
import { parseStart, TEST_NOW } from '../../../tests/support/builders';
import { getLocalStartTime } from '../../domain/time';

const britishFormatter = createDateFormatter({ languageTag: 'en-GB', uses24HourClock: true }, () => TEST_NOW);
const americanFormatter = createDateFormatter({ languageTag: 'en-US', uses24HourClock: false }, () => TEST_NOW);
const parseLocalTime = (start) => getLocalStartTime(parseStart(start));

it('shows a session logged in Auckland with its Auckland date and time', () => {
  const localTime = parseLocalTime('2026-05-27T09:00+12:00');

  expect([britishFormatter.formatDate(localTime), britishFormatter.formatTime(localTime)]).toEqual([
    '27 May 2026',
    '09:00',
  ]);
});

it.each([
  ['2027-01-08T00:01Z', 'Today'],
  ['2027-01-07T23:59Z', 'Yesterday'],
  ['2027-01-04T19:00Z', '4 days ago'],
  ['2027-01-01T19:00Z', '1 Jan'],
  ['2026-10-10T19:00Z', '10 Oct'],
  ['2026-10-09T19:00Z', '9 Oct 2026'],
  ['2028-01-07T19:00Z', '7 Jan 2028'],
])('formats %s relative to 8 January 2027 as %j', (start, expected) => {
  expect(britishFormatter.formatRelativeDate(parseLocalTime(start))).toBe(expected);
});

it('orders day and month by locale', () => {
  expect(americanFormatter.formatDate(parseLocalTime('2027-01-04T19:10Z'))).toBe('Jan 4');
});

it('uses Gregorian months in a locale whose calendar has other months', () => {
  const persianFormatter = createDateFormatter({ languageTag: 'fa-IR', uses24HourClock: true }, () => TEST_NOW);

  expect(persianFormatter.formatDate(parseLocalTime('2027-01-04T19:10Z'))).toBe('4 Jan');
});

it('follows a 12-hour clock setting', () => {
  expect(americanFormatter.formatTime(parseLocalTime('2027-01-04T19:10Z'))).toMatch(/^7:10\sPM$/);
});
