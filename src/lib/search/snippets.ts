import { getSourceRanges, normalizeText, type TextRange } from './normalizeText';
import { splitNotes } from '../../domain/notes';
import { truncateStart } from '../../domain/text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export const SNIPPET_LINE_COUNT = 2;
/** Bounds the number of text nodes in a row. */
const MAX_HIGHLIGHT_COUNT = 20;

/** Returns the ranges of `text` that match a term, sorted by `start`. They can overlap. */
function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  const normalizedText = normalizeText(text);
  const sourceRanges = getSourceRanges(text);
  const matchRanges: TextRange[] = [];
  for (const term of terms) {
    for (let index = normalizedText.indexOf(term); index !== -1; index = normalizedText.indexOf(term, index + 1)) {
      const firstRange = sourceRanges[index];
      const lastRange = sourceRanges[index + term.length - 1];
      if (firstRange && lastRange) matchRanges.push({ start: firstRange.start, end: lastRange.end });
    }
  }
  return matchRanges.sort((left, right) => left.start - right.start);
}

function mergeRanges(sortedRanges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of sortedRanges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange.end) lastRange.end = Math.max(lastRange.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Splits the whole of `text` into matching and other segments. */
export function highlightMatches(text: string, terms: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of mergeRanges(findMatchRanges(text, terms)).slice(0, MAX_HIGHLIGHT_COUNT)) {
    segments.push({ text: text.slice(offset, start), isMatch: false }, { text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the first line in which each term occurs, or the opening lines if there is none. */
function selectLines(text: string, terms: readonly string[]): string[] {
  const lines = splitNotes(text);
  const normalizedLines = lines.map(normalizeText);
  const lineIndices = terms.map((term) => normalizedLines.findIndex((line) => line.includes(term)));
  const matchingLines = lines.filter((_, index) => lineIndices.includes(index));
  return (matchingLines.length > 0 ? matchingLines : lines).slice(0, SNIPPET_LINE_COUNT);
}

/** Returns the matching lines of `text`, with at most `maxContextLength` graphemes before the first match. */
export function buildSnippet(text: string, terms: readonly string[], maxContextLength: number): TextSegment[] {
  const segments = highlightMatches(selectLines(text, terms).join('\n'), terms);
  const [firstSegment, ...otherSegments] = segments;
  if (firstSegment === undefined || firstSegment.isMatch || otherSegments.length === 0) return segments;
  return [{ text: truncateStart(firstSegment.text, maxContextLength), isMatch: false }, ...otherSegments];
}
