import { type Amount, readAmount } from './readAmount';
import { readNumber } from './readNumber';
import { getNextToken, hasTag, hasWord, isPlural, type Token } from './token';
import { PARTITIVES } from './vocabulary/materialCues';
import { MATERIALS } from './vocabulary/materials';
import { BRANDS, CODE_PREFIXES } from './vocabulary/productNames';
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

/** Returns the index after a size at `index` ("six mm", "two twenty grit", "two by four"), or `index`. */
function skipSize(tokens: readonly Token[], index: number): number {
  const number = readNumber(tokens, index);
  if (number === null || getNextToken(tokens, number.endIndex - 1) === undefined) return index;
  const endIndex = number.endIndex + SIZE_UNITS.getMatchLength(tokens, number.endIndex);
  return endIndex === number.endIndex || hasWord(tokens[endIndex], 'of', 'and') ? index : endIndex;
}

/** Returns the index after the number of a product at `index` ("XF | sixty two", "Titebond | 3"), or `index`. */
function skipProductNumber(tokens: readonly Token[], index: number): number {
  if (!CODE_PREFIXES.hasToken(tokens[index - 1]) && !BRANDS.hasToken(tokens[index - 1])) return index;
  const amount = readAmount(tokens, index, UNITS);
  return amount?.unit === null ? amount.endIndex : index;
}

function isNameWord(tokens: readonly Token[], index: number): boolean {
  const isBeforeNoun = hasTag(getNextToken(tokens, index), 'noun', 'adjective');
  if (hasTag(tokens[index], 'adjective')) return isBeforeNoun || hasTag(tokens[index - 1], 'adjective');
  if (hasTag(tokens[index], 'gerund'))
    return MATERIALS.hasToken(getNextToken(tokens, index)) && !hasWord(tokens[index], 'using');
  return hasTag(tokens[index], 'noun') && !isMeasureAt(tokens, index);
}

function isMeasureAt(tokens: readonly Token[], index: number): boolean {
  const isBeforeOf = hasWord(getNextToken(tokens, index), 'of');
  return isBeforeOf && (UNITS.has(tokens[index]?.word ?? '') || PARTITIVES.hasToken(tokens[index]));
}

function findNameEnd(tokens: readonly Token[], nameIndex: number): number {
  let index = nameIndex;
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
    // A plural ends a name, which separates the items of a list without commas: "screws washers".
    if (isPlural(tokens[index - 1]) && MATERIALS.hasToken(tokens[index - 1])) break;
  }
  return index;
}

function readQuantity(tokens: readonly Token[], index: number): Amount | null {
  const amount = skipSize(tokens, index) === index ? readAmount(tokens, index, UNITS) : null;
  // "6mm plywood" states a size, and "6mm of wire" a quantity.
  const isAttachedSize = /\d(mm|cm|in|inch)$/.test(tokens[index]?.word ?? '') && !hasWord(tokens[index + 1], 'of');
  return isAttachedSize ? null : amount;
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
      isMeasured = true;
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

/** Returns the noun phrases of `tokens`. An amount without a name goes to the phrase before it: "oil, two coats". */
export function findNounPhrases(tokens: readonly Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = readNounPhrase(tokens, index);
    const previous = phrases.at(-1);
    if (phrase.endIndex > phrase.nameIndex) phrases.push(phrase);
    else if (phrase.isMeasured && previous?.amount === null && index - previous.endIndex <= 1) {
      previous.amount = phrase.amount;
    }
    index = Math.max(index + 1, phrase.endIndex);
  }
  return phrases;
}
