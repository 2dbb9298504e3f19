import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { createFirebaseBackend, createFirestore, type Authorization } from './firebaseBackend';
import type { SyncBackend } from '../../services/SyncBackend';

/** The value of `extra.sync` in app.config.js. */
export interface SyncSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  googleWebClientId: string;
}

export function createPhoneBackend({ googleWebClientId, ...firebaseOptions }: SyncSettings): SyncBackend {
  /** Each module is imported on demand, because its native part is used on one platform only. */
  async function requestAuthorization(): Promise<Authorization> {
    return Platform.OS === 'ios'
      ? (await import('./appleAuthorization')).requestAppleAuthorization(firebaseOptions.apiKey)
      : (await import('./googleAuthorization')).requestGoogleAuthorization(googleWebClientId);
  }

  const app = initializeApp(firebaseOptions);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return createFirebaseBackend(auth, createFirestore(app), requestAuthorization);
}
