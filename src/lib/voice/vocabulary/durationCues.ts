import { PhraseSet } from './PhraseSet';

/** Words directly before a duration that make it working time in any clause. */
export const WORKING_CUES = new PhraseSet(
  'spent, worked for?, working for, put in, took me|us, logged, managed, at it for',
);

/** Words that make the durations of their clause waiting time or machine time. */
export const WAITING_CUES = new PhraseSet(`
  dry $, dry for|in|time|<number>|<determiner>|about, dries, dried, drying, cure*, wait*, soak*, rest*, cool*, sit*,
  sat, stand, let, letting, leave*, to set|harden|print|fire|charge|heat, set+ up? for|in, bake*, oven, kiln, firing,
  fired, tumble*, tumbler, pickle*, simmer*, steep*, steamed, boiled for, temper*, held, hold, clamped it|them|up? for,
  in the? clamps|press|fridge|freezer|bath|etchant, flash* off, charge*, print+ took|ran|is|was|time|failed,
  printing for, hour|minute print|epoxy, printer, ran it? for, working|open time, pot life, burn* for, test burn, idle*,
  left <pronoun>|<determiner>|<preposition>,
`);

/** Words directly before a duration that make it a point in time, an interval or a loss. */
export const NON_WORK_PREFIXES = new PhraseSet(
  'after, within, every, per, until, lost, wasted, saved, cost me?, gave it|them, lasts, lasted, miles, for the first|last',
);

export const NON_WORK_SUFFIXES = new PhraseSet(
  'ago, later, earlier, late, apart, between, each, per, into, before, after, left, yesterday, last <time>',
);

export const TOTAL_CUES = new PhraseSet(
  'total, altogether, overall, in all, all told|in|up, all together, whole thing|session|job',
);

export const SESSION_CUES = new PhraseSet(`
  today, tonight, this morning|afternoon|evening, session, at the bench|wheel|lathe,
  in the shop|workshop|garage|shed|studio,
`);
