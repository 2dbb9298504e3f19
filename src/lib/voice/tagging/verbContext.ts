import { hasDirectObject } from '../tokens/directObjects';
import { getNextToken, getPreviousToken, hasTag, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';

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
