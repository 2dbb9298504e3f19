import { type Amount, readAmount } from './readAmount';
import { readNumber } from './readNumber';
import { getNextToken, hasTag, hasWord, isPlural, type Token } from './token';
import { PARTITIVES, VAGUE_PARTITIVES } from './vocabulary/materialCues';
import { MATERIALS } from './vocabulary/materials';
import { ABSTRACT_NOUNS, WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { BRANDS, CODE_PREFIXES, COLORS, NUMBER_LABELS } from './vocabulary/productNames';
import { SIZE_UNITS, UNITS } from './vocabulary/units';

export interface NounPhrase {
  /** The index of the phrase's first token, which can be a determiner or an amount. */
  startIndex: number;
  nameIndex: number;
  endIndex: number;
  amount: Amount | null;
  /** True after "the", "my" and the like. */
  isDefinite: boolean;
  /** True after a unit or a partitive: "two cans of", "a dab of". */
  isMeasured: boolean;
}

const MIN_GRADE = 40;

/** Returns the index after a size at `index` ("six mm", "two twenty grit", "two by four"), or `index`. */
function skipSize(tokens: readonly Token[], index: number): number {
  const number = readNumber(tokens, index);
  if (number === null || getNextToken(tokens, number.endIndex - 1) === undefined) return index;
  // A large number before a mass noun is a grade: "320 paper", "1084 steel".
  const next = tokens[number.endIndex];
  if (
    number.value >= MIN_GRADE &&
    MATERIALS.hasToken(next) &&
    !isPlural(next) &&
    !isPlural(tokens[number.endIndex + 1])
  )
    return number.endIndex;

  // So is a decimal without a unit: "point eight wire".
  if (/^(point$|0?\.)/.test(tokens[index]?.word ?? '') && !UNITS.has(next?.word ?? '') && !SIZE_UNITS.hasToken(next))
    return number.endIndex;

  const endIndex = number.endIndex + SIZE_UNITS.getMatchLength(tokens, number.endIndex);
  return endIndex === number.endIndex || hasWord(tokens[endIndex], 'of', 'and') ? index : endIndex;
}

/** Returns the index after the number of a product at `index` ("XF | sixty two", "Titebond | 3"), or `index`. */
function skipProductNumber(tokens: readonly Token[], index: number): number {
  if (![CODE_PREFIXES, BRANDS, NUMBER_LABELS].some((words) => words.hasToken(tokens[index - 1]))) return index;
  const amount = readAmount(tokens, index, UNITS);
  return amount?.unit === null ? amount.endIndex : index;
}

function isNameWord(tokens: readonly Token[], index: number): boolean {
  if (hasTag(tokens[index], 'adjective') && MATERIALS.hasToken(tokens[index]))
    return !hasTag(tokens[index - 1], 'adverb', 'pronoun', 'auxiliary');
  const isBeforeNoun = hasTag(getNextToken(tokens, index), 'noun', 'adjective');

  if (hasTag(tokens[index], 'adjective')) return isBeforeNoun || hasTag(tokens[index - 1], 'adjective');
  if (hasTag(tokens[index], 'gerund'))
    return MATERIALS.hasToken(getNextToken(tokens, index)) && !hasWord(tokens[index], 'using');
  return hasTag(tokens[index], 'noun') && !isMeasureAt(tokens, index);
}

function isMeasureAt(tokens: readonly Token[], index: number): boolean {
  const isBeforeOf = hasWord(getNextToken(tokens, index), 'of');
  return (
    isBeforeOf &&
    (UNITS.has(tokens[index]?.word ?? '') ||
      [PARTITIVES, VAGUE_PARTITIVES].some((words) => words.hasToken(tokens[index])))
  );
}

/** True if a second name starts at `index` without a comma: "screws | washers", "the hull | olive drab". */
function endsName(tokens: readonly Token[], index: number): boolean {
  const last = tokens[index - 1];
  const isAfterPart = WORKPIECE_PARTS.hasToken(last) || ABSTRACT_NOUNS.hasToken(last);
  if (isPlural(last)) return isAfterPart || MATERIALS.hasToken(last) || BRANDS.matchesAt(tokens, index);
  const isBeforeProduct = BRANDS.matchesAt(tokens, index) || COLORS.matchesAnywhere(tokens.slice(index, index + 2));
  return isAfterPart && isBeforeProduct;
}

function findNameEnd(tokens: readonly Token[], nameIndex: number): number {
  // The amount has been read, so a number here belongs to the name: "twenty | 7018 rods".
  let index = readNumber(tokens, nameIndex)?.endIndex ?? nameIndex;
  while (index === nameIndex || tokens[index - 1]?.punctuation === 'none') {
    const phraseLength = Math.max(MATERIALS.getMatchLength(tokens, index), BRANDS.getMatchLength(tokens, index));
    const endIndex = Math.max(
      phraseLength > 1 ? index + phraseLength : index,
      isNameWord(tokens, index) ? index + 1 : index,
      skipSize(tokens, index),
      index > nameIndex ? skipProductNumber(tokens, index) : index,
    );
    if (endIndex === index) break;
    index = endIndex;

    if (endsName(tokens, index)) break;
  }
  return index;
}

function readQuantity(tokens: readonly Token[], index: number): Amount | null {
  const amount = skipSize(tokens, index) === index ? readAmount(tokens, index, UNITS) : null;
  // "6mm plywood" states a size, and "6mm of wire" a quantity.
  const isAttachedSize = /\d(mm|cm|in|inch)$/.test(tokens[index]?.word ?? '') && !hasWord(tokens[index + 1], 'of');
  if (amount === null || isAttachedSize) return null;

  // The unit word of "nine ball bearings" or "a sheet metal screw" belongs to the name.
  const unitToken = tokens[amount.endIndex - 1];
  const isModifier =
    unitToken?.word === amount.unit &&
    amount.unit.length > 2 &&
    hasTag(getNextToken(tokens, amount.endIndex - 1), 'noun');
  return isModifier ? readAmount(tokens, index, new Map()) : amount;
}

function readNounPhrase(tokens: readonly Token[], startIndex: number): NounPhrase {
  let amount: Amount | null = null;
  let isDefinite = false;
  let isMeasured = false;
  let index = startIndex;

  while (index === startIndex || tokens[index - 1]?.punctuation === 'none') {
    const quantity: Amount | null = amount === null ? readQuantity(tokens, index) : null;
    if (quantity !== null) {
      amount = quantity;
      isMeasured ||= quantity.unit !== null;
      index = quantity.endIndex + (hasWord(getNextToken(tokens, quantity.endIndex - 1), 'of') ? 1 : 0);
    } else if (isMeasureAt(tokens, index)) {
      isMeasured ||= !VAGUE_PARTITIVES.hasToken(tokens[index]);
      isDefinite = false;
      index += 2;
    } else if (hasTag(tokens[index], 'determiner')) {
      isDefinite ||= !hasWord(tokens[index], 'a', 'an', 'some', 'another', 'more', 'few', 'several');
      index++;
    } else {
      return { startIndex, nameIndex: index, endIndex: findNameEnd(tokens, index), amount, isDefinite, isMeasured };
    }
  }
  return { startIndex, nameIndex: index, endIndex: index, amount, isDefinite, isMeasured };
}

/** Returns the noun phrases of `tokens`. An amount on its own, such as "two coats", has an empty name. */
export function findNounPhrases(tokens: readonly Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = readNounPhrase(tokens, index);
    if (phrase.endIndex > phrase.nameIndex || phrase.isMeasured) phrases.push(phrase);
    index = Math.max(index + 1, phrase.endIndex);
  }
  return phrases;
}
