import { isProperName, type Token } from './token';
import { FALSE_FILLERS, FILLERS } from '../vocabulary/fillers';
import { CODE_PREFIXES } from '../vocabulary/productNames';
import { SIZE_UNITS } from '../vocabulary/units';

/** Returns `token` with the punctuation that it has once the following `filler` is removed. */
function mergePunctuation(token: Token, filler: Token): Token {
  if (filler.punctuation === 'period') return { ...token, punctuation: 'period' };
  // Both commas of "I, um, glued it" belong to the filler; the first of "glue, um, screws" separates a list.
  const isFillerComma = filler.punctuation === 'comma' && token.text.endsWith(',') && token.tag !== 'noun';
  return isFillerComma ? { ...token, text: token.text.slice(0, -1), punctuation: 'none' } : token;
}

/** Returns the token count of the filler at `index`, or 0 if there is none or its words are meant literally. */
function getFillerLength(tokens: readonly Token[], index: number): number {
  const fillerLength = FILLERS.getMatchLength(tokens, index);
  if (fillerLength === 0 || FALSE_FILLERS.matchesAt(tokens, index) || FALSE_FILLERS.matchesAt(tokens, index - 1))
    return 0;
  // "An ER 32 collet", "a 5 Ah battery".
  const isAbbreviation =
    isProperName(tokens, index) && [CODE_PREFIXES, SIZE_UNITS].some((words) => words.hasToken(tokens[index]));
  return isAbbreviation ? 0 : fillerLength;
}

export function removeFillers(tokens: readonly Token[]): Token[] {
  const keptTokens: Token[] = [];
  let fillerEndIndex = 0;
  tokens.forEach((token, index) => {
    fillerEndIndex = Math.max(fillerEndIndex, index + getFillerLength(tokens, index));
    if (index >= fillerEndIndex) {
      keptTokens.push(token);
      return;
    }
    const previousToken = keptTokens.pop();
    if (previousToken !== undefined) keptTokens.push(mergePunctuation(previousToken, token));
  });
  return keptTokens;
}
