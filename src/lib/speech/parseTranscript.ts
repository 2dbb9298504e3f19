import { parseLanguageTag } from './rankLocales';
import { splitNotes } from '../../domain/notes';
import { createTextItem, type VoiceItemFields } from '../../domain/voiceItems';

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

  const { parseEnglishTranscript } = await import('./parseEnglishTranscript');
  const result = parseEnglishTranscript(transcript, knownMaterialNames);
  // Typed text need not be in the language of languageTag.
  return result === null ? parseAsWork(transcript) : { ...result, isEnglish: true };
}
