import { requireNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { rankLocales } from '../../lib/speech/rankLocales';

/** Android 13. Below it, `requiresOnDeviceRecognition` only sets EXTRA_PREFER_OFFLINE, which a recognizer may ignore. */
const MIN_ANDROID_API_LEVEL = 33;

/** Implemented in modules/on-device-speech, for iOS only. */
interface OnDeviceSpeechModule {
  supportsLocale(localeIdentifier: string): Promise<boolean>;
}

const hasAndroidOnDeviceRecognizer = () => Platform.OS === 'android' && Platform.Version >= MIN_ANDROID_API_LEVEL;

/**
 * On iOS, `installedLocales` also lists the locales that need Apple's servers, and for those the library drops
 * `requiresOnDeviceRecognition` without an error. Its own support check covers only the default locale.
 */
async function isRecognizedOnDevice(installedLocale: string): Promise<boolean> {
  if (Platform.OS !== 'ios') return hasAndroidOnDeviceRecognizer();
  return requireNativeModule<OnDeviceSpeechModule>('OnDeviceSpeech').supportsLocale(installedLocale);
}

/** Returns the locale closest to `languageTag` whose audio stays on the device, or `null`. */
export async function findOnDeviceLocale(languageTag: string): Promise<string | null> {
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  for (const locale of rankLocales(languageTag, installedLocales)) {
    if (await isRecognizedOnDevice(locale)) return locale;
  }
  return null;
}

/** Returns the locale closest to `languageTag` whose model the app can ask Android to download, or `null`. */
export async function findDownloadableLocale(languageTag: string): Promise<string | null> {
  if (!hasAndroidOnDeviceRecognizer()) return null;
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return rankLocales(languageTag, locales)[0] ?? null;
}
