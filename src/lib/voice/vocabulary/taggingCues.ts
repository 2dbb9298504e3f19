import { PhraseSet } from './PhraseSet';

export const NUMBER_PHRASES = new PhraseSet(`
  and a half|quarter, and three quarters, hundred|thousand and <number>, point <number>,
`);

export const TIME_PHRASES = new PhraseSet(`
  this|tomorrow|yesterday|all morning|afternoon|evening|night|weekend|week|day,
  next|last time|session|week|weekend|month|night|visit, next up, after that|this,
  monday|tuesday|wednesday|thursday|friday|saturday|sunday morning|afternoon|evening|night, at some point, first thing,
`);

export const ADVERB_PHRASES = new PhraseSet(`
  a little? bit, a touch|tad|hair, so far, or so, as well, at all|last|least|first, kind|sort of, of course, this time,
  for now|once, by hand|eye|itself, in the end, way too, more or less, all the way, no longer, once more|again,
  back and forth, over and over, up and down, upside down, inside out,
`);

export const PREPOSITION_PHRASES = new PhraseSet('instead|because of, next to, apart from, rather than, according to');

/** Words that the base form of a verb follows. */
export const INFINITIVE_MARKERS = new PhraseSet(`
  to, will, would, shall, should, can, cannot, could, may, might, must, do, does, did, gonna, gotta, wanna, lets,
  better,
`);

/** Base forms that are rarely nouns. */
export const UNAMBIGUOUS_VERBS = new PhraseSet(`
  add, adjust, apply, ask, assemble, attach, avoid, be, begin, bring, buy, calibrate, carve, choose, connect, consider,
  continue, decide, dig, find, fix, get, give, go, hang, insert, install, investigate, keep, leave, make, order,
  prepare, remember, remove, sew, sharpen, shorten, straighten, take, tighten, try, unpick, wait, widen, write, borrow,
  collect, demould, demold, check, learn, reduce, tackle,
`);

/** Verbs whose past form is also their base form. */
export const INVARIANT_VERBS = new PhraseSet(`
  cut, recut, put, set, reset, cast, fit, refit, knit, reknit, let, split, spread, read, hit, dryfit, testfit, crosscut,
`);

/** Past forms that are also nouns. */
export const NOUN_LIKE_PAST_FORMS = new PhraseSet(
  'cut, set, cast, fit, knit, split, spread, saw, felt, ground, thought',
);

/** Verbs that describe a workpiece in the present tense, and so are not plural nouns after one: "the lid sticks". */
export const BEHAVIOR_VERBS = new PhraseSet(`
  look+, seem+, feel+, sound+, smell+, keep+, work+, fit+, sit+, stick+, rock+, wobble+, leak+, rub+, bind+, catch+,
  drag+, pull+, sag+, lean+, show+, run+, go+, come+, get+, stay+, stop+, hold+, move+, turn+, spin+, close+, match+,
  slip+, skip+, jam+, hum+, buzz+, rattle+, squeak+, creak+, flicker+, flex+, drift+, droop+, curl+, gape+, pucker+,
  stall+, derail+, overheat+, disappear+, read+, hang+, lift+, take+, make+, crash+, fail+, hit+, touch+, wander+, say+,
  mean+, remain+, die+, fall+, jump+, bleed+, fray+, arrive+, slope+, scrape+, hesitate+, spit+, stutter+, tilt+, bow+,
  bulge+, chatter+, pop+, trip+, peel+, cut+ out, drop+, toe+ in|out, point+ off|up|down, dip+, weep+, drip+ $, flare+,
  ride+ up, dig+ in, poke+, stand+, bunch+ up, twist+, wave+, shake+, vibrate+, click+, whine+, smoke+, reset+, freeze+,
  slide+, flop+, wiggle+, foul+, clash+, bottom+ out, creep+, blink+, glow+, light+ up, boot+ up, reboot+,
`);

/** Phrases after which any word is a verb. */
export const VERB_INTRODUCERS = new PhraseSet(`
  will, gonna, gotta, must, need|have|had|want|remember|forget|plan|try to, do|does|did|will|would|can|could not,
  i|we could|can|might|should, am|are going to,
`);

/** Phrases whose first word is a verb, although it could be a noun. */
export const COMMAND_PHRASES = new PhraseSet(`
  switch|change|move|swap to|over|on|onto, look at|into|for|up, work on|out, start on|with|again|over,
  sort|figure|find out, pick|stock|read up, think about, carry|crack on, have a|another look|go|think,
  start|finish <gerund>, finish off, call|email <noun>|the,
`);

/** Phrases after which an unknown word is an adjective. */
export const ADJECTIVE_INTRODUCERS = new PhraseSet(`
  too, very, quite, is|are|was|were|looks|feels <adverb> <adverb>?, looks, feels, gone,
`);

/** Noun phrases after which an unknown "s" form can be a verb. */
export const SINGULAR_SUBJECTS = new PhraseSet(`
  the|my|one|this|that <adjective>? <noun>? <noun>|one
`);

/** Verbs whose complement describes their subject: "looks so muddy", "came out warped". */
export const LINKING_VERBS = new PhraseSet(
  'look*, feel*, felt, seem*, sound*, get*, got, came|come*|turned out, end* up',
);
