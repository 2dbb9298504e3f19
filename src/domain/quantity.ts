import { MAX_QUANTITY } from './limits';
import { normalizeDigits } from './text';

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
/** "12 000", "1,000,000", "1.000,5": the decimal separator, if any, differs from the group separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** "1,250" and "1.500" read as either a decimal or a grouped integer. "1.125" is taken as a decimal. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

function normalizeQuantityText(text: string): string {
  // NFKC expands "2½" to "21⁄2", so a vulgar fraction is separated from its whole part first.
  return normalizeDigits(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseNumber(text: string): number {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));

  const fraction = FRACTION.exec(text);
  if (fraction !== null) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);

  const [, integerPart, , decimalPart = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  return integerPart === undefined ? NaN : Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`);
}

/** Parses decimal points, decimal commas and fractions. Returns `null` for empty, invalid or ambiguous `text`. */
export function parseQuantity(text: string): number | null {
  const normalizedText = normalizeQuantityText(text);
  if (AMBIGUOUS_NUMBER.test(normalizedText)) return null;
  const quantity = parseNumber(normalizedText);
  return quantity <= MAX_QUANTITY ? quantity : null;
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

export function formatQuantity(quantity: number): string {
  return String(Number(quantity < 1 ? quantity.toPrecision(4) : quantity.toFixed(4)));
}
