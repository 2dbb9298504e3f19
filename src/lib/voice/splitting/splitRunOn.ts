import { findPredicateSubject } from './findSubjectPhrase';
import { findVerbSubject, skipLeadingAdverbs } from './findVerbSubject';
import { hasPlanCue, hasPlanPredicateAt } from '../classifying/detectPlan';
import { hasDirectObject } from '../tokens/directObjects';
import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, isFiniteVerb, skipBackward, type Token } from '../tokens/token';
import { FUTURE_TIMES } from '../vocabulary/planCues';
import { PROBLEM_NOUNS } from '../vocabulary/problemCues';
import {
  ADVERBIAL_NOUN_PHRASES,
  CAUSATIVE_VERBS,
  CLAUSE_OPENERS,
  MEASURE_OPENERS,
  REPORTING_PHRASES,
  SPEAKER_PREDICATES,
} from '../vocabulary/splittingCues';
import { LINKING_VERBS } from '../vocabulary/taggingCues';

/** Bounds the look-behind of every rule, which keeps splitting linear in the transcript length. */
const MAX_CONTEXT_LENGTH = 24;
const MAX_FRAGMENT_LENGTH = 4;

/** True for the last verb of "got the legs glued", "came out warped" and "the boards I cut yesterday". */
function isEmbeddedVerb(clause: readonly Token[], lookahead: readonly Token[]): boolean {
  if (!hasTag(lookahead[0], 'pastVerb') || hasDirectObject(lookahead, 0)) return false;
  if (hasTag(lookahead[1], 'number', 'noun') && !hasWord(lookahead[0], 'done')) return false;
  if (LINKING_VERBS.matchesEnd(clause.slice(-2)) && !SPEAKER_PREDICATES.matchesAt(lookahead, 0)) return true;
  if (hasTag(clause.at(-1), 'subjectPronoun')) {
    return hasTag(clause.at(-2), 'noun') && (lookahead[1] === undefined || hasTag(lookahead[1], 'time', 'auxiliary'));
  }
  if (clause.some((token) => token.word === 'there') && !isCraftVerb(lookahead[0])) return true;
  const lastVerb = clause.findLast((token) => hasTag(token, 'baseVerb', 'pastVerb', 'presentVerb', 'participle'));
  const isResultative = isCraftVerb(lookahead[0]) && !hasWord(lookahead[0], 'used');
  return isResultative && CAUSATIVE_VERBS.hasToken(lastVerb);
}

/** True if `lookahead` starts a noun phrase that nothing in `clause` governs: "sprayed the door | a few runs". */
function startsFreePhrase(clause: readonly Token[], lookahead: readonly Token[]): boolean {
  const previousIndex = skipBackward(clause, clause.length, 'adverb') - 1;
  const previous = clause[previousIndex];
  if (ADVERBIAL_NOUN_PHRASES.matchesAt(lookahead, 0) || previousIndex < 1) return false;
  // "Gave it a coat" has two objects.
  if (hasWord(clause[previousIndex - 1], 'gave', 'give', 'given', 'took', 'cost')) return false;

  const isAfterAdverb = previousIndex < clause.length - 1;
  const isAfterPhrase = hasTag(previous, 'noun', 'pronoun', 'time') || (hasTag(previous, 'adjective') && isAfterAdverb);
  if (hasTag(lookahead[0], 'determiner') || MEASURE_OPENERS.matchesAt(lookahead, 0)) {
    return isAfterPhrase || (hasTag(previous, 'adjective') && !hasTag(clause[previousIndex - 1], 'determiner'));
  }
  if (hasTag(lookahead[0], 'adjective')) {
    return isAfterPhrase && PROBLEM_NOUNS.matchesAnywhere(lookahead.slice(1, MAX_FRAGMENT_LENGTH));
  }
  if (!hasTag(lookahead[0], 'noun') || hasTag(clause.at(-1), 'noun')) return false;
  return isAfterPhrase || (hasTag(previous, 'adjective') && hasWord(clause[previousIndex - 1], 'bit', 'too', 'still'));
}

/** Handles a phrase such as "no problems", which opens a clause unless a verb governs it: "had no problems". */
function findOpenerBoundary(clause: readonly Token[]): number {
  const modifierIndex = skipBackward(clause, clause.length, 'determiner', 'adjective');
  const startIndex = hasTag(clause[modifierIndex], 'determiner') ? modifierIndex : clause.length;
  const governor = clause[skipBackward(clause, startIndex, 'adverb') - 1];
  if (hasTag(governor, 'auxiliary') || hasWord(governor, 'with', 'be', 'get', 'got', 'have', 'of')) return 0;
  return hasTag(clause[startIndex - 1], 'pastVerb', 'presentVerb') ? 0 : skipLeadingAdverbs(clause, startIndex);
}

/** Handles "tomorrow" and "next", which open a clause ("tomorrow I paint") or end one ("second coat tomorrow"). */
function findFutureTimeBoundary(clause: readonly Token[], lookahead: readonly Token[]): number {
  if (hasTag(clause.at(-1), 'auxiliary', 'time') || hasWord(clause.at(-1), 'for', 'until', 'till', 'by')) return 0;
  const next = lookahead[FUTURE_TIMES.getMatchLength(lookahead, 0)];
  if (hasPlanCue(clause) || hasTag(clause[0], 'baseVerb')) return 0;
  if (hasTag(next, 'subjectPronoun', 'pronoun', 'baseVerb', 'auxiliary', 'gerund')) return clause.length;
  if (!clause.some(isFiniteVerb) || (next === undefined && !hasTag(clause.at(-1), 'noun', 'gerund'))) return 0;
  return next === undefined ? findPredicateSubject(clause) : clause.length;
}

/** Returns the index in `clause` at which the clause of `lookahead[0]` starts: 0 if `clause` continues. */
function findBoundary(clause: readonly Token[], lookahead: readonly Token[]): number {
  const [token] = lookahead;
  if (CLAUSE_OPENERS.matchesAt(lookahead, 0)) return findOpenerBoundary(clause);
  if (hasTag(token, 'time') && FUTURE_TIMES.matchesAt(lookahead, 0)) return findFutureTimeBoundary(clause, lookahead);
  if (hasPlanPredicateAt(lookahead, 0)) {
    const isNewPredicate = clause.some(isFiniteVerb) && hasTag(clause.at(-1), 'noun', 'gerund', 'determiner');
    return isNewPredicate && !hasPlanCue(clause) ? findPredicateSubject(clause) : 0;
  }
  if (startsFreePhrase(clause, lookahead)) return clause.length;
  if (!(isFiniteVerb(token) || hasTag(token, 'baseVerb')) || isEmbeddedVerb(clause, lookahead)) return 0;
  return findVerbSubject(clause, lookahead);
}

/** False if `tokens` only lead into what follows: "and then today", "I noticed that". */
function isCompleteClause(tokens: readonly Token[]): boolean {
  const hasContent = tokens.some((token) => !hasTag(token, 'conjunction', 'subordinator', 'adverb', 'time'));
  return hasContent && !REPORTING_PHRASES.matchesEnd(tokens.slice(-3));
}

/** Splits speech without punctuation or conjunctions wherever a new subject or verb starts another clause. */
export function splitRunOn(tokens: readonly Token[]): Token[][] {
  const segments: Token[][] = [];
  let startIndex = 0;
  for (let index = 1; index < tokens.length; index++) {
    const contextIndex = Math.max(startIndex, index - MAX_CONTEXT_LENGTH);
    const clause = tokens.slice(contextIndex, index);
    const offset = findBoundary(clause, tokens.slice(index, index + MAX_CONTEXT_LENGTH));
    if (isCompleteClause(clause.slice(0, offset)) && !tokens[contextIndex + offset]?.isAttached) {
      segments.push(tokens.slice(startIndex, contextIndex + offset));
      startIndex = contextIndex + offset;
    }
  }
  return [...segments, tokens.slice(startIndex)];
}
