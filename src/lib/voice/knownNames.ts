import type { NounPhrase } from './findNounPhrases';
import { readNumber } from './readNumber';
import type { Token } from './token';
import { MATERIALS } from './vocabulary/materials';
import { TOOLS } from './vocabulary/nonMaterials';
import { BRANDS, COLORS } from './vocabulary/productNames';

interface KnownNameMatch {
  /** The name as the maker spelled it earlier. */
  name: string;
  endIndex: number;
}

const MAX_KNOWN_NAME_LENGTH = 10;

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
export function createKnownNameFinder(knownMaterialNames: readonly string[]) {
  const namesByKey = new Map(knownMaterialNames.map((name) => [getMatchKey(name), name]));
  namesByKey.delete('');

  function findLongestMatch(tokens: readonly Token[], startIndex: number): KnownNameMatch | undefined {
    let match: KnownNameMatch | undefined;
    let text = '';
    let index = startIndex;
    while (index < Math.min(tokens.length, startIndex + MAX_KNOWN_NAME_LENGTH)) {
      // Speech recognition can spell out the number of a product: "xf sixty two".
      const number = /^[a-z]/.test(tokens[index]?.word ?? '') ? readNumber(tokens, index) : null;
      text += number?.value ?? tokens[index]?.text;
      index = number?.endIndex ?? index + 1;
      const spokenText = tokens
        .slice(startIndex, index)
        .map((token) => token.text)
        .join('');
      const name = namesByKey.get(getMatchKey(spokenText)) ?? namesByKey.get(getMatchKey(text));
      if (name !== undefined) match = { name, endIndex: index };
    }
    return match;
  }

  return function findKnownName(tokens: readonly Token[], phrase: NounPhrase): KnownNameMatch | undefined {
    const lastIndex = Math.min(phrase.endIndex, phrase.startIndex + MAX_KNOWN_NAME_LENGTH);
    for (let index = phrase.startIndex; index < lastIndex; index++) {
      const match = findLongestMatch(tokens, index);
      if (match === undefined || match.endIndex <= phrase.nameIndex) continue;
      const extraTokens = [...tokens.slice(phrase.nameIndex, index), ...tokens.slice(match.endIndex, phrase.endIndex)];
      if (!changesMeaning(extraTokens)) return match;
    }
    return undefined;
  };
}
