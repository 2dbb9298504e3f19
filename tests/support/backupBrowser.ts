import { chooseFiles, pressButton } from './browser';

export async function openBackupPage(page, title) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, new RegExp(`^${title}`));
}

/** Presses Export, and returns the download that stands in for the share sheet. */
export async function downloadBackup(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return download;
}

export const chooseBackupBytes = (page, buttonName, bytes) =>
  chooseFiles(page, buttonName, { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
