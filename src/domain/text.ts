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

/** Converts full-width, Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 session" or "12 sessions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
