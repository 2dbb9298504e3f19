import { expect } from '@playwright/test';

import {
  chooseFiles,
  fillField,
  loadDemoData,
  pressButton,
  saveRecords,
  setSafeAreaInsets,
  test,
} from '../support/browser';
import { buildProject } from '../support/builders';
import { enlargeText } from '../support/largeText';

const KEYBOARD_HEIGHT = 260;

test('Resume shows the next step, last session and recent materials without scrolling at 390×844', async ({ page }) => {
  await loadDemoData(page);

  await pressButton(page, /^1\/72 Spitfire/);

  await expect(page.getByRole('checkbox', { name: /^Done/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Masking tape')).toBeInViewport({ ratio: 1 });
});

test.describe('Session (live) with more notes than fit on the screen', () => {
  test.beforeEach(async ({ page }) => {
    await saveRecords(page, { projects: [buildProject()] });
    await pressButton(page, /^Start session on/);
    for (let noteNumber = 1; noteNumber <= 12; noteNumber++) {
      await fillField(page, 'Note', `Note ${noteNumber}`);
      await pressButton(page, 'Add note');
    }
    await expect(page.getByText('Note 12')).toBeInViewport({ ratio: 1 });
  });

  test('shows the time and Pause in the header', async ({ page }) => {
    await expect(page.getByRole('timer').first()).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Pause' }).first()).toBeInViewport({ ratio: 1 });
  });

  test('scrolls to an added material', async ({ page }) => {
    await pressButton(page, 'Material');
    await fillField(page, 'Name', 'Primer');
    await pressButton(page, 'Add');

    await expect(page.getByRole('button', { name: 'Options for Primer' })).toBeInViewport({ ratio: 1 });
  });

  test('scrolls to an added photo', async ({ page }) => {
    await chooseFiles(page, 'Photo', ['dev/demo/pictures/table-top.jpg']);

    await expect(page.getByRole('button', { name: 'Photo 1' })).toBeInViewport({ ratio: 0.9 });
  });
});

test.describe('Session (live) at 320 pt with 200% text and an 80-character title', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    // A 320×568 phone has a 20 pt status bar and no home indicator.
    await setSafeAreaInsets(page, { top: 20, bottom: 0 });
    await saveRecords(page, { projects: [buildProject({ title: 'W'.repeat(80) })] });
    await pressButton(page, /^Start session on/);
    await pressButton(page, 'Pause');
    await enlargeText(page);
  });

  test('fits 23:59:59 beside the timer button', async ({ page }) => {
    await page.evaluate(() => {
      const { recordingStore, recordingActions } = globalThis.benchnote.stores;
      recordingActions.correctElapsedTime(recordingStore.getRecordings()[0].sessionId, 86_399);
    });

    const timeBox = await page.getByRole('timer', { name: '23:59:59' }).boundingBox();
    const buttonBox = await page.getByRole('button', { name: 'Continue' }).boundingBox();
    expect(timeBox.x + timeBox.width).toBeLessThan(buttonBox.x);
  });

  test('shows the focused field, and finishes on the first tap, in the space above a keyboard', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 - KEYBOARD_HEIGHT });
    await fillField(page, 'Note', 'Masked the canopy');
    await expect(page.getByRole('textbox', { name: 'Note' })).toBeInViewport({ ratio: 1 });

    await pressButton(page, 'Finish');

    await expect(page.getByRole('alert')).toHaveText('Session saved');
  });
});
