import { expect } from '@playwright/test';

import { generateJournal } from '../../dev/demo/generateJournal';
import { fillField, pressButton, saveRecords, test } from '../support/browser';

const getCard = (page, dateText) =>
  page.getByRole('button', { name: new RegExp(`^Session \\d+,.* ${dateText}`) }).first();

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await saveRecords(page, generateJournal({ seed: 1, sessionCounts: [1000] }));
  await pressButton(page, /build 1/);
  await pressButton(page, 'Timeline');
  await pressButton(page, /^2024: /);
  await expect(getCard(page, '3[01] Dec 2024')).toBeInViewport();
});

test('a bar scrolls to its period without mounting the cards on the way', async ({ page }) => {
  expect(await page.getByRole('button', { name: /^Session \d+,/ }).count()).toBeLessThan(20);
});

test('the scroll position survives an edit', async ({ page }) => {
  const card = getCard(page, '3[01] Dec 2024');
  await card.click();
  await fillField(page, 'Hours', '9');

  await pressButton(page, 'Save');

  await expect(card).toContainText('9 h');
  await expect(card).toBeInViewport();
});
