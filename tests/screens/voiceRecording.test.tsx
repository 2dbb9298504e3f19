import { act, screen } from '@testing-library/react-native';

import { queryUpgradeHeading } from '../support/billing';
import { buildMaterialUse, buildProject, buildSession } from '../support/builders';
import { openProject } from '../support/flows';
import { advanceClock, advanceTime, fillField, pressButton, renderApp } from '../support/renderApp';
import {
  continueToReview,
  createVoiceDevice,
  openVoiceCapture,
  openVoiceReview,
  waitForPlayback,
} from '../support/voiceFlows';

const project = buildProject();
const TEXT_LABEL = 'How did the session go?';

const startCapture = async (speechState) =>
  openVoiceCapture(await createVoiceDevice({ projects: [project] }, speechState));
const getButton = (name) => screen.getByRole('button', { name });

it('opens Upgrade instead of listening on the free tier', async () => {
  const device = await renderApp({ projects: [project] });
  const startRecognition = jest.spyOn(device.speechRecognizer, 'startRecognition');
  await openProject();

  await pressButton('Voice capture, Pro');

  expect(queryUpgradeHeading()).toBeOnTheScreen();
  expect(startRecognition).not.toHaveBeenCalled();
});

it('shows the words and the time while listening', async () => {
  await startCapture();

  expect(screen.getByText('Sanded the hull.')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '0:05 of 3:00' })).toBeOnTheScreen();
});

it('passes the language and the known material names to the recognizer', async () => {
  const session = buildSession(project);
  const materialUses = [buildMaterialUse(session, 'Tamiya XF-1')];
  const device = await createVoiceDevice({ projects: [project], sessions: [session], materialUses });
  const startRecognition = jest.spyOn(device.speechRecognizer, 'startRecognition');

  await openVoiceCapture(device);

  expect(startRecognition.mock.calls[0][0]).toEqual({ languageTag: 'en-GB', contextualStrings: ['Tamiya XF-1'] });
});

it('keeps two final speech segments with a pause between them', async () => {
  await startCapture({ segments: ['Sanded the hull.', 'Drilled the deck.'] });

  await continueToReview();

  expect(getButton('Sanded the hull')).toBeOnTheScreen();
  expect(getButton('Drilled the deck')).toBeOnTheScreen();
});

it('opens the review at three minutes', async () => {
  await startCapture();

  advanceClock(180_000);
  await advanceTime(1000);

  expect(await screen.findByRole('button', { name: 'Sanded the hull' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/three minutes/);
});

it('continues the transcript after a call', async () => {
  const device = await startCapture({ mode: 'interrupted' });
  device.speechRecognizer.state.setState({ mode: 'speech', segments: ['Drilled the deck.'] });

  await pressButton('Record');
  await waitForPlayback();

  expect(screen.getByText('Sanded the hull. Drilled the deck.')).toBeOnTheScreen();
});

it('opens Upgrade instead of listening again after a lapse', async () => {
  const device = await startCapture({ mode: 'interrupted' });
  const startRecognition = jest.spyOn(device.speechRecognizer, 'startRecognition');
  await act(() => device.billing.setTier('lapsed'));

  await pressButton('Record');

  expect(queryUpgradeHeading()).toBeOnTheScreen();
  expect(startRecognition).not.toHaveBeenCalled();
});

it('carries the spoken words into typed entry', async () => {
  await startCapture();

  await pressButton('Type instead');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Sanded the hull.');
});

it('explains unavailable recognition and sorts typed text', async () => {
  await startCapture({ mode: 'unavailable' });
  expect(screen.getByText('Speech isn’t available here')).toBeOnTheScreen();

  await fillField(TEXT_LABEL, 'Drilled the deck.');
  await continueToReview('Review');

  expect(getButton('Drilled the deck')).toBeOnTheScreen();
});

it('refuses typed text above 5,000 characters', async () => {
  await startCapture({ mode: 'unavailable' });

  await fillField(TEXT_LABEL, 'a'.repeat(5001));

  expect(screen.getByRole('alert')).toHaveTextContent('This can be up to 5,000 characters.');
  expect(getButton('Review')).toBeDisabled();
});

it('listens after a missing language is downloaded', async () => {
  await startCapture({ mode: 'languageMissing' });

  await pressButton('Download language');
  await pressButton('Speak');
  await waitForPlayback();

  expect(screen.getByText('Sanded the hull.')).toBeOnTheScreen();
});

it('links to the settings when the permission is denied', async () => {
  const device = await startCapture({ mode: 'denied' });

  await pressButton('Open settings');

  expect(device.system.openedUrls).toEqual(['app-settings:']);
});

it('tries again after silence', async () => {
  const device = await startCapture({ mode: 'silence' });
  await pressButton('Stop recording');
  await screen.findByRole('heading', { name: 'Didn’t catch anything' });
  device.speechRecognizer.state.setState({ mode: 'speech' });

  await pressButton('Try again');
  await waitForPlayback();

  expect(screen.getByText('Sanded the hull.')).toBeOnTheScreen();
});

it('stops listening and closes without asking when nothing was heard', async () => {
  const device = await startCapture({ mode: 'silence' });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  expect(device.system.isScreenKeptOn()).toBe(false);
});

it('asks before closing once something was heard', async () => {
  await startCapture();

  await pressButton('Close');
  await pressButton('Keep it');

  expect(screen.getByText('Sanded the hull.')).toBeOnTheScreen();
});

it.each(['de-DE', 'en-GB'])('puts German text under work in the locale %s, and says why', async (languageTag) => {
  const text = 'Rumpf geschliffen. Das Problem ist der Kiel.';
  const device = await createVoiceDevice({ projects: [project] }, { segments: [text] });
  device.locale.languageTag = languageTag;

  await openVoiceReview(device);

  expect(getButton(text)).toBeOnTheScreen();
  expect(screen.getByText('No issues')).toBeOnTheScreen();
  expect(screen.getByText('Sorting works in English')).toBeOnTheScreen();
});
