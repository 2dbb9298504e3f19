import { act, screen } from '@testing-library/react-native';

import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { openTimeline } from '../support/flows';
import { advanceTime, fillField, pressButton, renderApp, restartApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

const project = buildProject();
const session = buildSession(project);
const photos = buildPhotos(session, 3);

async function openSecondPhoto(options) {
  const device = await renderApp({ projects: [project], sessions: [session], photos }, options);
  await openTimeline();
  await pressButton('Photo 2');
  return device;
}

it('opens on the pressed photo', async () => {
  await openSecondPhoto();

  expect(screen.getByText(/4 Jan · 2 of 3$/)).toBeOnTheScreen();
});

it('shows the photo pressed in the filmstrip', async () => {
  await openSecondPhoto();

  await pressButton('Show photo 3');

  expect(screen.getByText(/3 of 3$/)).toBeOnTheScreen();
});

it('stores a caption', async () => {
  const device = await openSecondPhoto();

  await pressButton('Add a caption');
  await fillField('Caption', 'Roundels settled');
  await pressButton('Save');

  expect((await readStoredJournal(device)).getPhotos(session.id)[1].caption).toBe('Roundels settled');
});

it('uses the photo as the cover', async () => {
  const device = await openSecondPhoto();

  await pressButton('Use as cover');

  expect((await readStoredJournal(device)).getProject(project.id).coverPhotoId).toBe(photos[1].id);
});

it('keeps the record and the file when a deletion is undone', async () => {
  const device = await openSecondPhoto();

  await pressButton('Delete');
  await pressButton('Undo');
  await advanceTime(20_000);

  expect((await readStoredJournal(device)).getPhotos(session.id)).toHaveLength(3);
  expect(device.documentFiles.hasFile(photos[1].localUri)).toBe(true);
});

it('removes the file of a deleted photo even if the app is killed first', async () => {
  const device = await openSecondPhoto();
  await pressButton('Delete');

  await restartApp(device, 60_000);

  expect(device.documentFiles.hasFile(photos[1].localUri)).toBe(false);
});

it('shows a placeholder, and disables Share, for a missing file', async () => {
  await openSecondPhoto({ hasPhotoFiles: false });

  expect(screen.getAllByText('Photo is on your other device')[0]).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('closes on Android’s back button', async () => {
  const device = await openSecondPhoto();

  await act(() => device.system.pressBack());

  expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
});
