import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createEmulatorBackend } from './emulatorBackend';
import type { SyncControls } from './syncControls';
import type { SyncBackend } from '../../src/services/SyncBackend';

/** Connects to the emulators on the machine that serves the bundle. */
export function createDevEmulatorBackend(controls: SyncControls): SyncBackend {
  const options =
    Platform.OS === 'web'
      ? { host: window.location.hostname, persistence: browserLocalPersistence }
      : {
          host: new URL(`http://${Constants.expoConfig?.hostUri}`).hostname,
          persistence: getReactNativePersistence(AsyncStorage),
        };
  return createEmulatorBackend(controls, { appName: 'dev', ...options });
}
