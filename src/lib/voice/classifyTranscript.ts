import { mergeClauses } from './classifying/mergeClauses';
import { isEnglish } from './isEnglish';
import { extractMaterials, type SpokenMaterial } from './materials/extractMaterials';
import { parseClauses } from './parseClauses';
import type { Category } from './splitting/clause';
import { tokenizeText } from './tokenize';
import { formatTokens } from './tokens/formatTokens';
import { collapseWhitespace } from '../../domain/text';

export type { SpokenMaterial };

interface ClassifiedTranscript {
  work: string[];
  materials: SpokenMaterial[];
  issues: string[];
  nextSteps: string[];
}

/** Sorts English speech into four lists, each in spoken order. Speech that fits no other list is work. */
export function classifyTranscript(transcript: string, knownMaterialNames: string[]): ClassifiedTranscript {
  const tokens = tokenizeText(transcript);
  if (!isEnglish(tokens)) return { work: [collapseWhitespace(transcript)], materials: [], issues: [], nextSteps: [] };

  const items = mergeClauses(parseClauses(tokens));
  const formatItems = (category: Category) =>
    items.filter((item) => item.category === category).map((item) => formatTokens(item.tokens));

  return {
    work: formatItems('work'),
    materials: extractMaterials(items, knownMaterialNames),
    issues: formatItems('issues'),
    nextSteps: formatItems('nextSteps'),
  };
}
