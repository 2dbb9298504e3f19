import type { Clause } from '../splitting/clause';
import { hasTag, hasWord, type Token } from '../tokens/token';
import { CALENDAR_TIMES, FALSE_PLAN_CUES, FUTURE_TIMES, PLAN_CUES, PLAN_PREDICATES } from '../vocabulary/planCues';
import { INVARIANT_VERBS } from '../vocabulary/taggingCues';

/** True if `clause` has a verb that can only be in the past tense. "Cut" and "put" can also be commands. */
export function isPastTense({ body }: Clause): boolean {
  return body.some(
    (token) => (hasTag(token, 'pastVerb') && !INVARIANT_VERBS.hasToken(token)) || hasWord(token, 'was', 'were', 'did'),
  );
}

export function hasPlanCue(tokens: readonly Token[]): boolean {
  let index = 0;
  while (index < tokens.length) {
    const falseCueLength = FALSE_PLAN_CUES.getMatchLength(tokens, index);
    if (PLAN_CUES.getMatchLength(tokens, index) > falseCueLength) return true;
    index += Math.max(1, falseCueLength);
  }
  return false;
}

/** True for "left" in "only the hem left", but not in "on the left". */
export function hasPlanPredicateAt(tokens: readonly Token[], index: number): boolean {
  return !hasTag(tokens[index], 'noun', 'adjective') && PLAN_PREDICATES.matchesAt(tokens, index);
}

/** True if the words of `clause` state an intention, a need or a future time. */
export function statesPlan(clause: Clause, isFirstClause: boolean): boolean {
  if (hasPlanCue(clause.tokens)) return true;
  if (clause.subject !== 'other' && hasWord(clause.body.at(-1), 'yet') && clause.form !== 'fragment') return true;
  if (clause.form !== 'action' && clause.body.some((_, index) => hasPlanPredicateAt(clause.body, index))) return true;
  if (isPastTense(clause)) return false;

  const { body, form, mainVerb } = clause;
  const hasFutureTime = body.some(
    (token, index) =>
      hasTag(token, 'time') && FUTURE_TIMES.matchesAt(body, index) && !hasWord(body[index - 1], 'until', 'till'),
  );
  // "Saturday" alone can be the day that is being reported, so it needs an open verb or an earlier clause.
  const hasOpenVerb = form === 'fragment' ? !isFirstClause : !hasTag(mainVerb, 'participle', 'auxiliary');
  return hasFutureTime || (hasOpenVerb && CALENDAR_TIMES.matchesAnywhere(body));
}
