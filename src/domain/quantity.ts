import { MAX_QUANTITY } from './limits';
import { collapseWhitespace, normalizeDigits, removeInvisibleCharacters } from './text';

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
/** "12 000", "1,000,000", "1.000,5": the decimal separator, if any, differs from the group separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "1,250" and "1.500" read as either a decimal or a grouped integer. "1.125" is taken as a decimal. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

/** NFKC turns "2½" into "21⁄2" and "2²" into "22", so these are separated from the digits before them. */
const VULGAR_FRACTION_OR_SUPERSCRIPT = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g;

/** Converts the digits and separators of any keyboard to ASCII. */
function normalizeQuantityText(text: string): string {
  const separatedText = removeInvisibleCharacters(text).replace(VULGAR_FRACTION_OR_SUPERSCRIPT, ' $&');
  return collapseWhitespace(normalizeDigits(separatedText))
    .replace(/[\u066B。·]/g, '.')
    .replace(/[\u060C、]/g, ',')
    .replace(/[\u066C’]/g, "'")
    .replace(/[⁄∕]/g, '/')
    .replace(/ ?[-‐–] ?/g, '-');
}

/** Returns `NaN` if `text` is in none of the three formats. */
function parseNumber(text: string): number {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));

  const [, wholePart = '0', numerator, denominator] = FRACTION.exec(text) ?? [];
  if (numerator !== undefined) return Number(wholePart) + Number(numerator) / Number(denominator);

  const [, integerPart, , decimalPart = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  return integerPart === undefined ? NaN : Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`);
}

/** Parses decimal points, decimal commas and fractions. Returns `null` for empty, invalid or ambiguous `text`. */
export function parseQuantity(text: string): number | null {
  const normalizedText = normalizeQuantityText(text);
  if (AMBIGUOUS_NUMBER.test(normalizedText)) return null;
  const quantity = parseNumber(normalizedText);
  return Number.isNaN(quantity) || quantity > MAX_QUANTITY ? null : quantity;
}

/** Returns the user-facing message for `text`, or `null` if it is empty or valid. */
export function getQuantityError(text: string): string | null {
  const normalizedText = normalizeQuantityText(text);
  if (normalizedText === '' || parseQuantity(text) !== null) return null;

  const quantity = parseNumber(normalizedText);
  if (AMBIGUOUS_NUMBER.test(normalizedText)) {
    return `Is that ${normalizedText.replace(/\D/, '')} or ${quantity}? Type it one of those ways.`;
  }
  return Number.isFinite(quantity) ? 'That quantity is too large.' : 'Enter a number, like 2, 1.5 or 1/2.';
}

/** Rounds to four decimal places, or below 1 to four significant digits. */
export function formatQuantity(quantity: number): string {
  return String(Number(quantity < 1 ? quantity.toPrecision(4) : quantity.toFixed(4)));
}
