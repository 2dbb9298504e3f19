import { advanceTime, launchSyncedPair } from './memoryDevices';
import { buildProjectRecords } from '../support/backupFiles';
import { exportBackup, restoreBackup } from '../support/backupStores';

it('keeps a project on both devices after it is exported, deleted and brought back', async () => {
  const records = buildProjectRecords();
  const [deviceA, deviceB] = await launchSyncedPair(records);
  const [backupBytes] = await Promise.all([exportBackup(deviceA.stores), advanceTime()]);
  deviceA.stores.projectActions.deleteProject(records.projects[0].id);
  await advanceTime();
  expect(deviceB.getProjectTitles()).toEqual([]);

  await restoreBackup(deviceA.stores, backupBytes, { includesDeleted: true });
  await advanceTime();

  expect([deviceA.getProjectTitles(), deviceB.getProjectTitles()]).toEqual([['Spitfire'], ['Spitfire']]);
});
