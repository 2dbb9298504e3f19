import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceMediaStore } from './deviceMediaStore';
import { onNetworkChange } from './onNetworkChange';
import type { SyncSettings } from './phoneBackend';
import { signInButtons } from './signInButtons';
import type { SyncBackend } from '../../services/SyncBackend';
import type { SyncProvider, SyncServices } from '../../services/SyncServices';
import { createFileStore } from '../fileStore';

function createSyncProvider(settings: SyncSettings): SyncProvider {
  let backend: SyncBackend | undefined;
  return {
    identityProviderName: Platform.OS === 'ios' ? 'Apple' : 'Google',
    async loadBackend() {
      const { createPhoneBackend } = await import('./phoneBackend');
      backend ??= createPhoneBackend(settings);
      return backend;
    },
  };
}

export function createPhoneSyncServices(): SyncServices {
  const settings: SyncSettings | undefined = Constants.expoConfig?.extra?.sync;
  return {
    syncProvider: settings === undefined ? null : createSyncProvider(settings),
    signInButtons,
    mediaStore: createDeviceMediaStore(createFileStore(Paths.document)),
    onNetworkChange,
  };
}
