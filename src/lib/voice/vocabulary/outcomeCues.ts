import { PhraseSet } from './PhraseSet';

export const NEGATIONS = new PhraseSet(`
  not, never, no, nothing, none, without, zero, hardly, neither, nor,
`);

/** Phrases that contain a negation or a problem word but report no problem. */
export const FALSE_PROBLEM_CUES = new PhraseSet(`
  not too|so|half|that|look? bad|shabby, not get|do|have? much|long, not a lot, not a big deal,
  not <adverb>? need|matter|mind|care|bother*|worried|notice|tell, not have to, not take long,
  not even? see|feel it|the, not be happier, not wait|believe|complain, not perfect but, never done|tried|used|made,
  dry|test run, broke|broken down|in, broke the edges|corners, knocked back|down|together|up|out,
  knocked it|them back|down, dropped it|them? in|off, snapped a? chalk, snapped together|into|in, lost wax|track,
  keep+|kept going|working, problem solved, stopped <gerund>, stopped for|there|at, rough cut|turned|shape*|sand*|out,
  loose tenon+, dead flat|straight|square|on|level|true|center|centre,
  came off <adverb>? clean|cleanly|easily|nicely|fine, off the needles|loom, wrong side+ together|facing,
  hum|buzz|noise|wobble|gap+|leak|rattle|seam+|scratch+|play|stringing|mark+|line+ is|are|has|have
    now|all|finally|completely|totally|mostly|nearly|almost? gone,
  dropped the sump|engine|gearbox|tank|oil|feed|temperature|speed|hem|neckline, leak|smoke|drop|burn|stress test*,
  right way $, gap filling|filler, slip stitch*|cast*|trail*, scratch built|build*, drip edge|tray|line,
  crackle glaze|medium|paint|paste, chipping fluid|medium, battle damage, only needed|took,
  <noun>|<gerund> is|are|has|have much|now|all|finally? better|improved|fixed|solved,
`);

export const SUCCESS_CUES = new PhraseSet(`
  good, great, fine, nice, nicely, lovely, beautiful, beautifully, gorgeous, perfect, perfectly, brilliant, amazing,
  excellent, fantastic, okay, ok, alright, well, better, best, happy, pleased, love*, clean, cleanly, smooth, smoothly,
  crisp, neat, solid, snug, flush, square, straight, level, true, even, evenly, flat, easy, easily, spot on, bang on,
  a treat|dream|charm, first time|try|go, done, finished, complete, sorted, fixed, worth it, works, worked, fits, holds,
  held, helped, survived, there $, luckily, thankfully, will do, properly, quiet, power*|boot*|light*|lit|fires up|on,
`);

/** Verbs that report no problem when a workpiece is their subject. */
export const NEUTRAL_VERBS = new PhraseSet(`
  go*, went, gone, come*, came, take*, took, taken, look*, seem*, feel*, felt, sound*, smell*, arrive*, get*, got, have,
  had, be, did, dry*, cure*, cool*, sit*, sat, stand*, stay*, run*, work*, hold*, help*, match*, say*, said, call*,
  mean*, give*, gave, start*, boot*, light*, pass*, read*, reach*, hit, slide*, slid, move*, open*, grow*, see, rest*,
  wait*, show*, happen*, need*, want*, germinate*, sprout*, settle*, behave*, follow*, left, brought, ate, use*, weigh*,
  measure*, cost*, soak*, set*, hang*, fit*, make*,
`);

/** Openings of a clause that states an aim or a condition, not an event: "so it won't slip". */
export const PURPOSE_CLAUSES = new PhraseSet(`
  so that <pronoun>|<subjectPronoun>|<determiner>, so it|they|nothing does|do|will|would|can,
  so the <noun> does|do|will|would|can not, so i|we can|could|do|would, if, unless, whether,
`);

/** Phrases which imply that the clause before them stated a problem. */
export const REWORK_CUES = new PhraseSet(`
  had to, redid, redo, again, over $, replace*, swap*, unpick*, frog*, rip*, scrapped, binned, recut, remade, remake,
  shim*, strip*, reglue*, reprint*, resolder*, reflow*, fix*, patch*, changed, switched, filled, try, next time,
  instead, different, smaller, bigger, check, adjust*,
`);

/** Phrases which say that the work just described was done over. */
export const RESTART_CUES = new PhraseSet(`
  had to, start* over|again, redid, took|pulled|ripped it|them out|apart|back,
`);

/** Phrases that report where the work stands or what it took. */
export const PROGRESS_PHRASES = new PhraseSet(`
  is|are|was|were <adverb>? back? in|on|up|under|together|apart|out|drying|curing|soaking|cooling|dry|home|here,
  that is, came|come|comes to|back, came out of,
  took|ate|used|weighs|weighed|measures about|nearly|almost|around? <number>|a|an|most|all, arrived, turned up,
  went|go|goes back? in|on|into|together,
`);
