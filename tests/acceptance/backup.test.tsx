import { screen } from '@testing-library/react-native';

import { alterByte, buildProjectRecords } from '../support/backupFiles';
import { chooseBackupFile, exportFromSettings, findHeading } from '../support/backupFlows';
import { getSharedBytes, readUserData } from '../support/backupStores';
import { chooseMenuItem, openProject } from '../support/flows';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

it('acceptance 8: restoring a backup with one altered byte shows "Backup invalid" and changes no data', async () => {
  const sourceDevice = await renderApp(buildProjectRecords());
  await exportFromSettings();
  await screen.unmount();
  const device = await renderApp(buildProjectRecords({ title: 'Tote' }));
  const initialData = readUserData(device);

  await chooseBackupFile(device, alterByte(getSharedBytes(sourceDevice), 500));

  expect(await findHeading('Backup invalid')).toBeOnTheScreen();
  expect(readUserData(device)).toEqual(initialData);
});

it('acceptance 10: after a lapse a backup exports, the project opens, and Report shows Upgrade', async () => {
  const device = await createTestDevice(buildProjectRecords());
  device.billing.setTier('lapsed');
  await launchApp(device);

  await exportFromSettings();
  expect(device.system.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);

  await pressControl('tab', 'Projects');
  await openProject();
  expect(await screen.findByText('Decals on')).toBeOnTheScreen();

  await chooseMenuItem('Project options', /^Report/);
  expect(await findHeading('Benchnote Pro')).toBeOnTheScreen();
});
