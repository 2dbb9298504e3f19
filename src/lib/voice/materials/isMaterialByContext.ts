import { followsApplyingVerb, type MaterialCandidate } from './phraseRole';
import { getNextToken, hasTag, hasWord, isPlural, isProperName, type Token } from '../tokens/token';
import { WORKPIECE_PARTS } from '../vocabulary/nonMaterials';
import { CODE_PREFIXES, COLORS } from '../vocabulary/productNames';
import { SIZE_UNITS } from '../vocabulary/units';

const BULK_UNITS = ['ml', 'l', 'g', 'kg', 'oz', 'lb'];
const PRODUCT_CODE = /^[a-z]{1,6}-?\d{1,5}[a-z]{0,2}$|^\d{1,2}[a-z]{1,2}\d{2,5}$/;

function hasProductCode(name: readonly Token[]): boolean {
  return name.some(
    (token, index) =>
      PRODUCT_CODE.test(token.word) || (CODE_PREFIXES.hasToken(token) && hasTag(name[index + 1], 'number')),
  );
}

function hasProperName({ item, phrase, name }: MaterialCandidate): boolean {
  return name.some((_, offset) => isProperName(item.tokens, phrase.nameIndex + offset));
}

function hasProductCue(candidate: MaterialCandidate): boolean {
  return hasProperName(candidate) || hasProductCode(candidate.name) || COLORS.matchesAnywhere(candidate.name);
}

/** Materials tend to be mass nouns, while tools take an article: "with mastic", "with a trowel". */
function lacksArticle({ item, phrase }: MaterialCandidate): boolean {
  return !phrase.isDefinite && !hasWord(item.tokens[phrase.startIndex], 'a', 'an');
}

/** True for stock that is named by its size: "quarter inch plate". */
function isSizedStock({ name }: MaterialCandidate): boolean {
  return name.length > 2 && hasTag(name[0], 'number') && !SIZE_UNITS.matchesEnd(name) && !isPlural(name.at(-1));
}

function isMaterialByRole(candidate: MaterialCandidate): boolean {
  const { item, phrase, name, role, followsMaterial } = candidate;
  const { tokens } = item;
  const isProduct = hasProductCue(candidate);
  if (role === 'used' && isProduct) return true;
  if (role === 'means' && COLORS.matchesEnd(name)) return true;
  if (!lacksArticle(candidate)) return false;
  if (followsMaterial && (isProduct || (role !== 'location' && phrase.amount === null))) return true;

  switch (role) {
    case 'means':
      // A single proper name is a person or a program: "with Sarah", "in Blender".
      if (isProduct) return name.length > 1;
      return hasWord(tokens[phrase.startIndex - 1], 'with');
    case 'free': {
      // "Stained the top, Golden Oak" and "burnt umber on the boots".
      const isAssigned = hasWord(getNextToken(tokens, phrase.endIndex - 1), 'on', 'for', 'over', 'and');
      return COLORS.matchesEnd(name) || (isProduct && (isAssigned || followsApplyingVerb(tokens, phrase)));
    }
    case 'object':
      return COLORS.matchesEnd(name) || (hasProductCode(name) && phrase.amount !== null);
    case 'location':
      // "Four hundred ends of cottolin".
      return (
        hasWord(tokens[phrase.nameIndex - 1], 'of') &&
        hasTag(tokens[phrase.nameIndex - 3], 'number') &&
        !isPlural(name.at(-1))
      );
    default:
      return role === 'used' || role === 'added';
  }
}

/** Decides on a name that the material vocabulary lacks, by its form and its context. */
export function isMaterialByContext(candidate: MaterialCandidate): boolean {
  const { phrase, name, role } = candidate;
  const unit = phrase.amount?.unit ?? 'piece';
  if (role === 'subject' && !phrase.isMeasured) return false;
  if (lacksArticle(candidate) && isSizedStock(candidate)) return true;
  if (hasWord(name[0], 'new') && (role === 'used' || role === 'added' || (role === 'free' && !phrase.isDefinite)))
    return true;
  if (WORKPIECE_PARTS.matchesEnd(name)) {
    return BULK_UNITS.includes(unit) || (role === 'used' && hasProperName(candidate));
  }
  // "Four pieces of the roof" counts parts of the workpiece.
  if (phrase.isMeasured) return !phrase.isDefinite || unit !== 'piece' || hasProductCue(candidate);
  return isMaterialByRole(candidate);
}
