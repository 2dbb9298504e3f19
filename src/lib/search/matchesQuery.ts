import { foldText } from './foldText';
import { normalizeText } from './normalizeText';
import { isWithinLength } from '../../domain/text';

/** In Unicode code points. */
export const MAX_QUERY_LENGTH = 200;

/** Quotes and brackets around a word, and sentence punctuation after it. */
const SURROUNDING_PUNCTUATION = /^["'([{¿¡「『【《〈]+|["')\]}.,;:!?」』】》〉。、،؟]+$/g;
/** These end a word even without a space after them, as in Chinese and Japanese. A decimal comma does not. */
const LIST_SEPARATOR = /[;、。،]|,(?!\d)/g;

export function isQueryTooLong(query: string): boolean {
  return !isWithinLength(query, MAX_QUERY_LENGTH);
}

/** Returns the terms of `query`: its distinct words, normalized. A query that is too long has none. */
export function parseQuery(query: string): string[] {
  if (isQueryTooLong(query)) return [];
  const words = foldText(query).replace(LIST_SEPARATOR, '$& ').match(/\S+/g) ?? [];
  const terms = words
    // A word that consists of punctuation is searched as typed.
    .map((word) => normalizeText(word.replace(SURROUNDING_PUNCTUATION, '') || word))
    .filter((term) => term !== '');
  return [...new Set(terms)];
}

/** Returns the items that have every term, which is all of them if `terms` is empty. */
export function filterByTerms<Item extends { normalizedText: string }>(
  items: Item[],
  terms: readonly string[],
): Item[] {
  let matches = items;
  for (const term of terms) matches = matches.filter(({ normalizedText }) => normalizedText.includes(term));
  return matches;
}

/** True if every word of `query` starts a word of `text`. A query without terms matches nothing. */
export function matchesQuery(text: string, query: string): boolean {
  const terms = parseQuery(query);
  return terms.length > 0 && filterByTerms([{ normalizedText: normalizeText(text) }], terms).length > 0;
}
