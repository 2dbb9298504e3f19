import type { Clause } from './clause';
import { isCraftVerb } from './lexicon';
import { hasTag, type Token } from './token';
import { HARMLESS_PHRASES, NEGATIONS, SUCCESS_CUES } from './vocabulary/outcomeCues';
import { DISCOVERY_VERBS, MISTAKE_CUES, PROBLEM_EVENTS, PROBLEM_NOUNS, PROBLEM_STATES } from './vocabulary/problemCues';

export type Outcome = 'problem' | 'success' | 'unknown';

/** The number of tokens after a negation that it applies to: "not going to run short". */
const NEGATION_SCOPE_LENGTH = 6;

/** True if a defect named in `clause` is only the object of work on it: "filled the cracks". */
function isDeliberateWork({ form, mainVerb, body }: Clause): boolean {
  if (form === 'fragment') return hasTag(body[0], 'gerund') && isCraftVerb(body[0]);
  return form === 'action' && !DISCOVERY_VERBS.hasToken(mainVerb);
}

function hasDefectAt(tokens: readonly Token[], index: number): boolean {
  if (PROBLEM_STATES.matchesAt(tokens, index) || PROBLEM_NOUNS.matchesAt(tokens, index)) return true;
  return !hasTag(tokens[index], 'noun') && PROBLEM_EVENTS.matchesAt(tokens, index);
}

/**
 * Returns what the words of `clause` say about the result. A negation inverts it: "no gaps" is a success, and
 * "doesn't fit" is a problem.
 */
export function getOutcome(clause: Clause): Outcome {
  const { body } = clause;
  const canStateDefect = !isDeliberateWork(clause);
  let negationIndex = -Infinity;
  let isSuccess = false;
  let isNegationResolved = true;

  for (let index = 0; index < body.length; index++) {
    const harmlessLength = HARMLESS_PHRASES.getMatchLength(body, index);
    const isMistake = MISTAKE_CUES.matchesAt(body, index) && (canStateDefect || !isAttributive(body[index]));
    if (harmlessLength > 0) {
      isSuccess = true;
      index += harmlessLength - 1;
    } else if (isMistake || (canStateDefect && hasDefectAt(body, index))) {
      if (index - negationIndex > NEGATION_SCOPE_LENGTH) return 'problem';
      isSuccess = true;
      isNegationResolved = true;
    } else if (NEGATIONS.hasToken(body[index])) {
      negationIndex = index;
      isNegationResolved = !hasTag(body[index], 'adverb');
    }
  }

  if (!isNegationResolved) return 'problem';
  return isSuccess || SUCCESS_CUES.matchesAnywhere(body) ? 'success' : 'unknown';
}

/** True for a verb form that describes a noun: "the cracked tile". */
function isAttributive(token: Token | undefined): boolean {
  return token?.tag === 'adjective' && token.word.endsWith('ed');
}
