import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createControlledSyncServices } from './controlledSyncServices';
import { createMemoryBackend } from './memoryBackend';
import { createMemoryServer } from './memoryServer';
import { createSyncControls } from './syncControls';
import type { DeviceServices } from '../../src/services/Services';
import type { SyncBackend } from '../../src/services/SyncBackend';

type BackendName = 'emulators' | 'memory';

const BACKEND_STORAGE_KEY = 'dev:syncBackend';

/** `npm run dev` sets the variable; `npm run dev:app` and the exported preview have no emulators. */
const HAS_EMULATORS = process.env.EXPO_PUBLIC_FIREBASE_EMULATORS === '1';
export const BACKEND_NAMES: BackendName[] = HAS_EMULATORS ? ['emulators', 'memory'] : ['memory'];

export async function createDevSync({ keyValueStorage }: DeviceServices) {
  const [storedEntry] = await keyValueStorage.multiGet([BACKEND_STORAGE_KEY]);
  const selection = createStore<{ backendName: BackendName }>(() => ({
    backendName: HAS_EMULATORS && storedEntry?.[1] !== 'memory' ? 'emulators' : 'memory',
  }));
  selection.subscribe(({ backendName }) => keyValueStorage.multiSet([[BACKEND_STORAGE_KEY, backendName]]));

  const controls = createSyncControls();
  const memoryServer = createMemoryServer();
  const memoryBackend = createMemoryBackend(memoryServer, controls);
  let emulatorBackend: SyncBackend | undefined;

  async function loadBackend(): Promise<SyncBackend> {
    if (selection.getState().backendName === 'memory') return memoryBackend;
    const { createDevEmulatorBackend } = await import('./devEmulatorBackend');
    emulatorBackend ??= createDevEmulatorBackend(controls);
    return emulatorBackend;
  }

  const services = createControlledSyncServices(controls, loadBackend, Platform.OS === 'android' ? 'Google' : 'Apple');
  return { services, controls, selection, memoryServer };
}
