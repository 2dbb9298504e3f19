import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TEST_NOW } from './builders';
import { createTestDevice } from './testDevice';
import { App } from '../../src/App';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));
afterEach(() => jest.useRealTimers());

/** Launches the app on `device`, and waits for its first screen. */
export async function launchApp(device) {
  await render(<App services={device} />);
  await screen.findAllByRole('heading');
  return device;
}

/** Launches the app on a new device that holds `records`. Returns that device. */
export const renderApp = async (records, options) => launchApp(await createTestDevice(records, options));

/** Kills the app, without a background event, and launches it again `downtimeMs` later. */
export async function restartApp(device, downtimeMs = 0) {
  await screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp(device);
}

/** Advances the clock and runs the timers that fall due. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances the clock without running any timer, as when the phone is locked. */
export const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

export const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
