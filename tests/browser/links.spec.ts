import { expect } from '@playwright/test';

import { pressButton, saveRecords, test } from '../support/browser';
import { buildProject } from '../support/builders';

const project = buildProject({ nextStep: 'Matt coat' });

const flushWrites = (page) => page.evaluate(() => globalThis.benchnote.stores.storageStore.flushWrites());

async function pressWidgetButton(page, name) {
  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Widgets and shortcuts');
  await pressButton(page, name);
}

test.beforeEach(async ({ page }) => {
  await saveRecords(page, { projects: [project] });
  await flushWrites(page);
});

test('the path of a project opens Resume with Projects beneath', async ({ page }) => {
  await page.goto(`/projects/${project.id}`);

  await expect(page.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
});

test('a reload does not repeat a start link', async ({ page }) => {
  await page.goto(`/projects/${project.id}/start`);
  await pressButton(page, 'Finish');
  await flushWrites(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Start session on Spitfire' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

for (const name of ['Home Screen widget', 'Open project']) {
  test(`"${name}" in the dev menu opens Resume`, async ({ page }) => {
    await pressWidgetButton(page, name);

    await expect(page.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
  });
}

test('"Next action" in the dev menu answers with the next step', async ({ page }) => {
  await pressWidgetButton(page, 'Next action');

  await expect(page.getByText('Next step for Spitfire: Matt coat')).toBeVisible();
});

test('"Start work" in the dev menu opens Session (live)', async ({ page }) => {
  await pressWidgetButton(page, 'Start work');

  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
});
