import { act } from '@testing-library/react-native';

import { launchApp } from './renderApp';
import { createTestDevice } from './testDevice';

/** Delivers `url` to the running app. */
export const openLink = (device, url) => act(async () => device.linkSource.receiveUrl(url));

/** Launches the app from `url` on a new device that holds `records`. Returns that device. */
export async function launchFromLink(records, url) {
  const device = await createTestDevice(records);
  device.linkSource.receiveUrl(url);
  return launchApp(device);
}
