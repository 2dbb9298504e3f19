import { expect } from '@playwright/test';

import { chooseFiles, fillField, pressButton, test } from '../support/browser';

const getDecodedWidth = (image) => image.evaluate((element) => element.naturalWidth);

test('a session recorded across a reload appears on Resume', async ({ page }) => {
  await pressButton(page, 'New project');
  await fillField(page, 'Title', 'Walnut side table');
  await pressButton(page, 'Create project');
  await pressButton(page, 'Start session');
  await chooseFiles(page, 'Library', ['dev/demo/pictures/table-legs.jpg']);
  await page.getByRole('button', { name: 'Photo 1' }).waitFor();
  await fillField(page, 'Note', 'Tapered the legs');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Material');
  await fillField(page, 'Name', 'Danish oil');
  await fillField(page, 'Quantity', '2½');
  await fillField(page, 'Unit', 'ml');
  await pressButton(page, 'Add');
  await fillField(page, 'Note', 'Sanded to 240');
  await page.evaluate(() => globalThis.benchnote.stores.storageStore.flushWrites());

  await page.reload();
  await pressButton(page, /Session in progress/);
  await pressButton(page, 'Issue');
  await fillField(page, 'What needs fixing?', 'Tear-out on one leg');
  await pressButton(page, 'Add');
  await pressButton(page, 'Next step');
  await fillField(page, 'What comes next?', 'Glue up the base');
  await pressButton(page, 'Save');
  await pressButton(page, 'Finish');

  for (const expectedText of [
    'Glue up the base',
    'Tapered the legs Sanded to 240',
    'Danish oil · 2.5 ml',
    'Tear-out on one leg',
  ]) {
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeInViewport();
  }
  await expect
    .poll(() => getDecodedWidth(page.getByRole('button', { name: 'Open photo 1' }).locator('img')))
    .toBe(1200);
});
