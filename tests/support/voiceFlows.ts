import { screen } from '@testing-library/react-native';

import { openProject } from './flows';
import { advanceTime, launchApp, pressButton } from './renderApp';
import { createTestDevice, readStoredJournal } from './testDevice';

/** Long enough for the fake recognizer to play 25 words. */
const PLAYBACK_DURATION_MS = 6000;
/** Longer than a double tap. */
const STEP_DELAY_MS = 500;

/** Returns a paid device whose fake recognizer has `speechState`. */
export async function createVoiceDevice(records, speechState = {}) {
  const device = await createTestDevice(records);
  device.billing.setTier('paid');
  device.speechRecognizer.state.setState({ segments: ['Sanded the hull.'], ...speechState });
  return device;
}

export const waitForPlayback = () => advanceTime(PLAYBACK_DURATION_MS);

export async function openVoiceCapture(device) {
  await launchApp(device);
  await openProject();
  await pressButton('Voice capture');
  await waitForPlayback();
  return device;
}

/** Presses the button that ends recording or typing, and waits for the review. */
export async function continueToReview(buttonName = 'Stop recording') {
  await pressButton(buttonName);
  await advanceTime(STEP_DELAY_MS);
  await screen.findByRole('heading', { name: 'Review' });
}

export async function openVoiceReview(device) {
  await openVoiceCapture(device);
  await continueToReview();
  return device;
}

/** Presses the button that saves, waits for Resume, and returns the stored journal. */
export async function saveVoiceReview(device, buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Start session' });
  return readStoredJournal(device);
}
