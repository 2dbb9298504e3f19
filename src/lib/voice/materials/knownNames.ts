import type { NounPhrase } from './findNounPhrases';
import { readNumber } from '../amounts/readNumber';
import type { Token } from '../tokens/token';
import { MATERIALS } from '../vocabulary/materials';
import { TOOLS } from '../vocabulary/nonMaterials';
import { CARDINALS } from '../vocabulary/numbers';
import { BRANDS, COLORS } from '../vocabulary/productNames';

interface KnownNameMatch {
  /** The name as the maker spelled it earlier. */
  name: string;
  endIndex: number;
}

export type KnownNameFinder = (tokens: readonly Token[], phrase: NounPhrase) => KnownNameMatch | undefined;

const MAX_MATCH_TOKEN_COUNT = 10;
const PRODUCT_CODE = /\b[a-z]{1,3}-\d{1,4}\b/i;

/** Ignores case, spacing, punctuation and a plural ending, so that "xf 62" matches "XF-62". */
function getMatchKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\s!-/:-@’]/g, '')
    .replace(/s$/, '');
}

/** True if `extraTokens`, the rest of a noun phrase, make it name something else: "walnut | oil", "glue | gun". */
function changesMeaning(extraTokens: readonly Token[]): boolean {
  return [MATERIALS, TOOLS, BRANDS, COLORS].some((phrases) => phrases.matchesAnywhere(extraTokens));
}

/** Returns a function that finds which of `knownMaterialNames` a noun phrase refers to. */
export function createKnownNameFinder(knownMaterialNames: readonly string[]): KnownNameFinder {
  const namesByKey = new Map<string, string>();
  // A product code alone stands for its name, unless it is itself a known name: "XF-62" for "Tamiya XF-62".
  for (const name of knownMaterialNames) namesByKey.set(getMatchKey(PRODUCT_CODE.exec(name)?.[0] ?? ''), name);
  for (const name of knownMaterialNames) namesByKey.set(getMatchKey(name), name);
  namesByKey.delete('');

  function findLongestMatch(tokens: readonly Token[], startIndex: number): KnownNameMatch | undefined {
    let match: KnownNameMatch | undefined;
    let spokenText = '';
    let numericText = '';
    let index = startIndex;
    while (index < Math.min(tokens.length, startIndex + MAX_MATCH_TOKEN_COUNT)) {
      // Speech recognition can spell out the number of a product: "xf sixty two".
      const number = CARDINALS.has(tokens[index]?.word ?? '') ? readNumber(tokens, index) : null;
      const endIndex = number?.endIndex ?? index + 1;
      const text = tokens.slice(index, endIndex).reduce((joinedText, token) => joinedText + token.text, '');
      spokenText += text;
      numericText += number?.value ?? text;
      index = endIndex;
      const name = namesByKey.get(getMatchKey(spokenText)) ?? namesByKey.get(getMatchKey(numericText));
      if (name !== undefined) match = { name, endIndex: index };
    }
    return match;
  }

  return function findKnownName(tokens, phrase) {
    const lastIndex = Math.min(phrase.endIndex, phrase.startIndex + MAX_MATCH_TOKEN_COUNT);
    for (let index = phrase.startIndex; index < lastIndex; index++) {
      const match = findLongestMatch(tokens, index);
      if (match === undefined || match.endIndex <= phrase.nameIndex) continue;
      const extraTokens = [...tokens.slice(phrase.nameIndex, index), ...tokens.slice(match.endIndex, phrase.endIndex)];
      if (!changesMeaning(extraTokens)) return match;
    }
    return undefined;
  };
}
