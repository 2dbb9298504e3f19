import { addFractionalPart, type NumberMatch, parseNumeral, readNumber } from './readNumber';
import { getNextToken, hasTag, hasWord, type Token } from '../tokens/token';

export interface Amount extends NumberMatch {
  /** The standard spelling of the unit, or `null` for a plain count. */
  unit: string | null;
}

const NUMBER_WITH_UNIT = /^([\d.,/¼-¾⅐-⅞]{1,16})([a-z]+)$/;
/** The most words between a number and its unit: "half | of a small | can". */
const MAX_GAP_LENGTH = 3;

function isGapWord(token: Token | undefined): boolean {
  return hasTag(token, 'adjective') || hasWord(token, 'of', 'a', 'an', 'more', 'light', 'mist', 'top');
}

/** Reads a number and its unit, if it is in `units`: "four ml", "200g", "half a can", "an hour and a half". */
export function readAmount(tokens: readonly Token[], index: number, units: ReadonlyMap<string, string>): Amount | null {
  const [, numeral = '', suffix = ''] = NUMBER_WITH_UNIT.exec(tokens[index]?.word ?? '') ?? [];
  const attachedUnit = units.get(suffix);
  if (attachedUnit !== undefined) {
    const value = parseNumeral(numeral);
    return value === null ? null : { value, unit: attachedUnit, endIndex: index + 1 };
  }

  const number = readNumber(tokens, index);
  if (number === null && !hasWord(tokens[index], 'a', 'an', 'another')) return null;

  const { value, endIndex } = number ?? { value: 1, endIndex: index + 1 };
  for (let unitIndex = endIndex; unitIndex <= endIndex + MAX_GAP_LENGTH; unitIndex++) {
    const token = getNextToken(tokens, unitIndex - 1);
    if (token === undefined) break;
    const twoWordUnit = units.get(`${token.word} ${getNextToken(tokens, unitIndex)?.word ?? ''}`);
    if (twoWordUnit !== undefined) return { value, unit: twoWordUnit, endIndex: unitIndex + 2 };
    const unit = units.get(token.word);
    if (unit !== undefined) return { ...addFractionalPart(tokens, { value, endIndex: unitIndex + 1 }), unit };
    // Only a fraction takes an article: "half a can".
    if (!isGapWord(token) || (value >= 1 && hasWord(token, 'a', 'an'))) break;
  }
  return number === null ? null : { ...number, unit: null };
}
