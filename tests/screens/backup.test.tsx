import { act, screen } from '@testing-library/react-native';

import { createTombstones } from '../../src/domain/recordTrees';
import { buildProjectRecords, joinRecords } from '../support/backupFiles';
import { chooseBackupOf, exportFromSettings, findHeading, openBackupScreen } from '../support/backupFlows';
import { failCall, listCacheFiles } from '../support/backupStores';
import { startSession } from '../support/flows';
import { advanceTime, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

const records = buildProjectRecords();

describe('Settings', () => {
  it('counts all photos before the first export', async () => {
    await renderApp(records);

    await pressControl('tab', 'Settings');

    expect(screen.getByText('2 photos not exported yet')).toBeOnTheScreen();
  });

  it('counts the photos added since the last export', async () => {
    await renderApp(records);
    await exportFromSettings();
    expect(screen.getByText('Last exported 8 Jan')).toBeOnTheScreen();

    await pressControl('tab', 'Projects');
    await startSession();
    await pressButton('Photo');
    await pressButton('Minimize');
    await pressControl('tab', 'Settings');

    expect(await screen.findByText('1 photo added since 8 Jan')).toBeOnTheScreen();
  });
});

describe('Export backup', () => {
  it('leads from an empty journal to New project', async () => {
    await renderApp();
    await openBackupScreen('Export backup');

    await pressButton('New project');

    expect(await findHeading('New project')).toBeOnTheScreen();
  });

  it('says that some photos are on another device', async () => {
    await renderApp(records, { hasPhotoFiles: false });

    await openBackupScreen('Export backup');

    expect(await screen.findByText('2 photos are on your other device')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('stops at %s and leaves no file', async (buttonName) => {
    const device = await renderApp(records);
    let finishRead;
    device.documentFiles.readBytes = () => new Promise((resolve) => (finishRead = resolve));
    await openBackupScreen('Export backup');
    await pressButton('Export');
    await screen.findByRole('progressbar', { name: 'Photo 1 of 2' });

    await pressButton(buttonName);
    await act(() => finishRead(new Uint8Array(1)));
    await advanceTime(1000);

    expect(listCacheFiles(device)).toEqual([]);
  });

  it('exports one part of a project above 4 GB', async () => {
    const device = await renderApp(records);
    device.documentFiles.getByteCount = () => 2.5e9;
    await openBackupScreen('Export backup');

    await pressControl('checkbox', /Part 2 of 2 · 1 photo/);
    await pressButton('Export');

    await findHeading('Your backup is ready');
    expect(screen.getByText('1 project still to export')).toBeOnTheScreen();
  });

  describe('above 4 GB', () => {
    beforeEach(async () => {
      const device = await renderApp(joinRecords(records, buildProjectRecords({ title: 'Tote' })));
      device.documentFiles.getByteCount = () => 1.24e9;
      await openBackupScreen('Export backup');
      await pressControl('checkbox', /^Spitfire/);
    });

    it('refuses a selection that exceeds the limit', async () => {
      await pressControl('checkbox', /^Tote/);

      expect(screen.getByText('2 projects · 5 GB is too much for one file')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    });

    it('marks the projects of an exported part', async () => {
      await pressButton('Export');
      await findHeading('Your backup is ready');

      await pressButton('Export more projects');

      expect(await screen.findByRole('checkbox', { name: /^Spitfire ?Exported/ })).not.toBeChecked();
    });
  });
});

describe('Restore backup', () => {
  it('returns to its start when the picker is closed', async () => {
    await renderApp();
    await openBackupScreen('Restore backup');

    await pressButton('Choose file');

    expect(screen.getByRole('button', { name: 'Choose file' })).not.toBeBusy();
  });

  it('previews the date and the changes', async () => {
    await chooseBackupOf(await renderApp(), records);

    expect(await screen.findByText(/^Made on 12 Dec 2026/)).toBeOnTheScreen();
    expect(screen.getByText('1 project, 1 session and 2 photos added')).toBeOnTheScreen();
  });

  it('changes nothing and leaves no file when cancelled at the preview', async () => {
    const device = await renderApp();
    await chooseBackupOf(device, records);
    await findHeading('This backup is complete');

    await pressButton('Cancel');

    expect((await readStoredJournal(device)).getProjects()).toEqual([]);
    expect(listCacheFiles(device)).toEqual([]);
  });

  it('shows the restored project in Projects', async () => {
    await chooseBackupOf(await renderApp(), records);

    await pressButton('Restore');
    await pressButton('Go to Projects');

    expect(await screen.findByRole('button', { name: 'Start session on Spitfire' })).toBeOnTheScreen();
  });

  it('offers no Restore when nothing would change', async () => {
    await chooseBackupOf(await renderApp(records), records);

    expect(await screen.findByText('Nothing. It’s all on this phone already')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  it('brings back a deleted project on request', async () => {
    await chooseBackupOf(await renderApp(createTombstones(records, 1)), records);

    await pressControl('checkbox', /1 project was deleted after this backup/);
    await pressButton('Restore');

    expect(await screen.findByText('1 project brought back')).toBeOnTheScreen();
  });

  it('suggests updating the app for an unknown format', async () => {
    await chooseBackupOf(await renderApp(), records, { format: 2 });

    expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  });

  it('retries after a photo could not be written', async () => {
    const device = await renderApp();
    failCall(device.cacheFiles, 'writeBytes', 2);
    await chooseBackupOf(device, records);
    await pressButton('Restore');

    await pressButton('Try again');

    expect(await findHeading('Backup restored')).toBeOnTheScreen();
  });

  it('reports success only once the records are stored', async () => {
    const device = await renderApp();
    await chooseBackupOf(device, records);
    const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Restore');
    await findHeading('The restore isn’t saved yet');

    multiSet.mockRestore();
    await pressButton('Retry');

    expect(await findHeading('Backup restored')).toBeOnTheScreen();
  });
});
