import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { findDownloadableLocale, findOnDeviceLocale } from './onDeviceLocales';
import type {
  RecognitionFailure,
  RecognitionListener,
  RecognitionOptions,
  RecognitionTask,
  SpeechRecognizer,
} from '../../services/SpeechRecognizer';
import type { Unsubscribe } from '../../services/System';

const LEVEL_INTERVAL_MS = 100;
/** The library reports volume in [-2, 10]. Values below 0 are inaudible. */
const MAX_VOLUME = 10;

function getFailure(errorCode: ExpoSpeechRecognitionErrorCode): RecognitionFailure | null {
  switch (errorCode) {
    case 'no-speech':
    case 'speech-timeout':
    case 'interrupted':
      return null;
    case 'not-allowed':
      return 'denied';
    case 'language-not-supported':
      return 'unavailable';
    case 'service-not-allowed':
      // ERROR_INSUFFICIENT_PERMISSIONS on Android; missing assets or disabled dictation on iOS.
      return Platform.OS === 'android' ? 'denied' : 'unavailable';
    default:
      return 'failed';
  }
}

function addNativeListeners({ onStart, onResult, onLevel, onEnd }: RecognitionListener): Unsubscribe {
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => onStart()),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
      onResult({ text: results[0]?.transcript ?? '', isFinal }),
    ),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
      onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME))),
    ),
    // Every error ends recognition, and iOS sends no "end" after an error in creating the recognizer.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => onEnd(getFailure(error))),
    ExpoSpeechRecognitionModule.addListener('end', () => onEnd(null)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * On iOS the library activates the audio session, which pauses other apps' audio, and never deactivates it. It sends
 * "end" once the audio engine has stopped, also after an error or an abort.
 */
function deactivateAudioSessionOnEnd(): void {
  const subscription = ExpoSpeechRecognitionModule.addListener('end', () => {
    subscription.remove();
    try {
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // AVAudioSession throws while it is busy. Other audio then stays paused; the transcript is unaffected.
    }
  });
}

function startRecognition(
  { languageTag, contextualStrings }: RecognitionOptions,
  listener: RecognitionListener,
): RecognitionTask {
  let status: 'preparing' | 'running' | 'ended' = 'preparing';
  let removeNativeListeners: Unsubscribe | undefined;
  const hasEnded = () => status === 'ended';

  function endTask(failure: RecognitionFailure | null): void {
    if (hasEnded()) return;
    status = 'ended';
    removeNativeListeners?.();
    listener.onEnd(failure);
  }

  function abortTask(): void {
    removeNativeListeners?.();
    if (status === 'running') ExpoSpeechRecognitionModule.abort();
    status = 'ended';
  }

  async function runTask(): Promise<void> {
    const lang = await findOnDeviceLocale(languageTag);
    if (lang === null) return endTask((await findDownloadableLocale(languageTag)) ? 'languageMissing' : 'unavailable');
    if (hasEnded()) return;

    // The speech permission of iOS authorizes sending audio to Apple, so it is never requested.
    const permission = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (!permission.granted) return endTask('denied');
    if (hasEnded()) return;

    status = 'running';
    removeNativeListeners = addNativeListeners({ ...listener, onEnd: endTask });
    if (Platform.OS === 'ios') deactivateAudioSessionOnEnd();
    ExpoSpeechRecognitionModule.start({
      lang,
      contextualStrings,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
    });
  }

  runTask().catch(() => endTask('failed'));
  return { stop: () => ExpoSpeechRecognitionModule.stop(), abort: abortTask };
}

async function downloadLanguage(languageTag: string): Promise<void> {
  const locale = await findDownloadableLocale(languageTag);
  if (locale === null) throw new Error(`No downloadable speech model for languageTag ${languageTag}`);
  await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
}

export const speechRecognizer: SpeechRecognizer = { startRecognition, downloadLanguage };
