import { loadDemoData, pressButton, test } from '../support/browser';
import { captureScreen } from '../support/captureScreen';
import { enlargeText } from '../support/largeText';

test('200% text', async ({ page }) => {
  async function captureWithLargeText(name, readyButtonName) {
    await page.getByRole('button', { name: readyButtonName }).first().waitFor();
    await enlargeText(page);
    await captureScreen(page, `large-text-${name}`);
  }

  await loadDemoData(page);
  await captureWithLargeText('projects', /^Archived/);
  await pressButton(page, /^1\/72 Spitfire/);
  await captureWithLargeText('resume', 'Timeline');
  await pressButton(page, 'Start session');
  await captureWithLargeText('live', 'Finish');
  await pressButton(page, 'Material');
  await captureWithLargeText('material', /^Use /);
  await page.keyboard.press('Escape');
  await pressButton(page, 'Minimize');
  await pressButton(page, 'Timeline');
  await captureWithLargeText('timeline', /^Session 11,/);
  await pressButton(page, /^Session 12,/);
  await captureWithLargeText('session-edit', 'Save');
});
