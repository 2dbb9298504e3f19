import { hasDirectObject, takesObject } from '../tokens/directObjects';
import { isCraftVerb, isInLexicon } from '../tokens/lexicon';
import {
  getNextToken,
  getPreviousToken,
  hasTag,
  hasWord,
  isFiniteVerb,
  isPlural,
  type Tag,
  type Token,
} from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { ABSTRACT_NOUNS, TOOLS, WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { DAMAGE_VERBS, PROBLEM_NOUNS } from '../vocabulary/problemCues';
import { BRANDS, COLORS } from '../vocabulary/productNames';
import { ADJECTIVE_INTRODUCERS, SINGULAR_SUBJECTS, VERB_INTRODUCERS } from '../vocabulary/taggingCues';

const MAX_INTRODUCER_LENGTH = 3;
const MAX_SUBJECT_LENGTH = 4;

/** True for an "s" form after a singular subject: "it hesitates", "the volume pot crackles". */
function isPresentVerb(tokens: readonly Token[], index: number): boolean {
  const previous = getPreviousToken(tokens, index);
  const next = getNextToken(tokens, index);
  if (hasWord(previous, 'it', 'which')) {
    return !takesObject(tokens, index - 2) && !hasTag(tokens[index - 2], 'presentVerb');
  }
  if (previous === undefined || isPlural(previous)) return false;
  if (isFiniteVerb(next) || hasTag(next, 'baseVerb') || hasWord(next, 'of', 'still')) return false;
  if ([MATERIALS, WORKPIECE_PARTS, TOOLS, ABSTRACT_NOUNS].some((nouns) => nouns.hasToken(tokens[index]))) return false;

  const context = tokens.slice(Math.max(0, index - MAX_SUBJECT_LENGTH - 2), index);
  const subjectIndex = context.length - SINGULAR_SUBJECTS.getEndMatchLength(context);
  const governor = getPreviousToken(context, subjectIndex);
  const isListed = hasWord(governor, 'and', 'then', 'just') || context[subjectIndex - 1]?.punctuation === 'comma';
  return (
    subjectIndex < context.length && !isListed && (governor === undefined || !takesObject(context, subjectIndex - 1))
  );
}

/** Decides on the first word of a clause: "net the cabbages" is a command, and "pin basted the quilt" one verb. */
function resolveOpeningTag(tokens: readonly Token[], index: number, token: Token): Tag {
  const next = getNextToken(tokens, index);
  const afterNext = getNextToken(tokens, index + 1);
  const isKnownNoun = MATERIALS.hasToken(token) || COLORS.hasToken(token);
  const isBeforeCraftVerb =
    hasTag(next, 'pastVerb') && (isCraftVerb(next) || (!isInLexicon(next) && !DAMAGE_VERBS.hasToken(next)));
  if (isBeforeCraftVerb && !isKnownNoun && hasTag(afterNext, 'determiner', 'number', 'pronoun')) return 'adverb';
  if (isKnownNoun || !hasDirectObject(tokens, index)) return token.tag;
  if (hasWord(next, 'it', 'them') || (hasTag(next, 'pronoun') && hasTag(afterNext, 'particle'))) {
    return isFiniteVerb(afterNext) ? token.tag : 'baseVerb';
  }

  const canEndList = hasWord(tokens[index - 1], 'and') || WORKPIECE_PARTS.hasToken(token);
  return hasWord(next, 'the', 'some', 'another') && token.tag !== 'adjective' && !canEndList ? 'baseVerb' : token.tag;
}

/** Recognizes by its position a verb or an adjective that the vocabulary lacks or lists under another tag. */
export function resolveOpenClassTag(tokens: readonly Token[], index: number, token: Token): Tag {
  const previous = getPreviousToken(tokens, index);
  if (isPlural(token)) return isPresentVerb(tokens, index) ? 'presentVerb' : token.tag;
  if (previous === undefined || hasTag(previous, 'conjunction', 'time')) return resolveOpeningTag(tokens, index, token);

  const precedingTokens = tokens.slice(Math.max(0, index - MAX_INTRODUCER_LENGTH), index);
  // "To fudge it", "offer it up".
  const hasPronounObject =
    hasWord(getNextToken(tokens, index), 'it', 'them') &&
    (hasWord(previous, 'to') || hasTag(getNextToken(tokens, index + 1), 'particle'));
  if (hasPronounObject || VERB_INTRODUCERS.matchesEnd(precedingTokens)) return 'baseVerb';
  if (token.tag !== 'noun') return token.tag;
  if (hasWord(previous, 'i', 'we')) return 'pastVerb';

  const isKnownNoun = [MATERIALS, COLORS, BRANDS, PROBLEM_NOUNS].some((nouns) => nouns.matchesAt(tokens, index));
  return !isKnownNoun && ADJECTIVE_INTRODUCERS.matchesEnd(precedingTokens) ? 'adjective' : 'noun';
}
