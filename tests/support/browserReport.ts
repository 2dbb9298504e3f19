import { pressButton } from './browser';

/** Opens Report, on the paid tier, for the project whose button matches `projectName`. */
export async function openReport(page, projectName) {
  await page.evaluate(() => globalThis.benchnote.fakes.billing.setTier('paid'));
  await pressButton(page, projectName);
  await pressButton(page, 'Project options');
  await pressButton(page, 'Report');
}
