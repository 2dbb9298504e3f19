import { isCraftVerb } from '../tokens/lexicon';
import { getNextToken, getPreviousToken, hasTag, hasWord, isFiniteVerb, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { SPEAKER_PREDICATES } from '../vocabulary/splittingCues';

export interface VerbContext {
  token: Token;
  /** The previous token, not counting adverbs. */
  previous: Token | undefined;
  next: Token | undefined;
  afterNext: Token | undefined;
  isAfterAdverb: boolean;
  /** True after a material and a comma. */
  isInMaterialList: boolean;
  hasObject: boolean;
}

const MAX_ADVERB_COUNT = 4;
const MAX_OBJECT_LENGTH = 4;

/** True if a pronoun or a determiner follows `index` and does not start the subject of another clause. */
export function hasDirectObject(tokens: readonly Token[], index: number): boolean {
  const next = getNextToken(tokens, index);
  if (!hasTag(next, 'pronoun', 'determiner')) return false;

  let lastIndex = index + 1;
  const maxIndex = hasTag(next, 'pronoun') ? lastIndex : index + MAX_OBJECT_LENGTH;
  while (lastIndex < maxIndex && hasTag(getNextToken(tokens, lastIndex), 'noun', 'adjective', 'baseVerb')) lastIndex++;

  const follower = getNextToken(tokens, lastIndex);
  if (hasTag(follower, 'auxiliary') || hasWord(follower, 'looks', 'needs', 'came', 'went')) return false;
  const isSpeakerVerb = isCraftVerb(follower) || SPEAKER_PREDICATES.matchesAt(tokens, lastIndex + 1);
  return !hasWord(next, 'it') || !isFiniteVerb(follower) || isSpeakerVerb;
}

export function getVerbContext(tokens: readonly Token[], index: number, token: Token): VerbContext {
  let startIndex = index;
  while (index - startIndex < MAX_ADVERB_COUNT && hasTag(getPreviousToken(tokens, startIndex), 'adverb')) startIndex--;
  return {
    token,
    previous: getPreviousToken(tokens, startIndex),
    next: getNextToken(tokens, index),
    afterNext: getNextToken(tokens, index + 1),
    isAfterAdverb: startIndex < index,
    isInMaterialList: tokens[index - 1]?.punctuation === 'comma' && MATERIALS.hasToken(tokens[index - 1]),
    hasObject: hasDirectObject(tokens, index),
  };
}
