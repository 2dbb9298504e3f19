import { advanceTime, createServer, getRemoteJournal, launchSignedInDevice } from './memoryDevices';
import { buildProject } from '../support/builders';

const project = buildProject({ title: 'Secret gift' });
const tombstone = { ...project, deletedAt: 1 };

it('uploads no record that was deleted before the first sign-in', async () => {
  const device = await launchSignedInDevice(createServer(), { projects: [tombstone] });

  expect(getRemoteJournal(device).documents.size).toBe(0);
});

it('uploads that deletion once another device uploads an older copy of the record', async () => {
  const server = createServer();
  await launchSignedInDevice(server, { projects: [tombstone] });
  const otherDevice = await launchSignedInDevice(server);

  otherDevice.stores.journalStore.applyChanges({ projects: [{ ...project, uploadState: 'pending' }] });
  await advanceTime();

  expect(otherDevice.getProjectTitles()).toEqual([]);
});
