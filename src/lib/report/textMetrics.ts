import type { TextStyle } from './pageMetrics';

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

const widthsByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthsByCharacter.get(character);
  if (widthEm === undefined) {
    widthEm = WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM;
    widthsByCharacter.set(character, widthEm);
  }
  return widthEm;
}

export function estimateTextWidthPt(text: string, { fontSizePt }: TextStyle): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePt;
}

/** Splits `text` into estimated lines: after spaces, and inside a word that is wider than `maxWidthPt`. */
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
    breakLineBefore(estimateTextWidthPt(word, style));
    for (const character of word) {
      const widthPt = getCharacterWidthEm(character) * style.fontSizePt;
      breakLineBefore(widthPt);
      line += character;
      lineWidthPt += widthPt;
    }
  }
  return line === '' ? lines : [...lines, line];
}

export function estimateTextHeightPt(text: string, style: TextStyle, maxWidthPt: number): number {
  return wrapText(text, style, maxWidthPt).length * style.lineHeightPt;
}
