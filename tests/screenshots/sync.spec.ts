import { expect } from '@playwright/test';

import { loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { buildMaterialUse, buildProject, buildSession } from '../support/builders';
import { captureScreen } from '../support/captureScreen';

const project = buildProject({ title: 'Walnut side table' });
const session = buildSession(project, { notes: 'Glued up the top.\nScraped the squeeze-out.' });
const records = { projects: [project], sessions: [session], materialUses: [buildMaterialUse(session, 'Hide glue')] };

const setControls = (page, fields) =>
  page.evaluate((value) => globalThis.benchnote.fakes.sync.controls.setState(value), fields);

async function openSyncScreen(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Sync off/);
}

async function captureStatus(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

const confirmDialog = (page, name) => page.getByRole('alertdialog').getByRole('button', { name }).click();

test('signing in and the first upload', async ({ page }) => {
  await loadDemoData(page);
  await openSyncScreen(page);
  await captureScreen(page, 'sync-off');

  // The sign-in and the second upload batch are held, so that their states last until they are captured.
  const hold = await page.evaluateHandle(() => {
    const { stores, fakes } = globalThis.benchnote;
    const gates = { signIn: Promise.withResolvers(), upload: Promise.withResolvers() };
    const remote = fakes.sync.memoryServer.getJournal('alex@example.com');
    const { writeRecord } = remote;
    const { loadBackend } = stores.services.syncProvider;
    stores.services.syncProvider.loadBackend = () => gates.signIn.promise.then(loadBackend);
    remote.writeRecord = async (name, record) => {
      if (remote.documents.size >= 100) await gates.upload.promise;
      await writeRecord(name, record);
    };
    return gates;
  });
  await pressButton(page, 'Sign in with Apple');
  await captureScreen(page, 'sync-signing-in');
  await hold.evaluate((gates) => gates.signIn.resolve());
  await expect(page.getByText(/^100 of/)).toBeVisible();
  await captureScreen(page, 'sync-uploading');
  await hold.evaluate((gates) => gates.upload.resolve());
  await captureStatus(page, 'Up to date', 'sync-up-to-date');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-settings');
});

test('offline and failed', async ({ page }) => {
  await saveRecords(page, records);
  await openSyncScreen(page);
  await setControls(page, { readMode: 'fail' });
  await pressButton(page, 'Sign in with Apple');
  await captureStatus(page, 'Offline', 'sync-offline');

  await page.evaluate(() =>
    globalThis.benchnote.fakes.sync.memoryServer
      .getJournal('alex@example.com')
      .writeRecord('issues', { id: 'malformed', updatedAt: 1 }),
  );
  await setControls(page, { readMode: 'succeed', writeMode: 'refuse' });
  await pressButton(page, 'Retry');
  await captureStatus(page, 'Sync failed', 'sync-failed');
});

test('signing out and a different account', async ({ page }) => {
  await openSyncScreen(page);
  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sync-sign-out');
  await confirmDialog(page, 'Sign out');
  await setControls(page, { loginName: 'sam' });
  await pressButton(page, 'Sign in with Apple');
  await captureStatus(page, 'A different account', 'sync-different-account');
});

test('deleting the account', async ({ page }) => {
  await openSyncScreen(page);
  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'sync-delete');
  await setControls(page, { readMode: 'fail' });
  await confirmDialog(page, 'Delete');
  await captureStatus(page, 'Account not deleted yet', 'sync-delete-interrupted');
  await setControls(page, { readMode: 'delay' });
  await pressButton(page, 'Finish deleting');
  await captureStatus(page, 'Deleting your account', 'sync-deleting');
});

test('a build without sync', async ({ page }) => {
  await page.evaluate(() => void Object.assign(globalThis.benchnote.stores.services, { syncProvider: null }));
  await openSyncScreen(page);
  await captureScreen(page, 'sync-unavailable');
});

test('replaced notes', async ({ page }) => {
  await saveRecords(page, records);
  await page.evaluate((sessionId) => {
    const { stores, navigation } = globalThis.benchnote;
    stores.syncStore.replacedNotes.addLines(sessionId, ['Left the clamps on overnight.']);
    navigation.navigate('SessionEdit', { sessionId });
  }, session.id);
  await page.getByRole('button', { name: 'Add back' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-replaced-notes');
});

test('a session in progress on another device', async ({ page }) => {
  await saveRecords(page, { ...records, sessions: [{ ...session, state: 'draft', updatedAt: Date.now() }] });
  await openSyncScreen(page);
  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await pressButton(page, /^Walnut side table/);
  await page.getByText('In progress on another device').waitFor();
  await captureScreen(page, 'resume-remote-draft');
});
