import { readQuantity, skipProductNumber, skipSize } from './nameNumbers';
import type { Amount } from '../amounts/readAmount';
import { readNumber } from '../amounts/readNumber';
import { getNextToken, hasTag, hasWord, isPlural, type Token } from '../tokens/token';
import { PARTITIVES, VAGUE_PARTITIVES } from '../vocabulary/materialCues';
import { MATERIALS } from '../vocabulary/materials';
import { ABSTRACT_NOUNS, WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { BRANDS, COLORS } from '../vocabulary/productNames';
import { UNITS } from '../vocabulary/units';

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

function isMeasureAt(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined || !hasWord(getNextToken(tokens, index), 'of')) return false;
  return UNITS.has(token.word) || PARTITIVES.hasToken(token) || VAGUE_PARTITIVES.hasToken(token);
}

function isNameWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const next = getNextToken(tokens, index);
  switch (token?.tag) {
    case 'noun':
      return !isMeasureAt(tokens, index);
    case 'gerund':
      return MATERIALS.hasToken(next) && token.word !== 'using';
    case 'adjective':
      // "Stainless" and "clear" also name materials.
      if (MATERIALS.hasToken(token)) return !hasTag(previous, 'adverb', 'pronoun', 'auxiliary');
      return hasTag(next, 'noun', 'adjective') || hasTag(previous, 'adjective');
    default:
      return false;
  }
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
