import { getClockTimeInput, parseClockTime } from './clockTime';
import { HOUR_MS } from './time';

it.each([
  ['19', '30', null, 19.5],
  ['7', '30', 'PM', 19.5],
  ['12', '00', 'AM', 0],
  ['12', '', 'PM', 12],
  ['12', ' ', 'PM', 12],
  ['19', '30', 'AM', 19.5],
  ['७', '३०', null, 7.5],
])('parses %s:%s %s as hour %d', (hourText, minuteText, period, expectedHours) => {
  expect(parseClockTime({ hourText, minuteText, period })).toEqual({ value: expectedHours * HOUR_MS });
});

it.each([
  ['24', '00'],
  ['7', '60'],
  ['', '30'],
])('rejects %s:%s', (hourText, minuteText) => {
  expect(parseClockTime({ hourText, minuteText, period: null }).error).toBe('Enter a time of day, like 7:30.');
});

it('shows five past midnight as 12:05 AM on a 12-hour clock', () => {
  expect(getClockTimeInput(Date.UTC(2027, 0, 1, 0, 5), false)).toEqual({
    hourText: '12',
    minuteText: '05',
    period: 'AM',
  });
});
