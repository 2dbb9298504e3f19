import { isMaterialByContext } from './isMaterialByContext';
import { type MaterialCandidate, USAGE_ROLES } from './phraseRole';
import { isPlural } from '../tokens/token';
import { AMBIGUOUS_MATERIALS, WORKPIECE_MODIFIERS } from '../vocabulary/materialCues';
import { COMPONENTS, MATERIALS, STOCK_MATERIALS } from '../vocabulary/materials';
import { ABSTRACT_NOUNS, TOOLS } from '../vocabulary/nonMaterials';
import { PROBLEM_NOUNS } from '../vocabulary/problemCues';
import { BRANDS, COLORS } from '../vocabulary/productNames';

const MATERIAL_SUFFIX = /..(wood|ylene|oxide|thane)$/;

function isNonMaterial({ phrase, name, role }: MaterialCandidate): boolean {
  if (WORKPIECE_MODIFIERS.hasToken(name[0]) && role !== 'used') return true;
  if (TOOLS.getEndMatchLength(name) > MATERIALS.getEndMatchLength(name)) {
    // "Brass pins" are stock, and "a brass brush" is a tool.
    return (
      !phrase.isMeasured && !(isPlural(name.at(-1)) && phrase.amount !== null && STOCK_MATERIALS.matchesAnywhere(name))
    );
  }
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
