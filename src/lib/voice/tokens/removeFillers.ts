import type { Token } from './token';
import { FALSE_FILLERS, FILLERS } from '../vocabulary/fillers';

/** Returns `token` with the punctuation that it has once the following `filler` is removed. */
function mergePunctuation(token: Token, filler: Token): Token {
  if (filler.punctuation === 'period') return { ...token, punctuation: 'period' };
  // Both commas of "I, um, glued it" belong to the filler; the first of "glue, um, screws" separates a list.
  const isFillerComma = filler.punctuation === 'comma' && token.text.endsWith(',') && token.tag !== 'noun';
  return isFillerComma ? { ...token, text: token.text.slice(0, -1), punctuation: 'none' } : token;
}

export function removeFillers(tokens: readonly Token[]): Token[] {
  const keptTokens: Token[] = [];
  let fillerEndIndex = 0;
  tokens.forEach((token, index) => {
    const isLiteral = FALSE_FILLERS.matchesAt(tokens, index) || FALSE_FILLERS.matchesAt(tokens, index - 1);
    if (!isLiteral) fillerEndIndex = Math.max(fillerEndIndex, index + FILLERS.getMatchLength(tokens, index));
    if (index >= fillerEndIndex) {
      keptTokens.push(token);
      return;
    }
    const previousToken = keptTokens.pop();
    if (previousToken !== undefined) keptTokens.push(mergePunctuation(previousToken, token));
  });
  return keptTokens;
}
