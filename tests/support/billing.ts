import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from './renderApp';
import { createTestDevice } from './testDevice';

/** Launches the app on `tier`. The other options set the state of the fake store. Returns the device. */
export async function launchOnTier(tier, { records, ...billingState } = {}) {
  const device = await createTestDevice(records);
  device.billing.setTier(tier);
  device.billing.state.setState(billingState);
  return launchApp(device);
}

export const openSettings = () => pressControl('tab', 'Settings');

export const queryUpgradeHeading = () => screen.queryByRole('heading', { name: 'Benchnote Pro' });
