/** Reloads the preview once its writes are stored, which stands for a kill and the next launch. */
export async function restartPreview(page) {
  await page.evaluate(() => globalThis.benchnote.stores.storageStore.flushWrites());
  await page.reload();
  await page.waitForFunction(() => globalThis.benchnote !== undefined);
}
