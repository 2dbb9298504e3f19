import { formatDuration, formatElapsedTime, parseDuration } from './duration';

it.each([
  [0, '0 min'],
  [40, '40 s'],
  [300, '5 min'],
  [3599, '59 min'],
  [7200, '2 h'],
  [5100, '1 h 25 min'],
])('formats a duration of %d s as %j', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [180, '03:00'],
  [2400, '40:00'],
  [3600, '1:00:00'],
  [86_399, '23:59:59'],
])('formats an elapsed time of %d s as %j', (durationSec, expected) => {
  expect(formatElapsedTime(durationSec)).toBe(expected);
});

it.each([
  ['', '', 0],
  ['1', '25', 5100],
  ['', '90', 5400],
  ['1,5', '', 5400],
  ['১', '৩০', 5400],
  ['24', '0', 86_400],
])('parses %j hours and %j minutes as %d s', (hoursText, minutesText, expected) => {
  expect(parseDuration({ hoursText, minutesText })).toEqual({ value: expected });
});

it('rejects a duration above 24 hours', () => {
  expect(parseDuration({ hoursText: '24', minutesText: '1' })).toEqual({ error: 'A session can be up to 24 hours.' });
});

it.each(['-1', 'two', '1:30'])('rejects %j hours', (hoursText) => {
  expect(parseDuration({ hoursText, minutesText: '' }).error).toBe(
    'Enter hours and minutes as numbers, like 1 h 30 min.',
  );
});
