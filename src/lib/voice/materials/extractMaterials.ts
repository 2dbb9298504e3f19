import { findNounPhrases, type NounPhrase } from './findNounPhrases';
import { isMaterial } from './isMaterial';
import { createKnownNameFinder, type KnownNameFinder } from './knownNames';
import { getPhraseRole, type PhraseRole, USAGE_ROLES } from './phraseRole';
import { getMaterialKey } from '../../../domain/materials';
import { addQuantities } from '../amounts/readNumber';
import type { Item } from '../classifying/mergeClauses';
import { formatTokens } from '../tokens/formatTokens';
import { getPreviousToken, hasTag, hasWord, type Token } from '../tokens/token';
import { MEANS_PREPOSITIONS } from '../vocabulary/materialCues';
import { MATERIALS } from '../vocabulary/materials';
import { WORKPIECE_PARTS } from '../vocabulary/nonMaterials';

export interface SpokenMaterial {
  name: string;
  quantity: number | null;
  unit: string | null;
}

const MAX_NAME_TOKEN_COUNT = 6;
/** On their own, these units measure the workpiece. */
const DIMENSION_UNITS: (string | null)[] = ['mm', 'cm', 'inch'];

/** Drops the part that is made of the material ("walnut | fronts"), and the first words of an overlong name. */
function trimName(name: readonly Token[]): Token[] {
  const hasPartSuffix =
    WORKPIECE_PARTS.hasToken(name.at(-1)) && MATERIALS.matchesEnd(name.slice(0, -1)) && !MATERIALS.matchesEnd(name);
  return (hasPartSuffix ? name.slice(0, -1) : name).slice(-MAX_NAME_TOKEN_COUNT);
}

/** True if only a comma or a linking word separates `phrase` from `previous`. */
function continuesList(tokens: readonly Token[], phrase: NounPhrase, previous: NounPhrase | undefined): boolean {
  if (previous === undefined) return false;
  return tokens
    .slice(previous.endIndex, phrase.startIndex)
    .every((token) => hasWord(token, 'and', 'or', 'then', 'plus', 'over', 'up', 'to'));
}

/** True if the list entry after `separator` shares the `role` of the entry before it. */
function propagatesRole(role: PhraseRole, separator: Token | undefined): boolean {
  return USAGE_ROLES.includes(role) || (role === 'excluded' && hasWord(separator, 'and', 'or'));
}

/** Keeps one entry for each name and unit, and adds up the quantities of repeated mentions. */
function mergeMentions(mentions: readonly SpokenMaterial[]): SpokenMaterial[] {
  const materialsByKey = new Map<string, SpokenMaterial[]>();
  for (const mention of mentions) {
    const key = getMaterialKey(mention.name);
    const materials = materialsByKey.get(key) ?? [];
    const material = materials.find(
      ({ quantity, unit }) => quantity === null || mention.quantity === null || unit === mention.unit,
    );
    if (material === undefined) materialsByKey.set(key, [...materials, { ...mention }]);
    else if (mention.quantity !== null) {
      material.quantity = addQuantities(material.quantity ?? 0, mention.quantity);
      material.unit = mention.unit;
    }
  }
  return [...materialsByKey.values()].flat();
}

/** Gives a lone amount to the material before it: "laid the laminate in the hall, | nine packs". */
function attachAmount(material: SpokenMaterial | undefined, { amount }: NounPhrase): void {
  if (material?.quantity !== null || amount === null || DIMENSION_UNITS.includes(amount.unit)) return;
  material.quantity = amount.value;
  material.unit = amount.unit;
}

/** An amount that `item` states without a material ("it used 140 g") is set on `previousMention`. */
function findMentions(
  item: Item,
  findKnownName: KnownNameFinder,
  previousMention: SpokenMaterial | undefined,
): SpokenMaterial[] {
  const { tokens } = item;
  const phrases = findNounPhrases(tokens);
  const mentions: SpokenMaterial[] = [];
  let role: PhraseRole = 'free';
  let knownNameEndIndex = 0;
  let lastMaterialIndex = -1;

  phrases.forEach((phrase, index) => {
    if (phrase.nameIndex < knownNameEndIndex) return;
    const isListed = continuesList(tokens, phrase, phrases[index - 1]);
    role = getPhraseRole(
      tokens,
      phrase,
      isListed && propagatesRole(role, tokens[phrase.startIndex - 1]) ? role : 'free',
    );
    const name = tokens.slice(phrase.nameIndex, phrase.endIndex);
    if (name.length === 0) {
      const governor = getPreviousToken(tokens, phrase.startIndex);
      const isUsedAmount = role === 'used' && !MEANS_PREPOSITIONS.hasToken(governor);
      if (isUsedAmount) attachAmount(mentions.at(-1) ?? previousMention, phrase);
      else if (!hasTag(governor, 'pastVerb')) attachAmount(mentions.at(-1), phrase);
      return;
    }

    const knownName = findKnownName(tokens, phrase);
    knownNameEndIndex = knownName?.endIndex ?? 0;
    const followsMaterial = isListed && lastMaterialIndex === index - 1;
    if (!isMaterial({ item, phrase, name, role, followsMaterial, isKnownName: knownName !== undefined })) return;
    lastMaterialIndex = index;
    mentions.push({
      name: knownName?.name ?? formatTokens(trimName(name)).replace(/[()[\]]/g, ''),
      quantity: phrase.amount?.value ?? null,
      unit: phrase.amount?.unit ?? null,
    });
  });
  return mentions;
}

/** Returns the materials that were used, in spoken order. A material that is only planned is not included. */
export function extractMaterials(items: readonly Item[], knownMaterialNames: readonly string[]): SpokenMaterial[] {
  const findKnownName = createKnownNameFinder(knownMaterialNames);
  const mentionsByItem: SpokenMaterial[][] = [];
  for (const item of items.filter(({ category }) => category !== 'nextSteps')) {
    mentionsByItem.push(findMentions(item, findKnownName, mentionsByItem.at(-1)?.at(-1)));
  }
  return mergeMentions(mentionsByItem.flat());
}
