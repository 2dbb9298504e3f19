import { isPastTense } from './detectPlan';
import { getOutcome } from './detectProblem';
import type { ClassifiedClause, Clause } from '../splitting/clause';
import { hasTag, hasWord } from '../tokens/token';
import { PURPOSE_CLAUSES } from '../vocabulary/outcomeCues';
import { HEADINGS } from '../vocabulary/planCues';
import { MEASURE_OPENERS } from '../vocabulary/splittingCues';
import { INVARIANT_VERBS } from '../vocabulary/taggingCues';

const MAX_SHORT_PHRASE_LENGTH = 3;

function isShortNounPhrase({ body }: Clause): boolean {
  return (
    body.length <= MAX_SHORT_PHRASE_LENGTH &&
    body.every((token) => hasTag(token, 'determiner', 'number', 'adjective', 'noun', 'gerund'))
  );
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
