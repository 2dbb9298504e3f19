import { test as baseTest, expect } from '@playwright/test';

export async function setSafeAreaInsets(page, insets) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens the preview with a phone's safe areas, and waits for the first screen. */
export async function openApp(page) {
  await setSafeAreaInsets(page, { top: 47, bottom: 24 });
  await page.goto('/');
  await page.waitForFunction(() => globalThis.benchnote !== undefined);
}

/** Provides a `page` that shows the app, and fails the test on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, providePage) => {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });

    await openApp(page);
    await providePage(page);
    expect(consoleProblems).toEqual([]);
  },
});

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

export const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

export const loadDemoData = (page) => page.evaluate(() => globalThis.benchnote.loadDemoData());

export const saveRecords = (page, records) =>
  page.evaluate(
    (json) => void globalThis.benchnote.stores.journalStore.applyChanges(JSON.parse(json)),
    JSON.stringify(records),
  );

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}
