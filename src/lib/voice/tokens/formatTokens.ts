import type { Token } from './token';
import { ACRONYMS } from '../vocabulary/productNames';

const TRAILING_PUNCTUATION = /[\s.,;:!?…–—-]{1,16}$/;

function formatToken(token: Token): string {
  const text = token.word === 'i' || ACRONYMS.hasToken(token) ? token.text.toUpperCase() : token.text;
  return token.isAttached ? text : ` ${text}`;
}

/** Joins `tokens` for display: capitalized, and without trailing punctuation. */
export function formatTokens(tokens: readonly Token[]): string {
  const text = tokens.map(formatToken).join('').trim().replace(TRAILING_PUNCTUATION, '');
  // A name with an inner capital, such as "eSun", keeps its spelling.
  return /^.[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}
