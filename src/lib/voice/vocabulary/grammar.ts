import type { Link } from '../clause';
import { PhraseSet } from '../PhraseSet';

/** Removed wherever they occur. */
export const FILLERS = new PhraseSet(`
  um, umm, uh, uhh, uhm, er, erm, hmm, hm, ah, ugh, yeah, yep, anyway, anyways, basically, you know, i mean, lets see $,
  what else $,
`);

/** Removed from the start of an item. */
export const OPENING_FILLERS = new PhraseSet('okay, ok, alright, right, well, oh, so, like');

/** The first entry that matches a clause's opening words gives its link. */
export const LINK_WORDS: [Link, PhraseSet][] = [
  ['contrast', new PhraseSet('but, although, though, however, except')],
  ['cause', new PhraseSet('because, cause, cos')],
  ['sequence', new PhraseSet('then')],
  ['result', new PhraseSet('so')],
  ['addition', new PhraseSet('and, or, plus')],
];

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

/** Adverbs that belong to the verb or subject after them. */
export const LEADING_ADVERBS = new PhraseSet(`
  still, just, also, already, almost, nearly, only, really, finally, now, maybe, perhaps, probably, definitely,
  hopefully, accidentally, somehow, never, not, actually, eventually, meanwhile, afterwards, mostly, completely,
  totally, stupidly, apparently, honestly, oh,
`);

/** Phrases that start a clause in speech without punctuation. */
export const CLAUSE_OPENERS = new PhraseSet(`
  unfortunately, annoyingly, sadly, luckily, thankfully, note to self, do not forget, turns out, bad|good news,
  next step+|job+|thing|task, only|one|main|big|biggest problem|issue|snag|trouble|thing|downside,
  problem|trouble|issue|snag is|was, new plan is, plan is, no <adjective>? <noun>, nothing <gerund>,
  not happy|sure|great|good|bad|enough|quite, really|very|pretty|quite happy|pleased, happy|pleased with, ready for|to,
  time to, shopping list, to do list, all that is left, gonna, going to <baseVerb>, hoping, planning to|on,
  thinking of|about, apart from, except for, let it|them|that,
`);

/** Words that the base form of a verb follows. */
export const INFINITIVE_MARKERS = new PhraseSet(`
  to, will, would, shall, should, can, cannot, could, may, might, must, do, does, did, gonna, gotta, wanna, lets,
  better,
`);

/** Phrases whose object is a whole clause. */
export const REPORTING_PHRASES = new PhraseSet(`
  think|thought|guess|reckon|hope*|suspect|realise*|realize*|notice*|discover*|found|saw|forgot|know|knew that?,
  decided|said|says|means|meant|sure|remember|wish that?, turns|turned|found out that?, looks|look|seems|feels like,
  problem|trouble|issue|thing|snag|news|plan is|was that?, what, how, why, than, <noun> that, that|what is left,
  thing left, all, check that, forget that?, see if,
`);

/** Predicates that have the speaker as their omitted subject, even directly after a noun. */
export const SPEAKER_PREDICATES = new PhraseSet(`
  need|want|have|had|got|forgot|managed|decided|tried|hope|plan to, gotta, used, spent, realised, realized, noticed,
  discovered, found, think, went with, ended up, must|should|might remember|order|buy|get|try|check,
  need <determiner>|<number>, ran out of, went through <number>, went|got through about|nearly|almost|half|a,
`);

/** Verbs that take an object and a participle: "got the legs glued". */
export const CAUSATIVE_VERBS = new PhraseSet('get*, got, have, has, had, need*, want*, keep*, kept, leave*, left');

/** Base forms that are rarely nouns. */
export const UNAMBIGUOUS_VERBS = new PhraseSet(`
  add, adjust, apply, ask, assemble, attach, avoid, be, begin, bring, buy, calibrate, carve, choose, connect, consider,
  continue, decide, dig, find, fix, get, give, go, hang, insert, install, investigate, keep, leave, make, order,
  prepare, remember, remove, sew, sharpen, shorten, straighten, take, tighten, try, unpick, wait, widen, write, borrow,
  collect, demould, demold, check, learn, reduce, tackle,
`);

/** Verbs whose past form is also their base form. */
export const INVARIANT_VERBS = new PhraseSet(
  `
  cut, recut, put, set, reset, cast, fit, refit, knit, reknit, let, split, spread, read, hit, dryfit, testfit, crosscut,
`,
);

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
  i|we could|can|might|should,
`);

/** Noun phrases that modify the verb before them: "sewed it the wrong way". */
export const ADVERBIAL_NOUN_PHRASES = new PhraseSet(`
  the wrong|other|right|same|whole way, a|an <noun>|<number> <noun>? too|short|off|out, every|each time,
  both sides|ends|ways, all over|round|around|together|along, each $, all day|night, every <noun>,
  the first|second|third|last|whole|entire time|day|evening,
`);

/** Amounts that start a phrase of their own: "tiled the shower | two bags of thinset". */
export const MEASURE_OPENERS = new PhraseSet(`
  <number> <number>? <number>? <number>? <adjective>? <noun> of, bit|lots|loads|couple of,
`);

/** Words that only qualify the amount after them. */
export const APPROXIMATIONS = new PhraseSet(`
  about, around, roughly, approximately, nearly, almost, maybe, probably, just, only, like,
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

/** Openings that leave the subject and the tense to the rest of their clause. */
export const HEDGES = new PhraseSet(`
  i think|guess|reckon|suppose|suspect, turns out, it turns|turned out,
`);

/** Noun phrases after which an unknown "s" form can be a verb. */
export const SINGULAR_SUBJECTS = new PhraseSet(`
  the|my|one|this|that <adjective>? <noun>? <noun>|one
`);

/** Phrases in which the words of a filler have their literal meaning. */
export const FALSE_FILLERS = new PhraseSet(`
  do|did|if|as|let|when|once you know, what i mean, i mean to, you know that|how|if|when,
`);
