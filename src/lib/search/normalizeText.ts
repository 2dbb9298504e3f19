import { foldText } from './foldText';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/**
 * A run of digits, a run of letters, or any other single character except spaces and dashes. The lookahead lists the
 * scripts written without spaces (Thai, Lao, Myanmar, Khmer, kana and Han), in which every character is a token.
 */
const TOKEN =
  /\d+|(?:(?![\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3000-\u9FFF\u{20000}-\u{3FFFF}])[\p{L}\p{M}])+|[^\s\p{Pd}]/gu;

/** A flag, or a character with its marks, Hangul jamo, voicing mark, skin tone and joined emoji. */
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u1160-\u11FF\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}]|\u200D[^])*/gu;

/**
 * Returns the folded tokens of `text`, each after a space: "Weiß XF-1" gives " weiss xf 1". A prefix search is then a
 * plain substring search for a query word in the same form.
 */
export function normalizeText(text: string): string {
  const tokens = foldText(text).match(TOKEN);
  return tokens === null ? '' : ` ${tokens.join(' ')}`;
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Returns, for each UTF-16 unit of `normalizeText(text)`, the range of the grapheme in `text` that produced it. */
export function getSourceRanges(text: string): TextRange[] {
  const foldedRanges = [...text.matchAll(GRAPHEME)].flatMap(({ 0: grapheme, index }) =>
    Array<TextRange>(foldText(grapheme).length).fill({ start: index, end: index + grapheme.length }),
  );
  return [...foldText(text).matchAll(TOKEN)].flatMap(({ 0: token, index }) => [
    // The space before a token maps to the token's first grapheme.
    ...foldedRanges.slice(index, index + 1),
    ...foldedRanges.slice(index, index + token.length),
  ]);
}
