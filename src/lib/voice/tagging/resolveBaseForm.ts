import type { VerbContext } from './verbContext';
import { isCraftVerb } from '../tokens/lexicon';
import { hasTag, hasWord, isFiniteVerb, isPlural, type Tag, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { BEHAVIOR_VERBS, INFINITIVE_MARKERS, UNAMBIGUOUS_VERBS } from '../vocabulary/taggingCues';

/** "Reglue" and "unmold" are never nouns, but "undercoat" can be. */
const VERB_ONLY_PREFIX = /^(re|un(?!der))/;

function isKnownNoun(token: Token): boolean {
  return MATERIALS.hasToken(token) || WORKPIECE_PARTS.hasToken(token);
}

/** Decides on a base form that starts a clause: "glue up the frame" is a command, "glue up went well" is not. */
function opensCommand({ token, next, afterNext, hasObject }: VerbContext): boolean {
  if (hasObject) return true;
  if (hasTag(next, 'particle')) return !isFiniteVerb(afterNext);
  if (hasWord(next, 'over', 'in') && hasWord(afterNext, 'it', 'them', 'that', 'those')) return true;
  if (isKnownNoun(token) || isFiniteVerb(next) || hasTag(next, 'noun', 'baseVerb') || hasWord(next, 'of')) return false;
  return isCraftVerb(token) || hasTag(next, 'number');
}

/** Decides on a base form directly after another clause: "the lid sticks | plane it down". */
function opensRunOnCommand(context: VerbContext): boolean {
  const { token, next, afterNext, hasObject } = context;
  const isBeforePronoun =
    hasWord(next, 'it', 'them', 'those') ||
    (hasWord(next, 'that') && hasTag(afterNext, 'preposition', 'particle', 'time'));
  if (hasObject && isBeforePronoun) return true;
  if (isKnownNoun(token) || hasTag(context.previous, 'determiner', 'preposition', 'number')) return false;
  return (hasObject && hasWord(next, 'the')) || (isCraftVerb(token) && hasWord(next, 'once', 'when'));
}

/** Decides whether a word such as "paint" or "trim" is a command, a present-tense verb or a noun. */
export function resolveBaseForm(context: VerbContext): Tag {
  const { token, previous, hasObject } = context;
  if (INFINITIVE_MARKERS.hasToken(previous)) return 'baseVerb';
  if (hasTag(previous, 'subjectPronoun')) return 'presentVerb';
  if (hasTag(previous, 'determiner') && !hasWord(previous, 'any', 'more')) return 'noun';
  if (hasWord(token, 'need', 'want', 'think', 'hope')) return 'presentVerb';
  if (hasTag(previous, 'noun') && isPlural(previous) && BEHAVIOR_VERBS.hasToken(token) && !hasObject) {
    return 'presentVerb';
  }
  if (UNAMBIGUOUS_VERBS.hasToken(token) || (VERB_ONLY_PREFIX.test(token.word) && isCraftVerb(token))) return 'baseVerb';

  const isClauseStart =
    previous === undefined || hasTag(previous, 'conjunction', 'time', 'auxiliary') || context.isAfterAdverb;
  return (isClauseStart ? opensCommand(context) : opensRunOnCommand(context)) ? 'baseVerb' : 'noun';
}
