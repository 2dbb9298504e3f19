import { formatInteger, isWithinLength } from './text';

export const MAX_VOICE_DURATION_SEC = 180;
export const MAX_VOICE_PHOTO_COUNT = 10;
/** In Unicode code points. Three minutes of fast speech is about 4,000. */
export const MAX_TYPED_TRANSCRIPT_LENGTH = 5000;

/** Returns the user-facing message for typed `text` that is too long to classify, or `null`. */
export function getTypedTranscriptError(text: string): string | null {
  return isWithinLength(text, MAX_TYPED_TRANSCRIPT_LENGTH)
    ? null
    : `This can be up to ${formatInteger(MAX_TYPED_TRANSCRIPT_LENGTH)} characters.`;
}
