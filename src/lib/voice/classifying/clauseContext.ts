import { isPastTense } from './detectPlan';
import { getOutcome } from './detectProblem';
import type { ClassifiedClause, Clause } from '../splitting/clause';
import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, isPlural, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS, WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { NEUTRAL_VERBS, PROGRESS_PHRASES, PURPOSE_CLAUSES, RESTART_CUES, REWORK_CUES } from '../vocabulary/outcomeCues';
import { HEADINGS, TASK_FRAGMENTS, TASK_PREDICATES } from '../vocabulary/planCues';
import { COMPLAINT_HINTS } from '../vocabulary/problemCues';
import { MEASURE_OPENERS } from '../vocabulary/splittingCues';
import { INVARIANT_VERBS } from '../vocabulary/taggingCues';

const MAX_SHORT_PHRASE_LENGTH = 3;

function isShortNounPhrase({ body }: Clause): boolean {
  const nounTokens = body.filter((token) => hasTag(token, 'determiner', 'number', 'adjective', 'noun', 'gerund'));
  return nounTokens.length === body.length && body.length <= MAX_SHORT_PHRASE_LENGTH;
}

/** True if `clause` only announces what follows: "Next time", "One problem". */
export function isHeading({ body }: Clause): boolean {
  return HEADINGS.getMatchLength(body, 0) === body.length;
}

/** True if `clause` is a further part of the plan in `previous`. */
export function continuesPlan(clause: Clause, previous: ClassifiedClause): boolean {
  if (previous.category !== 'nextSteps') return false;
  const { form, link, isSentenceStart } = clause;
  // "Need to get it sanded | and painted".
  if (isPastTense(clause)) return !isSentenceStart && link === 'addition' && clause.body.length <= 2;
  if (link === 'sequence' || isHeading(previous)) return true;
  if (form === 'action') return hasTag(clause.mainVerb, 'pastVerb') && clause.subject === 'omitted';
  if (form === 'fragment') return link === 'addition';
  return !isSentenceStart && (link === 'subordinate' || link === 'result');
}

/** True if `clause` shares the verb of `previous` or states its purpose, so that its own cues do not count. */
export function dependsOnPrevious(clause: Clause, previous: Clause): boolean {
  if (clause.isSentenceStart) return false;
  if (PURPOSE_CLAUSES.matchesAt(clause.tokens, 0)) return true;
  if (clause.link !== 'addition') return false;
  // "Had to unpick it | and start again".
  if (clause.form === 'command') {
    return previous.form === 'action' && previous.body.some(({ tag }) => tag === 'baseVerb');
  }
  return isShortNounPhrase(clause) && previous.body.at(-1)?.punctuation === 'none';
}

/** True if `next` shows a verb without a tense of its own to be past: "Let it dry | and then sanded it". */
export function isPastByContext(clause: Clause, next: Clause | undefined): boolean {
  const isJoined = next?.isSentenceStart === false && (next.link === 'addition' || next.link === 'sequence');
  return isJoined && INVARIANT_VERBS.hasToken(clause.body[0]) && next.subject === 'omitted' && isPastTense(next);
}

/** True if `clause` has no tense of its own and `next` puts it in the future: "Flat coat | once it's dry". */
export function precedesPlanDetail(clause: Clause, next: Clause | undefined): boolean {
  if (next === undefined || next.isSentenceStart) return false;
  if (clause.form === 'statement' || isPastTense(clause) || isPastTense(next)) return false;
  // "Cut it down | and sand it".
  if (next.form === 'command' && (next.link === 'addition' || next.link === 'sequence')) {
    return clause.form === 'action' && clause.subject === 'omitted';
  }
  return clause.isSentenceStart && hasWord(next.body[0], 'once', 'when', 'if');
}

/** True if `clause`, after a problem and the last past-tense clause, names a task: "light sand and another coat". */
export function namesOpenTask({ body, form, link, mainVerb, subject }: Clause, next: Clause | undefined): boolean {
  if (form === 'action') {
    return subject === 'omitted' && link === 'none' && hasTag(mainVerb, 'pastVerb') && next?.isSentenceStart !== true;
  }
  if (form === 'fragment') {
    return (
      link === 'sequence' || link === 'result' || TASK_FRAGMENTS.matchesAt(body, 0) || body.slice(0, 2).some(isTaskNoun)
    );
  }
  if (form !== 'statement') return false;
  const isSpeakerTask =
    subject === 'speaker' && hasTag(mainVerb, 'gerund', 'presentVerb', 'baseVerb') && isCraftVerb(mainVerb);
  return isSpeakerTask || (link !== 'contrast' && TASK_PREDICATES.matchesAnywhere(body));
}

function isTaskNoun(token: Token, index: number, tokens: readonly Token[]): boolean {
  const isThing =
    [MATERIALS, WORKPIECE_PARTS, TOOLS].some((nouns) => nouns.hasToken(token)) && !hasWord(token, 'sand', 'coat');
  return isCraftVerb(token) && !isThing && !isPlural(token) && !hasTag(tokens[index - 1], 'determiner', 'preposition');
}

/** True if the grammar of a clause without cue words, or that of its neighbors, suggests a problem. */
export function impliesProblem(
  clause: Clause,
  previous: ClassifiedClause | undefined,
  next: Clause | undefined,
): boolean {
  const { body, mainVerb, link } = clause;
  const isRedone = next?.isSentenceStart === false && RESTART_CUES.matchesAnywhere(next.body);
  if (clause.form === 'action') return isRedone && !isCraftVerb(mainVerb);
  if (clause.form !== 'statement' || clause.subject !== 'other' || link === 'subordinate') return false;
  const isPassive = hasTag(mainVerb, 'participle') && body.some((token) => hasWord(token, 'are', 'were'));
  // "Legs glued" is a passive without its auxiliary; "it beaded up" is not.
  const isDone = hasTag(mainVerb, 'participle') || (hasTag(mainVerb, 'pastVerb') && !hasWord(body[0], 'it'));
  if (isPassive || (isDone && isCraftVerb(mainVerb))) return false;

  if (previous === undefined && !hasTag(mainVerb, 'pastVerb', 'presentVerb')) return false;
  if (COMPLAINT_HINTS.matchesAnywhere(body) && !hasWord(body[0], 'that')) return true;
  if (link === 'contrast') return previous?.category !== 'issues';
  if (link === 'cause' || isRedone) return true;
  if (PROGRESS_PHRASES.matchesAnywhere(body)) return false;
  // A workpiece that acts by itself is nearly always misbehaving: "the bit wandered".
  if (!hasTag(mainVerb, 'auxiliary') && !NEUTRAL_VERBS.hasToken(mainVerb)) return true;
  if (previous?.category === 'issues') return !clause.isSentenceStart;
  // An observation between the work and a reaction to it is the reason for that reaction.
  return (
    previous?.category === 'work' &&
    next !== undefined &&
    (next.link === 'result' || REWORK_CUES.matchesAnywhere(next.body))
  );
}

/** True if `clause` opens the sentence of `next`: "Once it's dry, | I'll sand it", "Washes | and decals to come". */
export function introducesNext(clause: ClassifiedClause, next: ClassifiedClause, isFirstClause: boolean): boolean {
  const { body, category, isSentenceStart } = clause;
  if (next.isSentenceStart || category === 'nextSteps') return false;
  if (clause.link === 'subordinate') {
    const isCondition = !isPastTense(clause) && hasWord(body[0], 'once', 'when', 'if', 'after', 'before');
    return (
      isCondition && next.category === 'nextSteps' && next.link === 'none' && (isSentenceStart || category === 'work')
    );
  }
  if (clause.form !== 'fragment' || getOutcome(clause) !== 'unknown') return false;
  if (isShortNounPhrase(clause) && clause.link === 'none' && !MEASURE_OPENERS.matchesAt(body, 0)) {
    const isJoinedSubject = next.link === 'addition' && (next.form === 'fragment' || next.subject === 'other');
    const startsPlanList = isSentenceStart && !isFirstClause && next.category === 'nextSteps';
    return (isJoinedSubject && body.at(-1)?.punctuation === 'none') || startsPlanList;
  }
  return isSentenceStart && (body.every((token) => hasTag(token, 'adverb', 'time')) || hasTag(body[0], 'preposition'));
}
