import type { Clause } from '../splitting/clause';
import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, type Token } from '../tokens/token';
import { FALSE_PROBLEM_CUES, NEGATIONS, SUCCESS_CUES } from '../vocabulary/outcomeCues';
import {
  DAMAGE_VERBS,
  DISCOVERY_VERBS,
  MISTAKE_CUES,
  PROBLEM_EVENTS,
  PROBLEM_NOUNS,
  PROBLEM_STATES,
} from '../vocabulary/problemCues';

type Outcome = 'problem' | 'success' | 'unknown';

/** The number of tokens after a negation that it applies to: "not going to run short". */
const NEGATION_SCOPE_LENGTH = 6;

/** True if a defect named in `clause` is only the object of work on it: "filled the cracks". */
function isDeliberateWork({ form, mainVerb, body }: Clause): boolean {
  if (form === 'fragment') return hasTag(body[0], 'gerund') && isCraftVerb(body[0]);
  return form === 'action' && !DISCOVERY_VERBS.hasToken(mainVerb);
}

/** True for a cue that holds in any clause. A verb must act as one: "cracked the tile", not "the cracked tile". */
function hasMistakeAt(tokens: readonly Token[], index: number): boolean {
  const isVerb = hasTag(tokens[index], 'pastVerb', 'participle');
  return MISTAKE_CUES.matchesAt(tokens, index) || (isVerb && DAMAGE_VERBS.matchesAt(tokens, index));
}

function hasDefectAt(tokens: readonly Token[], index: number): boolean {
  if (PROBLEM_STATES.matchesAt(tokens, index) || PROBLEM_NOUNS.matchesAt(tokens, index)) return true;
  return (
    !hasTag(tokens[index], 'noun') && [PROBLEM_EVENTS, DAMAGE_VERBS].some((verbs) => verbs.matchesAt(tokens, index))
  );
}

/** False for "no" and for the "not" of "oil, not wax": a negated noun alone is no problem. */
function negatesPredicate(tokens: readonly Token[], index: number): boolean {
  if (!hasTag(tokens[index], 'adverb')) return false;
  return (
    hasTag(tokens[index - 1], 'auxiliary') || hasTag(tokens[index + 1], 'adjective', 'adverb', 'gerund', 'pastVerb')
  );
}

/**
 * Returns what the words of `clause` say about the result. A negation inverts it: "no gaps" is a success, and
 * "doesn't fit" is a problem.
 */
export function getOutcome(clause: Clause): Outcome {
  const { body } = clause;
  // "Out of solder", without the usual "I'm".
  if (clause.isSentenceStart && clause.form === 'fragment' && hasWord(body[0], 'out')) return 'problem';

  const canStateDefect = !isDeliberateWork(clause);
  let negationIndex = -Infinity;
  let isSuccess = false;
  let isPredicateNegated = false;

  for (let index = 0; index < body.length; index++) {
    const falseCueLength = FALSE_PROBLEM_CUES.getMatchLength(body, index);
    if (falseCueLength > 0) {
      isSuccess = true;
      index += falseCueLength - 1;
    } else if (hasMistakeAt(body, index) || (canStateDefect && hasDefectAt(body, index))) {
      if (index - negationIndex > NEGATION_SCOPE_LENGTH) return 'problem';
      isSuccess = true;
      isPredicateNegated = false;
    } else if (NEGATIONS.hasToken(body[index])) {
      negationIndex = index;
      isPredicateNegated = negatesPredicate(body, index);
    }
  }

  // "Neither one fits".
  const hasNegatedSubject = clause.form === 'statement' && hasWord(body[0], 'neither', 'none', 'nothing') && !isSuccess;
  if (isPredicateNegated || hasNegatedSubject) return 'problem';
  return isSuccess || SUCCESS_CUES.matchesAnywhere(body) ? 'success' : 'unknown';
}
