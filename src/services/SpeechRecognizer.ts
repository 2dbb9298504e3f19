/**
 * - `unavailable`: this device cannot recognize the language without the network.
 * - `languageMissing`: it may be able to after `downloadLanguage`.
 * - `denied`: a permission was refused.
 * - `failed`: any other error, such as a microphone that is in use.
 */
export type RecognitionFailure = 'unavailable' | 'languageMissing' | 'denied' | 'failed';

export interface RecognitionResult {
  /** The text of the current segment so far. */
  text: string;
  /** The segment is complete, and the next result starts another. */
  isFinal: boolean;
}

export interface RecognitionOptions {
  /** BCP 47. Another region of the same language is used if this one is not on the device. */
  languageTag: string;
  /** Phrases that recognition is biased toward. */
  contextualStrings: string[];
}

export interface RecognitionListener {
  onStart(): void;
  onResult(result: RecognitionResult): void;
  /** `level` is the input volume, in [0, 1]. */
  onLevel(level: number): void;
  /** The last call, with or without `onStart`. `failure` is `null` after `stop`, silence or an interruption. */
  onEnd(failure: RecognitionFailure | null): void;
}

export interface RecognitionTask {
  /** Stops listening and requests the last result. Call it only after `onStart`. */
  stop(): void;
  /** Releases the microphone at once. The listener receives no further call. Does nothing after `onEnd`. */
  abort(): void;
}

/** Speech recognition that never sends audio off the device. */
export interface SpeechRecognizer {
  /** Asks for permission if needed. `listener` is never called synchronously. */
  startRecognition(options: RecognitionOptions, listener: RecognitionListener): RecognitionTask;
  /** Asks the operating system to download its model of a language. May resolve before the download ends. */
  downloadLanguage(languageTag: string): Promise<void>;
}
