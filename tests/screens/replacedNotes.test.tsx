import { screen } from '@testing-library/react-native';

import { loadAppStores } from '../../src/store/appStores';
import { buildProject, buildSession } from '../support/builders';
import { openTimeline } from '../support/flows';
import { launchApp, pressButton } from '../support/renderApp';
import { createTestDevice, readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project, { notes: 'Primed' });
let device;

beforeEach(async () => {
  device = await createTestDevice({ projects: [project], sessions: [session] });
  const stores = await loadAppStores(device);
  stores.syncStore.replacedNotes.addLines(session.id, ['Masked the canopy']);
  await stores.storageStore.flushWrites();

  await launchApp(device);
  await openTimeline();
  await pressButton(/^Session 1,/);
});

const readStoredOffer = async () => (await loadAppStores(device)).syncStore.replacedNotes.getMissingLines(session);

it('appends the replaced text on Add back, and ends the offer on Save', async () => {
  await pressButton('Add back');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Timeline' });

  expect((await readStoredJournal(device)).getSession(session.id).notes).toBe('Primed\nMasked the canopy');
  expect(await readStoredOffer()).toEqual([]);
});

it('keeps the offer until the added text is saved', async () => {
  await pressButton('Add back');

  expect(await readStoredOffer()).toEqual(['Masked the canopy']);
});

it('ends the offer on Dismiss', async () => {
  await pressButton('Dismiss');

  expect(screen.queryByText('Masked the canopy')).not.toBeOnTheScreen();
  expect(await readStoredOffer()).toEqual([]);
});

it('restores a dismissed offer on Undo', async () => {
  await pressButton('Dismiss');
  await pressButton('Undo');

  expect(screen.getByText('Masked the canopy')).toBeOnTheScreen();
});
