import { screen } from '@testing-library/react-native';

import { launchApp } from './renderApp';
import { loadAppStores } from '../../src/store/appStores';

/** Makes the camera stay open, and deliver its photo only after a restart, as when Android kills the app behind it. */
export function deferCameraResult(device) {
  jest.spyOn(device.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  jest.spyOn(device.photoPicker, 'getPendingPhotos').mockResolvedValue(['file:///camera/1.jpg']);
}

/** Kills the app, applies `changeJournal` to its stores as a sync would, and launches it again. */
export async function restartAfterChange(device, changeJournal) {
  await screen.unmount();
  const stores = await loadAppStores(device);
  changeJournal(stores);
  await stores.storageStore.flushWrites();
  await launchApp(device);
}
