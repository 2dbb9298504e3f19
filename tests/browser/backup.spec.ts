import { expect } from '@playwright/test';

import { COLLECTION_NAMES } from '../../src/domain/records';
import { downloadBackup, openBackupPage } from '../support/backupBrowser';
import { chooseFiles, loadDemoData, openApp, pressButton, test } from '../support/browser';

/** Returns every record by id. Each photo also has the SHA-256 digest of its file. */
const readJournal = (page) =>
  page.evaluate(async (collectionNames) => {
    const { journalStore, services } = globalThis.benchnote.stores;
    const recordsById = {};
    for (const record of collectionNames.flatMap((name) => [...journalStore.getJournal().getRecords(name)])) {
      const fileBytes = record.localUri && (await services.documentFiles.readBytes(record.localUri));
      recordsById[record.id] = { ...record, fileDigest: fileBytes && String(await services.computeSha256(fileBytes)) };
    }
    return recordsById;
  }, COLLECTION_NAMES);

test('a downloaded backup restores the journal and its photos in a second profile', async ({ page, browser }) => {
  await loadDemoData(page);
  await openBackupPage(page, 'Export backup');
  const download = await downloadBackup(page);
  const secondPage = await browser.newPage();
  await openApp(secondPage);

  await openBackupPage(secondPage, 'Restore backup');
  await chooseFiles(secondPage, 'Choose file', await download.path());
  await pressButton(secondPage, 'Restore');
  await pressButton(secondPage, 'Go to Projects');

  await expect(secondPage.getByText('1/72 Spitfire')).toBeVisible();
  // A reload shows that the restore was stored.
  await openApp(secondPage);
  expect(await readJournal(secondPage)).toEqual(await readJournal(page));
  await secondPage.close();
});
