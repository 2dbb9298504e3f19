import type { Token } from './token';

const TRAILING_PUNCTUATION = /[\s.,;:!?…–—-]{1,16}$/;

/** Joins `tokens` for display: with a capital first letter and pronoun "I", and without trailing punctuation. */
export function formatTokens(tokens: readonly Token[]): string {
  const text = tokens
    .map((token) => (token.isAttached ? '' : ' ') + (token.word === 'i' ? token.text.toUpperCase() : token.text))
    .join('')
    .trim()
    .replace(TRAILING_PUNCTUATION, '');
  // A name with an inner capital, such as "eSun", keeps its spelling.
  return /^.[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}
