import { createStore } from 'zustand/vanilla';

import type { Services } from '../../src/services/Services';

type FaultableServices = Pick<Services, 'keyValueStorage' | 'imageEncoder' | 'photoPicker'>;

/** Wraps storage and the camera so that a full disk and a denied permission can be switched on. */
export function createDeviceFaults({ keyValueStorage, imageEncoder, photoPicker }: FaultableServices) {
  const state = createStore(() => ({ isDiskFull: false, isCameraDenied: false }));

  async function writeToDisk<Result>(writeData: () => Promise<Result>): Promise<Result> {
    if (state.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
    return writeData();
  }

  const services: FaultableServices = {
    keyValueStorage: {
      ...keyValueStorage,
      multiSet: (entries) => writeToDisk(() => keyValueStorage.multiSet(entries)),
    },
    imageEncoder: { encodeJpeg: (...args) => writeToDisk(() => imageEncoder.encodeJpeg(...args)) },
    photoPicker: {
      ...photoPicker,
      takePhoto: async () => (state.getState().isCameraDenied ? { status: 'denied' } : photoPicker.takePhoto()),
    },
  };
  return { state, services };
}
