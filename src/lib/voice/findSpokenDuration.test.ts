import { findSpokenDurationSec } from './findSpokenDuration';

it.each([
  ['about an hour and a half today', 5400],
  ['Worked for two hours and ten minutes.', 7800],
  ['spent forty five minutes sanding', 2700],
  ['three quarters of an hour on the hem', 2700],
  ['Two point five hours. Fluted the ribs.', 9000],
  ['did two hours on the left sleeve', 7200],
  ['that took me 90 minutes', 5400],
  ['a couple of hours', 7200],
  ['an hour twenty', 4800],
  ['an hour and 15', 4500],
  ['half an hour', 1800],
  ['a half-hour of sanding', 1800],
  ['a two-hour session', 7200],
  ['a 45-minute session', 2700],
  ['1h 30min', 5400],
])('reads %j as %d seconds', (transcript, expected) => {
  expect(findSpokenDurationSec(transcript)).toBe(expected);
});

it.each([
  '',
  'glued the frame',
  'left it to dry for four hours',
  'it needs 24 hours to cure',
  'the glue takes 30 minutes',
  'gave it ten minutes between coats',
  'the print took six hours',
  'used five minute epoxy',
  'glued it with 5-minute epoxy',
  'skimmed it with 45 minute joint compound',
  'started a 6-hour print',
  'started two hours ago',
  'misread the pattern and lost two hours',
  "tomorrow I'll do another two hours",
  'zero minutes',
])('finds no working time in %j', (transcript) => {
  expect(findSpokenDurationSec(transcript)).toBeNull();
});

it('excludes a waiting time that follows the working time', () => {
  expect(findSpokenDurationSec('spent twenty minutes gluing then left it in the clamps for an hour')).toBe(1200);
});

it('adds up the times of separate tasks', () => {
  expect(findSpokenDurationSec('sanded for an hour and painted for half an hour')).toBe(5400);
});

it('prefers the time of the session to that of a task within it', () => {
  expect(findSpokenDurationSec('Two hours today. Spent twenty minutes on the hinge.')).toBe(7200);
});

it('limits the duration to 24 hours', () => {
  expect(findSpokenDurationSec('thirty hours in total')).toBe(86_400);
});
