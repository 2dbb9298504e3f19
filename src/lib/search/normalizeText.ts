import { foldText } from './foldText';
import { splitGraphemes } from '../../domain/text';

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

/**
 * Returns the folded tokens of `text`, each after a space: "Weiß XF-1" gives " weiss xf 1". A prefix search is then a
 * plain substring search for a query word in the same form.
 */
export function normalizeText(text: string): string {
  const tokens = foldText(text).match(TOKEN);
  return tokens === null ? '' : ` ${tokens.join(' ')}`;
}

/** Returns, for each UTF-16 unit of `normalizeText(text)`, the range of the grapheme in `text` that produced it. */
export function getSourceRanges(text: string): TextRange[] {
  const foldedRanges: TextRange[] = [];
  let start = 0;
  for (const grapheme of splitGraphemes(text)) {
    const end = start + grapheme.length;
    foldedRanges.push(...Array<TextRange>(foldText(grapheme).length).fill({ start, end }));
    start = end;
  }
  return [...foldText(text).matchAll(TOKEN)].flatMap(({ 0: token, index }) => [
    // The space before a token maps to the token's first grapheme.
    ...foldedRanges.slice(index, index + 1),
    ...foldedRanges.slice(index, index + token.length),
  ]);
}
