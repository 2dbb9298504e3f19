import { parseLanguageTag } from './rankLocales';
import { splitNotes } from '../../domain/notes';
import { createMaterialItem, createTextItem, type VoiceItemFields } from '../../domain/voiceItems';

interface ParsedTranscript {
  items: VoiceItemFields[];
  /** `null` if no duration was spoken. */
  durationSec: number | null;
}

export function canClassifyLanguage(languageTag: string): boolean {
  return parseLanguageTag(languageTag).language === 'en';
}

/** Loads the classifier on first use. In a language that it does not cover, each line of `transcript` is work. */
export async function parseTranscript(
  transcript: string,
  languageTag: string,
  knownMaterialNames: string[],
): Promise<ParsedTranscript> {
  if (!canClassifyLanguage(languageTag)) {
    return { items: splitNotes(transcript).map((text) => createTextItem('work', text)), durationSec: null };
  }

  const [{ classifyTranscript }, { findSpokenDurationSec }] = await Promise.all([
    import('../voice/classifyTranscript'),
    import('../voice/findSpokenDuration'),
  ]);
  const { work, materials, issues, nextSteps } = classifyTranscript(transcript, knownMaterialNames);
  return {
    items: [
      ...work.map((text) => createTextItem('work', text)),
      ...materials.map(({ name, quantity, unit }) => createMaterialItem({ materialName: name, quantity, unit })),
      ...issues.map((text) => createTextItem('issues', text)),
      ...nextSteps.map((text) => createTextItem('nextSteps', text)),
    ],
    durationSec: findSpokenDurationSec(transcript),
  };
}
