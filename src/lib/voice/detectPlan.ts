import type { Clause } from './clause';
import { hasTag, hasWord } from './token';
import { INVARIANT_VERBS } from './vocabulary/grammar';
import { CALENDAR_TIMES, FALSE_PLAN_CUES, FUTURE_TIMES, PLAN_CUES, PLAN_PREDICATES } from './vocabulary/planCues';

/** True if `clause` has a verb that can only be in the past tense. "Cut" and "put" can also be commands. */
export function isPastTense({ body }: Clause): boolean {
  return body.some(
    (token) => (hasTag(token, 'pastVerb') && !INVARIANT_VERBS.hasToken(token)) || hasWord(token, 'was', 'were', 'did'),
  );
}

function hasPlanCue({ tokens }: Clause): boolean {
  let index = 0;
  while (index < tokens.length) {
    const falseCueLength = FALSE_PLAN_CUES.getMatchLength(tokens, index);
    if (PLAN_CUES.getMatchLength(tokens, index) > falseCueLength) return true;
    index += Math.max(1, falseCueLength);
  }
  return false;
}

/** True if the words of `clause` state an intention, a need or a future time. */
export function statesPlan(clause: Clause): boolean {
  if (hasPlanCue(clause)) return true;
  if (clause.form !== 'action' && PLAN_PREDICATES.matchesAnywhere(clause.body)) return true;
  if (isPastTense(clause)) return false;

  const { body, form, mainVerb } = clause;
  const hasFutureTime = body.some(
    (token, index) =>
      hasTag(token, 'time') && FUTURE_TIMES.matchesAt(body, index) && !hasWord(body[index - 1], 'until', 'till'),
  );
  // "Saturday" alone can be the day that is being reported, so it needs a verb that is not completed.
  const hasOpenVerb = form === 'fragment' ? hasTag(body[0], 'gerund') : !hasTag(mainVerb, 'participle', 'auxiliary');
  return hasFutureTime || (hasOpenVerb && CALENDAR_TIMES.matchesAnywhere(body));
}
