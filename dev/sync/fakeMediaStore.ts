import { simulateFault, type SyncControls } from './syncControls';
import type { MediaStore } from '../../src/services/MediaStore';

/** Keeps bytes in `files`, by photo id. Devices that share `files` see each other's photos. */
export function createFakeMediaStore(controls: SyncControls, files = new Map<string, Uint8Array>()): MediaStore {
  async function simulateRequest(): Promise<void> {
    const { mediaMode } = controls.getState();
    if (mediaMode !== 'device') await simulateFault(mediaMode);
  }

  return {
    isRemote: () => controls.getState().mediaMode !== 'device',
    put: (photoId, bytes) => simulateRequest().then(() => void files.set(photoId, bytes)),
    get: (photoId) => simulateRequest().then(() => files.get(photoId) ?? null),
    remove: (photoId) => simulateRequest().then(() => void files.delete(photoId)),
  };
}
