import type { NounPhrase } from './findNounPhrases';
import type { Item } from './mergeClauses';
import { followsApplyingVerb, type PhraseRole, USAGE_ROLES } from './phraseRole';
import { getNextToken, hasTag, hasWord, isPlural, isProperName, type Token } from './token';
import { AMBIGUOUS_MATERIALS, WORKPIECE_MODIFIERS } from './vocabulary/materialCues';
import { COMPONENTS, MATERIALS, STOCK_MATERIALS } from './vocabulary/materials';
import { ABSTRACT_NOUNS, TOOLS, WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { PROBLEM_NOUNS } from './vocabulary/problemCues';
import { BRANDS, CODE_PREFIXES, COLORS } from './vocabulary/productNames';
import { SIZE_UNITS } from './vocabulary/units';

/** A noun phrase that may name a material, with its context. */
export interface MaterialCandidate {
  item: Item;
  phrase: NounPhrase;
  name: Token[];
  role: PhraseRole;
  isKnownName: boolean;
  /** True if the phrase continues a list whose previous entry is a material. */
  followsMaterial: boolean;
}

const BULK_UNITS = ['ml', 'l', 'g', 'kg', 'oz', 'lb'];
const MATERIAL_SUFFIX = /..(wood|ylene|oxide|thane)$/;
const PRODUCT_CODE = /^[a-z]{1,6}-?\d{1,5}[a-z]{0,2}$|^\d{1,2}[a-z]{1,2}\d{2,5}$/;

function hasProductCode(name: readonly Token[]): boolean {
  return name.some(
    (token, index) =>
      PRODUCT_CODE.test(token.word) || (CODE_PREFIXES.hasToken(token) && hasTag(name[index + 1], 'number')),
  );
}

function isNonMaterial({ name, role }: MaterialCandidate): boolean {
  if (
    (WORKPIECE_MODIFIERS.hasToken(name[0]) && role !== 'used') ||
    TOOLS.getEndMatchLength(name) > MATERIALS.getEndMatchLength(name)
  )
    return true;
  const hasMaterialHead = MATERIALS.matchesEnd(name) || BRANDS.matchesEnd(name);
  return !hasMaterialHead && (ABSTRACT_NOUNS.matchesEnd(name) || PROBLEM_NOUNS.matchesEnd(name));
}

/** Decides on a name that ends in a word of the material vocabulary. */
function isMaterialByHead({ phrase, name, role, followsMaterial }: MaterialCandidate): boolean {
  if (USAGE_ROLES.includes(role) || phrase.isMeasured) return true;
  const modifiers = name.slice(0, -1);
  const isSpecific =
    [MATERIALS, COLORS, BRANDS].some((words) => words.matchesAnywhere(modifiers)) ||
    modifiers.some((token) => token.tag === 'number' || /\d|^new$/.test(token.word));

  // "The paint ran" and "drilled the hinges" refer to what is already on the workpiece.
  if (role === 'subject' || AMBIGUOUS_MATERIALS.hasToken(name.at(-1))) return isSpecific;
  if (role === 'location' && phrase.isDefinite) return isSpecific && !COMPONENTS.matchesEnd(name);
  if (!COMPONENTS.matchesEnd(name) || isSpecific) return true;
  return (
    !phrase.isDefinite && (phrase.amount !== null || followsMaterial || (role === 'free' && isPlural(name.at(-1))))
  );
}

/** Decides on a name of which the vocabulary knows no word, by its context alone. */
function isMaterialByContext({ item: { tokens }, phrase, name, role, followsMaterial }: MaterialCandidate): boolean {
  const isProper = name.some((_, offset) => isProperName(tokens, phrase.nameIndex + offset));
  const isProduct = isProper || hasProductCode(name) || COLORS.matchesEnd(name);
  const isBare = !phrase.isDefinite && !hasWord(tokens[phrase.startIndex], 'a', 'an');
  // Stock is named by its size: "quarter inch plate".
  if (
    isBare &&
    role !== 'subject' &&
    hasTag(name[0], 'number') &&
    !SIZE_UNITS.matchesEnd(name) &&
    name.length > 2 &&
    !isPlural(name.at(-1))
  )
    return true;
  if (hasWord(name[0], 'new') && !phrase.isDefinite && (role === 'free' || role === 'added')) return true;
  if (
    WORKPIECE_PARTS.matchesEnd(name) &&
    !(isProper && role === 'used') &&
    !BULK_UNITS.includes(phrase.amount?.unit ?? '')
  )
    return false;
  if (phrase.isMeasured) return !phrase.isDefinite || isProduct || (phrase.amount?.unit ?? 'piece') !== 'piece';

  if (followsMaterial && isBare && role !== 'subject' && (isProduct || (role !== 'location' && phrase.amount === null)))
    return true;

  switch (role) {
    case 'used':
      return isProduct || isBare;
    case 'added':
      return hasWord(name[0], 'new') || isBare;
    case 'means':
      return (
        COLORS.matchesEnd(name) ||
        (isBare && name.length > 1 && (isProduct || hasWord(tokens[phrase.startIndex - 1], 'with')))
      );
    case 'free': {
      // "Stained the top, Golden Oak" and "burnt umber on the boots".
      const isAssigned = hasWord(getNextToken(tokens, phrase.endIndex - 1), 'on', 'for', 'over', 'and');
      return (
        isBare &&
        isProduct &&
        (isAssigned || (isProper && COLORS.matchesEnd(name)) || followsApplyingVerb(tokens, phrase))
      );
    }
    case 'object':
      return hasProductCode(name) && phrase.amount !== null;
    case 'location':
      // "Four hundred ends of cottolin".
      return (
        hasWord(tokens[phrase.nameIndex - 1], 'of') &&
        hasTag(tokens[phrase.nameIndex - 3], 'number') &&
        !isPlural(name.at(-1))
      );
    default:
      return false;
  }
}

/** True if `candidate` names something that the work used up or built in. */
export function isMaterial(candidate: MaterialCandidate): boolean {
  const { item, phrase, name, role, isKnownName } = candidate;
  if (role === 'excluded' || (!isKnownName && isNonMaterial(candidate))) return false;

  const isUsed = USAGE_ROLES.includes(role) || (phrase.isMeasured && phrase.amount !== null);
  const hasMaterialHead = MATERIALS.matchesEnd(name) || MATERIAL_SUFFIX.test(name.at(-1)?.word ?? '');
  const hasBrand = BRANDS.matchesAnywhere(name);
  if (item.category === 'issues') {
    const isRecognized = isKnownName || hasBrand || (hasMaterialHead && !(phrase.isDefinite && name.length === 1));
    return isRecognized && (isUsed || (hasBrand && role === 'subject'));
  }

  if (isKnownName || (hasBrand && (isUsed || !phrase.isDefinite || BRANDS.matchesEnd(name)))) return true;
  if (hasMaterialHead) return isMaterialByHead(candidate);
  // The material describes a part: "walnut fronts".
  const hasMaterialModifier = STOCK_MATERIALS.matchesAnywhere(name);
  return hasMaterialModifier ? role !== 'location' && role !== 'subject' : isMaterialByContext(candidate);
}
