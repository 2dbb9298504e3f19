import { screen } from '@testing-library/react-native';

import { buildBackup } from './backupFiles';
import { advanceTime, pressButton, pressControl } from './renderApp';
import { PICKED_FILE_URI } from '../../dev/backup/memoryBackupServices';

export const findHeading = (name) => screen.findByRole('heading', { name }, { timeout: 30_000 });

export async function openBackupScreen(title) {
  await pressControl('tab', 'Settings');
  await pressButton(new RegExp(`^${title}`));
}

/** Exports the journal and returns to Settings. */
export async function exportFromSettings() {
  await openBackupScreen('Export backup');
  await pressButton('Export');
  await findHeading('Your backup is ready');
  await pressButton('Done');
}

export async function chooseBackupFile(device, bytes) {
  device.files.set(PICKED_FILE_URI, bytes);
  await openBackupScreen('Restore backup');
  await pressButton('Choose file');
}

export async function chooseBackupOf(device, records, manifestOverrides) {
  // JSZip schedules its work with setImmediate, which the fake clock holds back.
  const [bytes] = await Promise.all([buildBackup(records, manifestOverrides), advanceTime(1000)]);
  await chooseBackupFile(device, bytes);
}
