import type { RecognitionResult } from '../../services/SpeechRecognizer';

export interface Transcript {
  finalText: string;
  /** The segment that the recognizer may still revise. */
  interimText: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' };

/** A revision rarely shortens a segment by this factor. */
const MIN_RESTART_LENGTH_RATIO = 3;
/** A shorter segment is often revised as a whole, such as "twenty five" to "25". */
const MIN_RESTARTED_SEGMENT_LENGTH = 12;

export function getTranscriptText({ finalText, interimText }: Transcript): string {
  return `${finalText} ${interimText}`.trim();
}

export function finalizeTranscript(transcript: Transcript): Transcript {
  return { finalText: getTranscriptText(transcript), interimText: '' };
}

/** After a pause, some versions of iOS 16 and 17 start a new segment without marking the previous one final. */
function isSegmentRestart(previousText: string, text: string): boolean {
  return previousText.length >= Math.max(MIN_RESTARTED_SEGMENT_LENGTH, text.length * MIN_RESTART_LENGTH_RATIO);
}

/** Appends a final result, and replaces the interim text with an interim one. */
export function applyRecognitionResult(transcript: Transcript, result: RecognitionResult): Transcript {
  const interimText = result.text.trim() || transcript.interimText;
  if (result.isFinal) {
    // From iOS 18 the library marks a result final both at a pause and at the end of the task.
    const isDuplicate = transcript.interimText === '' && transcript.finalText.endsWith(interimText);
    return isDuplicate ? transcript : finalizeTranscript({ ...transcript, interimText });
  }

  const isRestart = isSegmentRestart(transcript.interimText, interimText);
  return { finalText: isRestart ? getTranscriptText(transcript) : transcript.finalText, interimText };
}
