import { parseLanguageTag } from './rankLocales';
import { removePlanPrefix } from './removePlanPrefix';
import { splitNotes } from '../../domain/notes';
import { createMaterialItem, createTextItem, type VoiceItemFields } from '../../domain/voiceItems';

interface ParsedTranscript {
  items: VoiceItemFields[];
  /** `null` if no duration was spoken. */
  durationSec: number | null;
  /** If false, every item is work. */
  isEnglish: boolean;
}

export function canClassifyLanguage(languageTag: string): boolean {
  return parseLanguageTag(languageTag).language === 'en';
}

function parseAsWork(transcript: string): ParsedTranscript {
  const items = splitNotes(transcript).map((text) => createTextItem('work', text));
  return { items, durationSec: null, isEnglish: false };
}

/** Loads the classifier on first use. In a language that it does not cover, each line of `transcript` is work. */
export async function parseTranscript(
  transcript: string,
  languageTag: string,
  knownMaterialNames: string[],
): Promise<ParsedTranscript> {
  if (!canClassifyLanguage(languageTag)) return parseAsWork(transcript);

  const [{ classifyTranscript }, { findSpokenDurationSec }, { isEnglish }, { tokenizeText }] = await Promise.all([
    import('../voice/classifyTranscript'),
    import('../voice/findSpokenDuration'),
    import('../voice/isEnglish'),
    import('../voice/tokenize'),
  ]);
  // Typed text need not be in the language of languageTag.
  if (!isEnglish(tokenizeText(transcript))) return parseAsWork(transcript);

  const { work, materials, issues, nextSteps } = classifyTranscript(transcript, knownMaterialNames);
  return {
    items: [
      ...work.map((text) => createTextItem('work', text)),
      ...materials.map(({ name, quantity, unit }) => createMaterialItem({ materialName: name, quantity, unit })),
      ...issues.map((text) => createTextItem('issues', text)),
      ...nextSteps.map((text) => createTextItem('nextSteps', removePlanPrefix(text))),
    ],
    durationSec: findSpokenDurationSec(transcript),
    isEnglish: true,
  };
}
