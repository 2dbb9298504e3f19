import { parseQuantity } from '../../../domain/quantity';
import { getNextToken, hasWord, type Token } from '../tokens/token';
import { CARDINALS, DENOMINATORS, MULTIPLIERS } from '../vocabulary/numbers';

export interface NumberMatch {
  value: number;
  /** The index after the last token of the number. */
  endIndex: number;
}

/** Returns the word at `index` if it continues the phrase before it, or an empty string. */
function getContinuation(tokens: readonly Token[], index: number): string {
  return getNextToken(tokens, index - 1)?.word ?? '';
}

/** Reads the two forms that `parseQuantity` rejects as ambiguous the English way: "1,250" is 1250, "1.250" is 1.25. */
export function parseNumeral(text: string): number | null {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) ? Number(text.replace(',', '')) : parseQuantity(text);
}

/** Reads digits, or a number word below 100: "1.5", "seven", "sixty three". */
function readSimpleNumber(tokens: readonly Token[], index: number): NumberMatch | null {
  const word = tokens[index]?.word ?? '';
  const value = /^[\d.¼-¾⅐-⅞]/.test(word) ? parseNumeral(word) : CARDINALS.get(word);
  if (value === undefined || value === null) return null;

  const nextValue = CARDINALS.get(getContinuation(tokens, index + 1)) ?? Infinity;
  const hasOnesWord = CARDINALS.has(word) && value >= 20 && nextValue < 10;
  return hasOnesWord ? { value: value + nextValue, endIndex: index + 2 } : { value, endIndex: index + 1 };
}

/** Reads "forty", "a dozen", "two hundred and fifty" or its short form "two fifty". */
function readCardinal(tokens: readonly Token[], index: number, maxMultiplier = Infinity): NumberMatch | null {
  const count = readSimpleNumber(tokens, index);
  const multiplierIndex = count?.endIndex ?? (hasWord(tokens[index], 'a') ? index + 1 : index);
  const multiplier = MULTIPLIERS.get(tokens[multiplierIndex]?.word ?? '');
  if (multiplier === undefined || multiplier >= maxMultiplier) {
    const tensValue = CARDINALS.get(getContinuation(tokens, index + 1)) ?? 0;
    const tens = count !== null && count.value < 10 && tensValue >= 20 ? readSimpleNumber(tokens, index + 1) : null;
    return count !== null && tens !== null ? { ...tens, value: count.value * 100 + tens.value } : count;
  }

  const value = (count?.value ?? 1) * multiplier;
  const nextWord = getContinuation(tokens, multiplierIndex + 1);
  const remainderIndex = multiplierIndex + (nextWord === 'and' ? 2 : 1);
  const remainder = multiplier >= 100 && nextWord !== '' ? readCardinal(tokens, remainderIndex, multiplier) : null;
  return { value: value + (remainder?.value ?? 0), endIndex: remainder?.endIndex ?? multiplierIndex + 1 };
}

/** Reads "half", "a quarter", "three eighths" or "1/2". */
function readFraction(tokens: readonly Token[], index: number): NumberMatch | null {
  const word = tokens[index]?.word ?? '';
  if (/^(\d+\/\d+|[¼-¾⅐-⅞])$/.test(word)) return readSimpleNumber(tokens, index);
  if (word === 'half' || word === 'quarter') return { value: word === 'half' ? 0.5 : 0.25, endIndex: index + 1 };

  const numerator = word === 'a' || word === 'an' ? 1 : CARDINALS.get(word);
  const denominator = DENOMINATORS.get(getContinuation(tokens, index + 1).replace(/s$/, ''));
  // "A third coat" is an ordinal, and "a third of a can" is a fraction.
  const isOrdinal = word === 'a' && denominator === 3 && getContinuation(tokens, index + 2) !== 'of';
  if (numerator === undefined || denominator === undefined || isOrdinal) return null;
  return { value: numerator / denominator, endIndex: index + 2 };
}

/** Reads "point two five". */
function readDecimalPart(tokens: readonly Token[], index: number): NumberMatch | null {
  if (!hasWord(tokens[index], 'point')) return null;
  let digits = '';
  let endIndex = index + 1;
  while (CARDINALS.has(getContinuation(tokens, endIndex))) {
    const number = readSimpleNumber(tokens, endIndex);
    if (number === null) break;
    digits += String(number.value);
    endIndex = number.endIndex;
  }
  return digits === '' ? null : { value: Number(`0.${digits}`), endIndex };
}

/** Rounds the sum, so that 0.1 and 0.2 give 0.3. */
export function addQuantities(left: number, right: number): number {
  return Number((left + right).toFixed(6));
}

/** Extends `number` by a following "and a half", "1/2" or "point five". */
export function addFractionalPart(tokens: readonly Token[], number: NumberMatch): NumberMatch {
  const nextWord = getContinuation(tokens, number.endIndex);
  let fraction: NumberMatch | null = null;
  if (nextWord === 'and') fraction = readFraction(tokens, number.endIndex + 1);
  else if (nextWord === 'point') fraction = readDecimalPart(tokens, number.endIndex);
  else if (/^[\d¼-¾⅐-⅞]/.test(nextWord)) fraction = readFraction(tokens, number.endIndex);
  // "Two eggs and half a cup" names a second amount.
  if (fraction === null || hasWord(tokens[number.endIndex + 1], 'half')) return number;
  return { value: addQuantities(number.value, fraction.value), endIndex: fraction.endIndex };
}

/** Reads the spoken or written number that starts at `index`. */
export function readNumber(tokens: readonly Token[], index: number): NumberMatch | null {
  const fraction = readFraction(tokens, index) ?? readDecimalPart(tokens, index);
  if (fraction !== null) {
    const whole = hasWord(tokens[fraction.endIndex], 'a') ? readCardinal(tokens, fraction.endIndex) : null;
    return whole === null ? fraction : { ...whole, value: fraction.value * whole.value };
  }
  const cardinal = readCardinal(tokens, index);
  return cardinal === null ? null : addFractionalPart(tokens, cardinal);
}
