import type { Token } from './tokens/token';
import { MATERIALS } from './vocabulary/materials';
import { ABSTRACT_NOUNS, TOOLS, WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { BRANDS, COLORS } from './vocabulary/productNames';

/** A shorter text can consist of English words that are all outside the vocabulary. */
const MIN_TOKEN_COUNT = 6;
const MIN_KNOWN_TOKEN_RATIO = 0.35;
const NOUN_SETS = [MATERIALS, BRANDS, COLORS, TOOLS, WORKPIECE_PARTS, ABSTRACT_NOUNS];

/** Guards against other languages, whose words can look like cues: "will" in German, "pain" in French. */
export function isEnglish(tokens: readonly Token[]): boolean {
  const knownTokens = tokens.filter(
    (token) => token.tag !== 'noun' || NOUN_SETS.some((nouns) => nouns.hasToken(token)),
  );
  return tokens.length < MIN_TOKEN_COUNT || knownTokens.length >= MIN_KNOWN_TOKEN_RATIO * tokens.length;
}
