import { readdirSync } from 'node:fs';

import { chooseFiles, fillField, loadDemoData, pressButton, test } from '../support/browser';
import { captureScreen } from '../support/captureScreen';

const PICTURE_PATHS = readdirSync('dev/demo/pictures')
  .filter((name) => name.startsWith('spitfire'))
  .map((name) => `dev/demo/pictures/${name}`);

const setDeviceFaults = (page, faults) =>
  page.evaluate((state) => globalThis.benchnote.fakes.deviceFaults.state.setState(state), faults);

async function setElapsedTime(page, hours, minutes) {
  await page.getByRole('timer').click();
  await fillField(page, 'Hours', hours);
  await fillField(page, 'Minutes', minutes);
  await pressButton(page, 'Set time');
}

test.beforeEach(async ({ page }) => {
  await loadDemoData(page);
  await pressButton(page, /^Start session on/);
});

test('live session', async ({ page }) => {
  await captureScreen(page, 'live-empty');
  await setElapsedTime(page, '0', '42');
  await chooseFiles(page, 'Library', PICTURE_PATHS.slice(0, 2));
  await fillField(page, 'Note', 'Two light coats at 18 psi, ten minutes apart');
  await pressButton(page, 'Add note');
  await pressButton(page, 'Material');
  await pressButton(page, /^Use /);
  await captureScreen(page, 'live-material');
  await pressButton(page, 'Done');
  await pressButton(page, 'Issue');
  await fillField(page, 'What needs fixing?', 'Dust speck on the right wing');
  await pressButton(page, 'Add');
  await captureScreen(page, 'live');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'resume-finished');
});

test('next step and pause', async ({ page }) => {
  await pressButton(page, 'Next step');
  await fillField(page, 'What comes next?', 'Rig the aerial wire');
  await captureScreen(page, 'live-next-step');
  await pressButton(page, 'Save');
  await setElapsedTime(page, '25', '59');
  await captureScreen(page, 'live-time-error');
  await fillField(page, 'Hours', '23');
  await pressButton(page, 'Set time');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'live-paused');
});

test('faults', async ({ page }) => {
  await setDeviceFaults(page, { isCameraDenied: true });
  await pressButton(page, 'Photo');
  await captureScreen(page, 'live-camera-denied');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Material');
  await fillField(page, 'Quantity', 'a lot');
  await pressButton(page, 'Add');
  await captureScreen(page, 'live-material-error');
  await page.keyboard.press('Escape');
  await setDeviceFaults(page, { isDiskFull: true });
  await fillField(page, 'Note', 'Sanded the wing root. '.repeat(95));
  await captureScreen(page, 'live-disk-full');
});

test('timer left running', async ({ page }) => {
  await setElapsedTime(page, '1', '10');
  await page.clock.setSystemTime(Date.now() + 12 * 3_600_000);
  await page.getByRole('heading', { name: 'Your timer kept running' }).waitFor();
  await captureScreen(page, 'live-idle');
});

test('long session, its menu and its Resume', async ({ page }) => {
  for (const part of ['canopy', 'spinner', 'wheels', 'exhausts', 'rudder', 'flaps', 'aerial mast', 'pitot tube']) {
    await fillField(page, 'Note', `Painted the ${part}`);
    await pressButton(page, 'Add note');
  }
  await captureScreen(page, 'live-scrolled');
  await pressButton(page, 'Session options');
  await captureScreen(page, 'live-menu');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Minimize');
  await pressButton(page, /^1\/72 Spitfire/);
  await captureScreen(page, 'resume-running');
  await pressButton(page, 'Continue session');
  await pressButton(page, 'Finish');
  await pressButton(page, '+2 more');
  await captureScreen(page, 'resume-steps');
});

test('photos that the picker is still loading', async ({ page }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Library');
  await fileChooser;
  await captureScreen(page, 'live-photo-loading');
});
