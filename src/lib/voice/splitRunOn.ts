import { findPredicateSubject, findVerbSubject, skipBackward } from './findSubject';
import { isCraftVerb } from './lexicon';
import { hasDirectObject } from './resolveVerbTag';
import { hasTag, hasWord, isFiniteVerb, type Token } from './token';
import { CAUSATIVE_VERBS, CLAUSE_OPENERS, REPORTING_PHRASES } from './vocabulary/grammar';
import { FUTURE_TIMES, PLAN_CUES, PLAN_PREDICATES } from './vocabulary/planCues';
import { PROBLEM_NOUNS } from './vocabulary/problemCues';

/** Bounds the look-behind of every rule, which keeps splitting linear in the transcript length. */
const MAX_CONTEXT_LENGTH = 24;
const MAX_FRAGMENT_LENGTH = 5;

/** True for "glued" in "got the legs glued", and for "cut" in "the boards I cut yesterday". */
function isEmbeddedVerb(clause: readonly Token[], rest: readonly Token[]): boolean {
  if (!hasTag(rest[0], 'pastVerb') || hasDirectObject(rest, 0) || hasTag(rest[1], 'number', 'noun')) return false;
  if (hasTag(clause.at(-1), 'subjectPronoun')) {
    return hasTag(clause.at(-2), 'noun') && (rest[1] === undefined || hasTag(rest[1], 'time', 'auxiliary'));
  }
  const isResultative = isCraftVerb(rest[0]) && !hasWord(rest[0], 'used');
  return isResultative && CAUSATIVE_VERBS.hasToken(clause.findLast((token) => /Verb|participle/.test(token.tag)));
}

/** True if `rest` starts with a verbless remark about a defect: "a few runs on the door". */
function startsProblemFragment(clause: readonly Token[], rest: readonly Token[]): boolean {
  if (!hasTag(clause.at(-1), 'noun', 'pronoun', 'time')) return false;
  if (!hasTag(rest[0], 'determiner', 'adjective') && !hasWord(rest[0], 'bit', 'lots', 'loads', 'couple')) return false;
  const endIndex = rest.findIndex((token) => !hasTag(token, 'determiner', 'adjective', 'noun') && token.word !== 'of');
  return PROBLEM_NOUNS.matchesAnywhere(rest.slice(0, endIndex === -1 ? MAX_FRAGMENT_LENGTH : endIndex + 1));
}

/** Handles "tomorrow" and "next", which open a clause ("tomorrow I paint") or end one ("second coat tomorrow"). */
function findFutureTimeBoundary(clause: readonly Token[], rest: readonly Token[]): number {
  if (hasTag(clause.at(-1), 'auxiliary', 'time') || hasWord(clause.at(-1), 'for', 'until', 'till', 'by')) return 0;
  const next = rest[FUTURE_TIMES.getMatchLength(rest, 0)];
  if (PLAN_CUES.matchesAnywhere(clause) || hasTag(clause[0], 'baseVerb')) return 0;
  if (hasTag(next, 'subjectPronoun', 'baseVerb', 'auxiliary', 'gerund')) return clause.length;
  if (!clause.some(isFiniteVerb)) return 0;
  return next === undefined ? findPredicateSubject(clause) : clause.length;
}

/** Returns the index in `clause` at which the clause of `rest[0]` starts: 0 if `clause` continues. */
function findBoundary(clause: readonly Token[], rest: readonly Token[]): number {
  const [token] = rest;
  if (CLAUSE_OPENERS.matchesAt(rest, 0)) {
    const startIndex = skipBackward(clause, clause.length, 'determiner');
    const isGoverned =
      hasTag(clause[startIndex - 1], 'auxiliary', 'pastVerb') || hasWord(clause[startIndex - 1], 'with');
    return isGoverned ? 0 : startIndex;
  }
  if (hasTag(token, 'time') && FUTURE_TIMES.matchesAt(rest, 0)) return findFutureTimeBoundary(clause, rest);
  if (PLAN_PREDICATES.matchesAt(rest, 0)) {
    const isNewPredicate = clause.some(isFiniteVerb) && hasTag(clause.at(-1), 'noun', 'gerund', 'determiner');
    return isNewPredicate && !PLAN_CUES.matchesAnywhere(clause) ? findPredicateSubject(clause) : 0;
  }
  if (startsProblemFragment(clause, rest)) return clause.length;
  if (!(isFiniteVerb(token) || hasTag(token, 'baseVerb')) || isEmbeddedVerb(clause, rest)) return 0;
  return findVerbSubject(clause, rest);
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
