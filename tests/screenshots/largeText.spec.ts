import { loadDemoData, pressButton, test } from '../support/browser';
import { captureScreen } from '../support/captureScreen';
import { enlargeText } from '../support/largeText';

async function captureWithLargeText(page, name, readyButtonName) {
  await page.getByRole('button', { name: readyButtonName }).first().waitFor();
  await enlargeText(page);
  await captureScreen(page, `large-text-${name}`);
}

test('200% text in the journal', async ({ page }) => {
  await loadDemoData(page);
  await captureWithLargeText(page, 'projects', /^Archived/);
  await pressButton(page, /^1\/72 Spitfire/);
  await captureWithLargeText(page, 'resume', 'Timeline');
  await pressButton(page, 'Start session');
  await captureWithLargeText(page, 'live', 'Finish');
  await pressButton(page, 'Material');
  await captureWithLargeText(page, 'material', /^Use /);
  await page.keyboard.press('Escape');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Timeline');
  await captureWithLargeText(page, 'timeline', /^Session 11,/);
  await pressButton(page, /^Session 12,/);
  await captureWithLargeText(page, 'session-edit', 'Save');
});

test('200% text in the account and paid features', async ({ page }) => {
  await loadDemoData(page);
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('walnut');
  await captureWithLargeText(page, 'search', /^Walnut side table/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithLargeText(page, 'settings', 'Upgrade');
  await pressButton(page, /^Sync off/);
  await captureWithLargeText(page, 'sync', /^Sign in/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await pressButton(page, /^1\/72 Spitfire/);
  await pressButton(page, 'Project options');
  await pressButton(page, /^Report/);
  await captureWithLargeText(page, 'upgrade', 'Start free trial');
  await pressButton(page, 'Start free trial');
  await captureWithLargeText(page, 'report', /^Create PDF/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Voice capture');
  await page.getByText(/minutes spraying/).waitFor();
  await captureWithLargeText(page, 'voice', 'Stop recording');
  await pressButton(page, 'Stop recording');
  await captureWithLargeText(page, 'voice-review', 'Save');
});
