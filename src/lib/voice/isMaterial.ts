import type { NounPhrase } from './findNounPhrases';
import type { Item } from './mergeClauses';
import { getNextToken, hasTag, hasWord, isFiniteVerb, isProperName, type Token } from './token';
import { APPLYING_VERBS, EXCLUDING_CONTEXTS, USAGE_CONTEXTS, USED_PART_MODIFIERS } from './vocabulary/materialCues';
import { COMPONENTS, MATERIALS } from './vocabulary/materials';
import { ABSTRACT_NOUNS, TOOLS, WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { PROBLEM_NOUNS } from './vocabulary/problemCues';
import { BRANDS, CODE_PREFIXES, COLORS } from './vocabulary/productNames';

/**
 * - `used`: the object of "used", or of "with" or "in" after a verb such as "painted"
 * - `excluded`: absent or removed: "out of glue", "scraped off the paint"
 * - `location`: what the work was done on: "on the plywood"
 * - `subject`: "the paint ran"
 */
export type PhraseRole = 'used' | 'excluded' | 'location' | 'subject' | 'other';

const CONTEXT_LENGTH = 4;
const MAX_VERB_DISTANCE = 10;
const PRODUCT_CODE = /^[a-z]{1,6}-?\d{1,5}[a-z]{0,2}$|^\d{1,2}[a-z]{1,2}\d{2,5}$/;

/** Returns the role that the surrounding words give `phrase`, or `defaultRole` if they give none. */
export function getPhraseRole(tokens: readonly Token[], phrase: NounPhrase, defaultRole: PhraseRole): PhraseRole {
  const precedingTokens = tokens
    .slice(Math.max(0, phrase.startIndex - MAX_VERB_DISTANCE), phrase.startIndex)
    .filter((token) => !hasWord(token, 'about', 'like', 'roughly', 'nearly', 'almost', 'just', 'maybe'));
  const context = precedingTokens.slice(-CONTEXT_LENGTH);
  const previous = context.at(-1);

  if (EXCLUDING_CONTEXTS.matchesEnd(context) || hasWord(tokens[phrase.startIndex], 'no', 'any')) return 'excluded';
  if (USAGE_CONTEXTS.matchesEnd(context)) return 'used';
  const isMeans =
    hasWord(previous, 'with', 'in', 'from') || (hasWord(previous, 'of') && hasWord(context.at(-2), 'out'));
  if (isMeans) return APPLYING_VERBS.matchesAnywhere(precedingTokens) ? 'used' : 'other';
  if (hasWord(previous, 'on', 'onto', 'to', 'into', 'for', 'of', 'over', 'under', 'through', 'around', 'at')) {
    return hasTag(context.at(-2), 'pastVerb') ? 'other' : 'location';
  }
  return defaultRole === 'other' && isFiniteVerb(getNextToken(tokens, phrase.endIndex - 1)) ? 'subject' : defaultRole;
}

function isProductName(name: readonly Token[]): boolean {
  const hasCode = name.some(
    (token, index) =>
      PRODUCT_CODE.test(token.word) || (CODE_PREFIXES.hasToken(token) && hasTag(name[index + 1], 'number')),
  );
  return hasCode || BRANDS.matchesAnywhere(name);
}

function isNonMaterial(name: readonly Token[]): boolean {
  if (USED_PART_MODIFIERS.hasToken(name[0]) || TOOLS.matchesEnd(name)) return true;
  return !MATERIALS.matchesEnd(name) && (ABSTRACT_NOUNS.matchesEnd(name) || PROBLEM_NOUNS.matchesEnd(name));
}

/** True if the context alone marks `phrase`, whose words the vocabulary lacks, as a material. */
function isMaterialByContext(tokens: readonly Token[], phrase: NounPhrase, role: PhraseRole): boolean {
  const name = tokens.slice(phrase.nameIndex, phrase.endIndex);
  if (WORKPIECE_PARTS.matchesEnd(name) || TOOLS.matchesAnywhere(name)) return false;
  const isColorOrProperName = COLORS.matchesAnywhere(name) || isProperName(tokens, phrase.endIndex - 1);
  if (phrase.isMeasured) return !phrase.isDefinite || isColorOrProperName || phrase.amount !== null;
  if (role === 'used')
    return isColorOrProperName || (!phrase.isDefinite && !hasWord(tokens[phrase.startIndex], 'a', 'an'));
  // "Burnt umber on the boots, red for the cloak".
  const isAssigned = hasWord(getNextToken(tokens, phrase.endIndex - 1), 'on', 'for', 'over');
  return role === 'other' && isColorOrProperName && isAssigned && !phrase.isDefinite;
}

/** True if `phrase` names something that the work used up or built in. */
export function isMaterial(
  { tokens, category }: Item,
  phrase: NounPhrase,
  role: PhraseRole,
  isKnown: boolean,
): boolean {
  const name = tokens.slice(phrase.nameIndex, phrase.endIndex);
  if (role === 'excluded' || (!isKnown && isNonMaterial(name))) return false;

  const isUsed = role === 'used' || phrase.isMeasured;
  if (category === 'issues' && role !== 'used' && !(role === 'subject' && isProductName(name))) return false;
  if (isKnown) return true;
  if (isProductName(name) && (isUsed || !phrase.isDefinite || MATERIALS.matchesEnd(name))) return true;
  if (!MATERIALS.matchesAnywhere(name)) return isMaterialByContext(tokens, phrase, role);

  // "The oak legs" and "the hinges" refer to the workpiece; "oak legs" and "two hinges" introduce a material.
  if (!MATERIALS.matchesEnd(name))
    return !phrase.isDefinite && (isUsed || (role === 'other' && !COMPONENTS.matchesAnywhere(name)));
  if (isUsed) return true;
  const isSpecific = name.length > 1 && [MATERIALS, COLORS].some((words) => words.matchesAnywhere(name.slice(0, -1)));
  if (role === 'subject') return isSpecific;
  if (!phrase.isDefinite) return true;
  return role === 'other' && (isSpecific || hasWord(name[0], 'new') || !COMPONENTS.matchesEnd(name));
}
