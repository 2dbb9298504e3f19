/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts as one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so only lengths in (maxLength, 2 * maxLength] need counting.
  return text.length <= maxLength || (text.length <= 2 * maxLength && countCharacters(text) <= maxLength);
}

/** Trims `text` and collapses each run of whitespace, line breaks included, to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** A flag, or a character with its marks, Hangul jamo, voicing mark, skin tone and joined emoji. */
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u1160-\u11FF\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}]|\u200D[^])*/gu;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** Shortens `text` to its last `maxLength` graphemes, and further to the start of a word if they include one. */
export function truncateStart(text: string, maxLength: number): string {
  const graphemes = splitGraphemes(text);
  if (graphemes.length <= maxLength) return text;
  const suffix = graphemes.slice(-maxLength).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}

/** Removes soft hyphens, zero-width characters, direction marks and variation selectors. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F]/g, '');
}

/** The zeros of Arabic, Persian, nine Indic scripts, Thai, Lao, Tibetan, Burmese and Khmer. Each is followed by 1 to 9. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Applies NFKC, which covers full-width digits, and converts the digits of other scripts to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\u0660-\u17E9]/g, normalizeDigit);
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 session" or "12 sessions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
