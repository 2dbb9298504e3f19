import { findNounPhrases, type NounPhrase } from './findNounPhrases';
import { formatTokens } from './formatTokens';
import { getPhraseRole, isMaterial, type PhraseRole } from './isMaterial';
import { createKnownNameFinder } from './knownNames';
import type { Item } from './mergeClauses';
import { hasWord, type Token } from './token';
import { MATERIALS } from './vocabulary/materials';
import { WORKPIECE_PARTS } from './vocabulary/nonMaterials';
import { getMaterialKey } from '../../domain/materials';

export interface SpokenMaterial {
  name: string;
  quantity: number | null;
  unit: string | null;
}

const MAX_NAME_LENGTH = 6;

/** Drops the part that is made of the material ("walnut | fronts"), and the first words of an overlong name. */
function trimName(name: readonly Token[]): Token[] {
  const hasPartSuffix = name.length > 1 && WORKPIECE_PARTS.hasToken(name.at(-1)) && !MATERIALS.matchesEnd(name);
  return (hasPartSuffix ? name.slice(0, -1) : name).slice(-MAX_NAME_LENGTH);
}

/** True if only a comma or a conjunction separates `phrase` from `previous`. */
function continuesList(tokens: readonly Token[], phrase: NounPhrase, previous: NounPhrase | undefined): boolean {
  if (previous === undefined) return false;
  return tokens
    .slice(previous.endIndex, phrase.startIndex)
    .every((token) => hasWord(token, 'and', 'or', 'then', 'plus'));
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
      material.quantity = (material.quantity ?? 0) + mention.quantity;
      material.unit = mention.unit;
    }
  }
  return [...materialsByKey.values()].flat();
}

/** Returns the materials that were used, in spoken order. A material that is only planned is not included. */
export function extractMaterials(items: readonly Item[], knownMaterialNames: readonly string[]): SpokenMaterial[] {
  const findKnownName = createKnownNameFinder(knownMaterialNames);
  const mentions: SpokenMaterial[] = [];

  for (const item of items.filter(({ category }) => category !== 'nextSteps')) {
    const { tokens } = item;
    const phrases = findNounPhrases(tokens);
    let role: PhraseRole = 'other';
    let knownNameEndIndex = 0;

    phrases.forEach((phrase, index) => {
      if (phrase.nameIndex < knownNameEndIndex) return;
      role = getPhraseRole(tokens, phrase, continuesList(tokens, phrase, phrases[index - 1]) ? role : 'other');
      const knownName = findKnownName(tokens, phrase);
      knownNameEndIndex = knownName?.endIndex ?? 0;
      if (!isMaterial(item, phrase, role, knownName !== undefined)) return;

      mentions.push({
        name: knownName?.name ?? formatTokens(trimName(tokens.slice(phrase.nameIndex, phrase.endIndex))),
        quantity: phrase.amount?.value ?? null,
        unit: phrase.amount?.unit ?? null,
      });
    });
  }
  return mergeMentions(mentions);
}
