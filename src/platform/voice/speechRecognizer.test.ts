import { requireNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import { speechRecognizer } from './speechRecognizer';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const LOCALES = ['en-GB', 'en-US', 'pl-PL'];
let nativeEvents;
let listener;

beforeEach(() => {
  nativeEvents = new EventEmitter();
  listener = { onStart: jest.fn(), onResult: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  Object.assign(nativeModule, {
    start: jest.fn(),
    abort: jest.fn(() => nativeEvents.emit('end')),
    androidTriggerOfflineModelDownload: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    addListener(eventName, handleEvent) {
      nativeEvents.on(eventName, handleEvent);
      return { remove: () => nativeEvents.off(eventName, handleEvent) };
    },
  });
  mockIos(['en-GB']);
});

/** As in the library's Swift source, every supported locale is reported as installed. */
function mockIos(onDeviceLocales) {
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
  nativeModule.getSupportedLocales = async () => ({ locales: LOCALES, installedLocales: LOCALES });
  requireNativeModule.mockReturnValue({ supportsLocale: async (locale) => onDeviceLocales.includes(locale) });
}

function mockAndroid(apiLevel, installedLocales) {
  Object.assign(Platform, { OS: 'android', Version: apiLevel });
  nativeModule.getSupportedLocales = async () => ({ locales: LOCALES, installedLocales });
}

async function startRecognition(languageTag = 'en-GB') {
  const task = speechRecognizer.startRecognition({ languageTag, contextualStrings: ['XF-1'] }, listener);
  await flushPromises();
  return task;
}

function expectRefusal(expectedFailure) {
  expect(nativeModule.start).not.toHaveBeenCalled();
  expect(listener.onEnd.mock.calls).toEqual([[expectedFailure]]);
}

function expectOnDeviceStart(lang) {
  expect(nativeModule.start.mock.calls).toEqual([
    [expect.objectContaining({ lang, requiresOnDeviceRecognition: true, contextualStrings: ['XF-1'] })],
  ]);
}

describe('on iOS', () => {
  it('does not start in a locale that needs the network, though another locale is on the device', async () => {
    await startRecognition('pl-PL');

    expectRefusal('unavailable');
  });

  it('does not start if the support check fails', async () => {
    requireNativeModule.mockReturnValue({ supportsLocale: () => Promise.reject(new Error('Native call failed')) });

    await startRecognition();

    expectRefusal('failed');
  });

  it('starts in the exact locale that passed the support check', async () => {
    mockIos(['en-US']);

    await startRecognition('en-GB');

    expectOnDeviceStart('en-US');
  });
});

describe('the iOS audio session', () => {
  const DEACTIVATION_ARGS = [false, { notifyOthersOnDeactivation: true }];

  it('is deactivated once when recognition ends', async () => {
    await startRecognition();

    nativeEvents.emit('end');
    nativeEvents.emit('end');

    expect(nativeModule.setAudioSessionActiveIOS.mock.calls).toEqual([DEACTIVATION_ARGS]);
  });

  it('is deactivated after an abort', async () => {
    (await startRecognition()).abort();

    expect(nativeModule.setAudioSessionActiveIOS.mock.calls).toEqual([DEACTIVATION_ARGS]);
  });

  it('can refuse deactivation without an uncaught error', async () => {
    nativeModule.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('Session deactivation failed');
    });
    await startRecognition();

    expect(() => nativeEvents.emit('end')).not.toThrow();
  });
});

describe('on Android', () => {
  it('does not start below API 33, even in an installed locale', async () => {
    mockAndroid(32, ['en-GB']);

    await startRecognition();

    expectRefusal('unavailable');
  });

  it('does not start in a language that is not installed', async () => {
    mockAndroid(33, ['pl-PL']);

    await startRecognition();

    expectRefusal('languageMissing');
  });

  it('starts from API 33 in an installed locale', async () => {
    mockAndroid(33, ['en-GB']);

    await startRecognition();

    expectOnDeviceStart('en-GB');
  });

  it('downloads the closest supported locale', async () => {
    mockAndroid(34, []);

    await speechRecognizer.downloadLanguage('en-DE');

    expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
  });
});

it('does not start without the microphone permission', async () => {
  nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  await startRecognition();

  expectRefusal('denied');
});

it('does not start after an abort during the permission prompt', async () => {
  let resolvePermission;
  nativeModule.requestMicrophonePermissionsAsync.mockReturnValue(
    new Promise((resolve) => (resolvePermission = resolve)),
  );

  (await startRecognition()).abort();
  resolvePermission({ granted: true });
  await flushPromises();

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('aborts native recognition without calling the listener', async () => {
  (await startRecognition()).abort();

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

it.each([
  ['interrupted', null],
  ['no-speech', null],
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
  ['audio-capture', 'failed'],
])('ends once after the error %s, with the failure %s', async (error, expectedFailure) => {
  await startRecognition();

  nativeEvents.emit('error', { error });
  nativeEvents.emit('end');

  expect(listener.onEnd.mock.calls).toEqual([[expectedFailure]]);
});

it.each([
  [[{ transcript: 'Primed' }], 'Primed'],
  [[], ''],
])('reads the text of the results %j', async (results, expectedText) => {
  await startRecognition();

  nativeEvents.emit('result', { results, isFinal: true });

  expect(listener.onResult).toHaveBeenCalledWith({ text: expectedText, isFinal: true });
});

it('scales the volume to [0, 1]', async () => {
  await startRecognition();

  for (const value of [-2, 5, 12]) nativeEvents.emit('volumechange', { value });

  expect(listener.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});
