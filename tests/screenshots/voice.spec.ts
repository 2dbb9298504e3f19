import { readdirSync } from 'node:fs';

import { chooseFiles, fillField, pressButton, saveRecords, test } from '../support/browser';
import { buildMaterialUse, buildNextStep, buildProject, buildSession } from '../support/builders';
import { captureScreen } from '../support/captureScreen';
import { restartPreview } from '../support/restartPreview';

const PICTURE_PATHS = readdirSync('dev/demo/pictures')
  .filter((name) => name.endsWith('.jpg'))
  .map((name) => `dev/demo/pictures/${name}`);
const TEXT_LABEL = 'How did the session go?';
const project = buildProject({ title: '1/72 Spitfire' });

const setTier = (page, tier) => page.evaluate((name) => globalThis.benchnote.fakes.billing.setTier(name), tier);
const setSpeech = (page, speechState) =>
  page.evaluate((state) => globalThis.benchnote.fakes.voice.state.setState(state), speechState);

async function openCapture(page, speechState = {}) {
  await setSpeech(page, speechState);
  await pressButton(page, 'Voice capture');
}

async function reviewTypedText(page, text) {
  await openCapture(page, { mode: 'unavailable' });
  await fillField(page, TEXT_LABEL, text);
  await pressButton(page, 'Review');
}

test.beforeEach(async ({ page }) => {
  const session = buildSession(project, { start: '2026-03-02T19:10Z' });
  await saveRecords(page, {
    projects: [project],
    sessions: [session],
    materialUses: [buildMaterialUse(session, 'Matt varnish')],
    nextSteps: [buildNextStep(project, 'Spray the matt coat')],
  });
  await setTier(page, 'paid');
  await pressButton(page, /^1\/72 Spitfire/);
});

test('record and pause', async ({ page }) => {
  await openCapture(page);
  await page.getByText('aerial wire').waitFor();
  await captureScreen(page, 'voice-recording');
  await pressButton(page, 'Type instead');
  await captureScreen(page, 'voice-typing');
  await setSpeech(page, { mode: 'interrupted', segments: ['The decals are'] });
  await pressButton(page, 'Speak');
  await page.getByText('Recording paused').waitFor();
  await captureScreen(page, 'voice-paused');
});

test('review and save', async ({ page }) => {
  await openCapture(page);
  await page.getByText('aerial wire').waitFor();
  await pressButton(page, 'Stop recording');
  await captureScreen(page, 'voice-review');
  await pressButton(page, 'Transcript');
  await captureScreen(page, 'voice-transcript');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Options for/);
  await captureScreen(page, 'voice-item-menu');
  await page.keyboard.press('Escape');
  await chooseFiles(page, 'Library', PICTURE_PATHS.slice(0, 11));
  await page.getByRole('button', { name: 'Library' }).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Photo 10', exact: true }).waitFor();
  await pressButton(page, 'Camera');
  await captureScreen(page, 'voice-photo-limit');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'voice-discard');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Save');
  await page.getByText('Session saved').waitFor();
  await captureScreen(page, 'voice-saved');
});

test('restored capture', async ({ page }) => {
  await openCapture(page);
  await page.getByText('aerial wire').waitFor();
  await restartPreview(page);
  await captureScreen(page, 'voice-typing-restored');
  await pressButton(page, 'Review');
  await chooseFiles(page, 'Library', PICTURE_PATHS.filter((path) => path.includes('spitfire')).slice(0, 2));
  await page.getByRole('button', { name: 'Photo 2', exact: true }).waitFor();
  await restartPreview(page);
  await captureScreen(page, 'voice-review-restored');
  await page.evaluate((projectId) => globalThis.benchnote.stores.projectActions.deleteProject(projectId), project.id);
  await captureScreen(page, 'voice-review-deleted');
  await page.getByRole('button', { name: 'Library' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'voice-review-photos');
});

test('nothing recorded', async ({ page }) => {
  await openCapture(page, { mode: 'silence' });
  await captureScreen(page, 'voice-listening');
  await page.getByText('Didn’t catch anything').waitFor();
  await captureScreen(page, 'voice-silence');
  for (const [mode, name] of [
    ['denied', 'voice-denied'],
    ['failed', 'voice-failed'],
    ['languageMissing', 'voice-language-missing'],
  ]) {
    await setSpeech(page, { mode });
    await pressButton(page, 'Try again');
    await captureScreen(page, name);
  }
  await setSpeech(page, { mode: 'unavailable' });
  await pressButton(page, 'Speak');
  await captureScreen(page, 'voice-unavailable');
});

test('time limit', async ({ page }) => {
  // The fake clock cannot clear a timer that was created before it was installed.
  await page.clock.install();
  await openCapture(page);
  await page.getByText('aerial wire').waitFor();
  await page.clock.setSystemTime(Date.now() + 180_000);
  await page.getByRole('heading', { name: 'Review' }).waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'voice-time-limit');
});

test('work that is too long', async ({ page }) => {
  const sentences = Array.from(
    { length: 50 },
    (_, index) => `Sanded panel ${index + 1} along the root of the left wing.`,
  );
  await reviewTypedText(page, sentences.join(' '));
  await captureScreen(page, 'voice-too-long');
});

test('project archived during the review', async ({ page }) => {
  await reviewTypedText(page, 'Sanded the wing root.');
  await captureScreen(page, 'voice-review-short');
  await saveRecords(page, { projects: [{ ...project, status: 'archived' }] });
  await pressButton(page, 'Save');
  await captureScreen(page, 'voice-archived');
  await pressButton(page, 'Unarchive');
  await page.getByText('Session saved').waitFor();
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('unsorted review', async ({ page }) => {
    await reviewTypedText(page, 'Mattlack aufgetragen. Als Nächstes die Kanzel demaskieren.');
    await captureScreen(page, 'voice-other-language');
  });
});

test('review during a session in progress', async ({ page }) => {
  await pressButton(page, 'Start session');
  await pressButton(page, 'Minimize');
  await reviewTypedText(page, 'Sprayed the matt coat. Used three ml of matt varnish.');
  await captureScreen(page, 'voice-review-in-session');
});
