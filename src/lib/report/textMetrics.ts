import type { TextStyle } from './pageMetrics';
import { memoizeByText } from '../../domain/memoizeByText';
import { splitGraphemes } from '../../domain/text';

/** Upper estimates of advance widths in Poppins, DM Sans and the system's fallback fonts. The first match applies. */
const WIDTH_CLASSES = [
  { pattern: /[ iIjl.,:;'’!|·]/, widthEm: 0.3 },
  { pattern: /[frt1"]/, widthEm: 0.4 },
  { pattern: /[mwMW@%—…æœÆŒ]/, widthEm: 1.05 },
  { pattern: /[a-z\dß-ÿ()/?-]/, widthEm: 0.67 },
  // The rest of Latin, then Greek, Cyrillic, Hebrew and Arabic.
  { pattern: /[!-\u06ff]/, widthEm: 0.82 },
  // Chinese, Japanese and Korean.
  { pattern: /[\u3000-\ud7a3\uff00-\uffef]/, widthEm: 1.05 },
];
/** Emoji and all other scripts. */
const DEFAULT_WIDTH_EM = 1.4;

const getCharacterWidthEm = memoizeByText(
  (character) => WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM,
);

export function estimateTextWidthPt(text: string, { fontSizePt }: TextStyle): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePt;
}

/** Splits `text` into estimated lines: after spaces, and between the graphemes of a word wider than `maxWidthPt`. */
export function wrapText(text: string, style: TextStyle, maxWidthPt: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthPt = 0;

  function breakLineBefore(widthPt: number): void {
    if (line === '' || lineWidthPt + widthPt <= maxWidthPt) return;
    lines.push(line);
    line = '';
    lineWidthPt = 0;
  }

  for (const word of text.match(/[^ ]+ */g) ?? []) {
    const wordWidthPt = estimateTextWidthPt(word, style);
    breakLineBefore(wordWidthPt);
    for (const segment of wordWidthPt > maxWidthPt ? splitGraphemes(word) : [word]) {
      const widthPt = estimateTextWidthPt(segment, style);
      breakLineBefore(widthPt);
      line += segment;
      lineWidthPt += widthPt;
    }
  }
  return line === '' ? lines : [...lines, line];
}

export function estimateTextHeightPt(text: string, style: TextStyle, maxWidthPt: number): number {
  return wrapText(text, style, maxWidthPt).length * style.lineHeightPt;
}
