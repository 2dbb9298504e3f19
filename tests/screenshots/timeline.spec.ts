import { fillField, loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { buildProject } from '../support/builders';
import { captureScreen } from '../support/captureScreen';
import { restartPreview } from '../support/restartPreview';

async function openDemoTimeline(page) {
  await loadDemoData(page);
  await pressButton(page, /^1\/72 Spitfire/);
  await pressButton(page, 'Timeline');
}

test('empty timeline', async ({ page }) => {
  await saveRecords(page, { projects: [buildProject({ title: 'Walnut side table' })] });
  await pressButton(page, /^Walnut side table/);
  await pressButton(page, 'Timeline');
  await captureScreen(page, 'timeline-empty');
  await pressButton(page, 'All photos');
  await captureScreen(page, 'photos-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a past session');
  await captureScreen(page, 'session-past');
});

test('timeline and photos', async ({ page }) => {
  await openDemoTimeline(page);
  await captureScreen(page, 'timeline');
  await page
    .getByRole('button', { name: /^Week of/ })
    .nth(4)
    .click();
  await captureScreen(page, 'timeline-scrolled');
  await pressButton(page, 'All photos');
  await captureScreen(page, 'photos');
  await pressButton(page, /^Photo: /);
  await captureScreen(page, 'viewer');
});

test('session edit', async ({ page }) => {
  await openDemoTimeline(page);
  await pressButton(page, /^Session 12,/);
  await captureScreen(page, 'session-edit');
  await pressButton(page, /^Started/);
  await captureScreen(page, 'session-edit-date');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Project: /);
  await captureScreen(page, 'session-edit-move');
  await page.keyboard.press('Escape');
  await fillField(page, 'Hours', '25');
  await pressButton(page, 'Back');
  await captureScreen(page, 'session-edit-discard');
});

test('restored session edit', async ({ page }) => {
  await openDemoTimeline(page);
  await pressButton(page, /^Session 12,/);
  await fillField(page, 'Notes', 'Decals on. The left wheel needs another night to set.');
  await restartPreview(page);
  await captureScreen(page, 'session-edit-restored');
  await page.evaluate(() => {
    const { sessionActions, unsavedFormStore } = globalThis.benchnote.stores;
    sessionActions.deleteSession(unsavedFormStore.getForms()[0].id);
  });
  await captureScreen(page, 'session-edit-deleted');
});
