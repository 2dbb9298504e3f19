import { type Amount, readAmount } from '../amounts/readAmount';
import { type NumberMatch, readNumber } from '../amounts/readNumber';
import { getNextToken, hasTag, hasWord, isPlural, type Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { BRANDS, CODE_PREFIXES, NUMBER_LABELS } from '../vocabulary/productNames';
import { SIZE_UNITS, UNITS } from '../vocabulary/units';

const MIN_GRADE = 40;
const NO_UNITS = new Map<string, string>();

/** True for a number without a unit that states a grade or a thickness: "1084 steel", "point eight wire". */
function isGrade(tokens: readonly Token[], { value, endIndex }: NumberMatch): boolean {
  const [next, afterNext] = tokens.slice(endIndex, endIndex + 2);
  if (UNITS.has(next?.word ?? '') || SIZE_UNITS.hasToken(next)) return false;
  if (value < 1) return hasTag(next, 'noun', 'adjective');
  return value >= MIN_GRADE && MATERIALS.hasToken(next) && !isPlural(next) && !isPlural(afterNext);
}

/** Returns the index after a size at `index` ("six mm", "two twenty grit", "two by four"), or `index`. */
export function skipSize(tokens: readonly Token[], index: number): number {
  const number = readNumber(tokens, index);
  if (number === null || getNextToken(tokens, number.endIndex - 1) === undefined) return index;
  if (isGrade(tokens, number)) return number.endIndex;

  const endIndex = number.endIndex + SIZE_UNITS.getMatchLength(tokens, number.endIndex);
  return endIndex === number.endIndex || hasWord(tokens[endIndex], 'of', 'and') ? index : endIndex;
}

/** Returns the index after the number of a product at `index` ("XF | sixty two", "Titebond | 3"), or `index`. */
export function skipProductNumber(tokens: readonly Token[], index: number): number {
  if (![CODE_PREFIXES, BRANDS, NUMBER_LABELS].some((words) => words.hasToken(tokens[index - 1]))) return index;
  const amount = readAmount(tokens, index, UNITS);
  return amount?.unit === null ? amount.endIndex : index;
}

/** Reads the amount at `index`, unless it is a size and so belongs to a name. */
export function readQuantity(tokens: readonly Token[], index: number): Amount | null {
  // "6mm plywood" states a size, and "6mm of wire" a quantity.
  const isAttachedSize = /\d(mm|cm|inch)$/.test(tokens[index]?.word ?? '') && !hasWord(tokens[index + 1], 'of');
  const amount = isAttachedSize || skipSize(tokens, index) > index ? null : readAmount(tokens, index, UNITS);
  if (amount === null) return null;

  // The unit word of "nine ball bearings" belongs to the name; an abbreviation, as in "nine g wax", does not.
  const isSingularWord = tokens[amount.endIndex - 1]?.word === amount.unit && amount.unit.length > 2;
  const isModifier = isSingularWord && hasTag(getNextToken(tokens, amount.endIndex - 1), 'noun');
  return isModifier ? readAmount(tokens, index, NO_UNITS) : amount;
}
