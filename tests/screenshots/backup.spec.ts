import { readFile } from 'node:fs/promises';

import { chooseBackupBytes, downloadBackup, openBackupPage } from '../support/backupBrowser';
import { alterByte, buildBackup, buildProjectRecords, joinRecords } from '../support/backupFiles';
import { loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { buildPhotos, buildSession } from '../support/builders';
import { captureScreen } from '../support/captureScreen';
import { enlargeText } from '../support/largeText';

async function captureStep(page, heading, name) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await captureScreen(page, name);
}

/** Makes a file store method return `value`. */
const setReturnValue = (page, storeName, methodName, value) =>
  page.evaluate(
    (options) => {
      globalThis.benchnote.stores.services[options.storeName][options.methodName] = () => options.value;
    },
    { storeName, methodName, value },
  );

/** Suspends call number `callNumber` of a file store method until `resumeCall`. */
const suspendCall = (page, storeName, methodName, callNumber) =>
  page.evaluate(
    (options) => {
      const fileStore = globalThis.benchnote.stores.services[options.storeName];
      const callMethod = fileStore[options.methodName];
      let callCount = 0;
      fileStore[options.methodName] = async (...args) => {
        if (++callCount === options.callNumber) await new Promise((resolve) => (globalThis.resumeCall = resolve));
        return callMethod(...args);
      };
    },
    { storeName, methodName, callNumber },
  );

const resumeCall = (page) => page.evaluate(() => globalThis.resumeCall());

test('export', async ({ page }) => {
  await loadDemoData(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'backup-settings');
  await openBackupPage(page, 'Export backup');
  await captureStep(page, 'Your journal in one file', 'backup-export');
  await suspendCall(page, 'documentFiles', 'readBytes', 9);
  await pressButton(page, 'Export');
  await captureStep(page, 'Making your backup', 'backup-export-progress');
  await resumeCall(page);
  await captureStep(page, 'Your backup is ready', 'backup-export-ready');
  await enlargeText(page);
  await captureScreen(page, 'backup-export-large-text');
});

test('export of an empty journal', async ({ page }) => {
  await openBackupPage(page, 'Export backup');
  await captureStep(page, 'Nothing to back up yet', 'backup-export-empty');
});

test('export in parts', async ({ page }) => {
  await loadDemoData(page);
  await setReturnValue(page, 'documentFiles', 'getByteCount', 2e8);
  await setReturnValue(page, 'cacheFiles', 'getFreeByteCount', 1e8);
  await openBackupPage(page, 'Export backup');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'backup-export-parts');
  await pressButton(page, 'Export');
  await captureStep(page, 'The backup couldn’t be made', 'backup-export-failed');
  await setReturnValue(page, 'cacheFiles', 'getFreeByteCount', 64e9);
  await pressButton(page, 'Try again');
  await captureStep(page, 'Your backup is ready', 'backup-export-part-ready');
  await pressButton(page, 'Export more projects');
  await page.getByRole('checkbox', { name: /Exported/ }).waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(page, 'backup-export-over-limit');
});

test('export of a project above the limit', async ({ page }) => {
  await loadDemoData(page);
  await setReturnValue(page, 'documentFiles', 'getByteCount', 5e8);
  await openBackupPage(page, 'Export backup');
  await page.getByRole('checkbox', { name: /Part 1 of 3/ }).click();
  await captureScreen(page, 'backup-export-split-project');
});

test('photos on another device', async ({ page }) => {
  await loadDemoData(page);
  await saveRecords(page, buildProjectRecords({ photoCount: 3 }));
  await openBackupPage(page, 'Export backup');
  await captureStep(page, 'Your journal in one file', 'backup-export-remote');
  const download = await downloadBackup(page);
  await pressButton(page, 'Done');
  await openBackupPage(page, 'Restore backup');
  await chooseBackupBytes(page, 'Choose file', await readFile(await download.path()));
  await captureStep(page, 'This backup is valid', 'backup-restore-unchanged');
});

test('restore', async ({ page }) => {
  const keptRecords = buildProjectRecords({ photoCount: 0 });
  const deletedProject = buildProjectRecords({ title: 'Tote' }).projects[0];
  const newSessions = Array.from({ length: 9 }, () => buildSession(keptRecords.projects[0]));
  const backupRecords = joinRecords(
    { ...keptRecords, sessions: [{ ...keptRecords.sessions[0], updatedAt: Date.UTC(2026, 11) }] },
    { projects: [deletedProject], sessions: newSessions, photos: buildPhotos(newSessions[0], 31) },
  );
  await saveRecords(page, joinRecords(keptRecords, { projects: [{ ...deletedProject, deletedAt: 1 }] }));

  await openBackupPage(page, 'Restore backup');
  await captureScreen(page, 'backup-restore');
  await suspendCall(page, 'cacheFiles', 'openReader', 1);
  await chooseBackupBytes(page, 'Choose file', await buildBackup(backupRecords));
  await captureStep(page, 'Checking your backup', 'backup-restore-checking');
  await resumeCall(page);
  await captureStep(page, 'This backup is complete', 'backup-restore-preview');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'backup-restore-bring-back');
  await enlargeText(page);
  await captureScreen(page, 'backup-restore-large-text');
  await suspendCall(page, 'cacheFiles', 'writeBytes', 20);
  await pressButton(page, 'Restore');
  await captureStep(page, 'Restoring your backup', 'backup-restore-progress');
  await resumeCall(page);
  await captureStep(page, 'Backup restored', 'backup-restore-done');
});

test('restore errors', async ({ page }) => {
  const bytes = await buildBackup(buildProjectRecords());
  await openBackupPage(page, 'Restore backup');
  await chooseBackupBytes(page, 'Choose file', alterByte(bytes, 1000));
  await captureStep(page, 'Backup invalid', 'backup-restore-invalid');
  await setReturnValue(page, 'cacheFiles', 'getFreeByteCount', 0);
  await chooseBackupBytes(page, 'Choose another file', bytes);
  await captureStep(page, 'The file couldn’t be opened', 'backup-restore-unreadable');
  await setReturnValue(page, 'cacheFiles', 'getFreeByteCount', 64e9);
  await setReturnValue(page, 'documentFiles', 'getFreeByteCount', 0);
  await chooseBackupBytes(page, 'Try again', bytes);
  await pressButton(page, 'Restore');
  await captureStep(page, 'The backup couldn’t be restored', 'backup-restore-failed');
  await setReturnValue(page, 'documentFiles', 'getFreeByteCount', 64e9);
  await page.evaluate(() => globalThis.benchnote.fakes.deviceFaults.state.setState({ isDiskFull: true }));
  await pressButton(page, 'Try again');
  await captureStep(page, 'The restore isn’t saved yet', 'backup-restore-unsaved');
});
