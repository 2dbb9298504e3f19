import { removePlanPrefix } from './removePlanPrefix';
import { createMaterialItem, createTextItem, type VoiceItemFields } from '../../domain/voiceItems';
import { classifyTranscript, type SpokenMaterial } from '../voice/classifyTranscript';
import { findSpokenDurationSec } from '../voice/findSpokenDuration';
import { isEnglish } from '../voice/isEnglish';
import { tokenizeText } from '../voice/tokenize';
import { addSuffixS } from '../voice/vocabulary/inflection';

/** "ml", "fl oz" and "tbsp" have no plural. */
const ABBREVIATED_UNIT = /\b(\w{1,2}|tb?sp)$/;

function createSpokenMaterialItem({ name, quantity, unit }: SpokenMaterial): VoiceItemFields {
  const isPlural = unit !== null && quantity !== null && quantity > 1 && !ABBREVIATED_UNIT.test(unit);
  return createMaterialItem({ materialName: name, quantity, unit: isPlural ? addSuffixS(unit) : unit });
}

/** Returns the review items and the spoken duration, or `null` if `transcript` is not English. */
export function parseEnglishTranscript(
  transcript: string,
  knownMaterialNames: string[],
): { items: VoiceItemFields[]; durationSec: number | null } | null {
  if (!isEnglish(tokenizeText(transcript))) return null;

  const { work, materials, issues, nextSteps } = classifyTranscript(transcript, knownMaterialNames);
  return {
    items: [
      ...work.map((text) => createTextItem('work', text)),
      ...materials.map(createSpokenMaterialItem),
      ...issues.map((text) => createTextItem('issues', text)),
      ...nextSteps.map((text) => createTextItem('nextSteps', removePlanPrefix(text))),
    ],
    durationSec: findSpokenDurationSec(transcript),
  };
}
