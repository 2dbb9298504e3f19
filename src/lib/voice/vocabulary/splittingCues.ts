import { PhraseSet } from './PhraseSet';
import type { Link } from '../splitting/clause';

/** The first entry that matches a clause's opening words gives its link. */
export const LINK_WORDS: [Link, PhraseSet][] = [
  ['contrast', new PhraseSet('but, although, though, however, except')],
  ['cause', new PhraseSet('because, cause, cos')],
  ['sequence', new PhraseSet('then')],
  ['result', new PhraseSet('so')],
  ['addition', new PhraseSet('and, or, plus')],
];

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

/** Amounts that start a phrase of their own: "tiled the shower | two bags of thinset". */
export const MEASURE_OPENERS = new PhraseSet(`
  <number> <number>? <number>? <number>? <adjective>? <noun> of, bit|lots|loads|couple of,
`);

/** Noun phrases that modify the verb before them: "sewed it the wrong way". */
export const ADVERBIAL_NOUN_PHRASES = new PhraseSet(`
  the wrong|other|right|same|whole way, a|an <noun>|<number> <noun>? too|short|off|out, every|each time,
  both sides|ends|ways, all over|round|around|together|along, each $, all day|night, every <noun>,
  the first|second|third|last|whole|entire time|day|evening,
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
