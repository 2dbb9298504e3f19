import { screen } from '@testing-library/react-native';

import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';
import { buildProject } from '../support/builders';
import { startSession } from '../support/flows';
import { deferCameraResult, restartAfterChange } from '../support/recoveryFlows';
import { advanceTime, pressButton, renderApp, restartApp } from '../support/renderApp';
import { listFiles } from '../support/testDevice';

const project = buildProject();
const neverSettle = () => new Promise(() => {});
const findPhotos = () => screen.findAllByRole('button', { name: /^Photo \d/ });
let device;

beforeEach(async () => {
  device = await renderApp({ projects: [project] });
  await startSession();
});

async function restartIntoSession() {
  await restartApp(device);
  await pressButton(/Session in progress/);
}

it('adds a camera photo with one tap', async () => {
  await pressButton('Photo');

  expect(await findPhotos()).toHaveLength(1);
});

it('shows picked photos while they are being encoded', async () => {
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockImplementation(neverSettle);

  await pressButton('Library');

  expect(await screen.findAllByLabelText('Adding photo')).toHaveLength(2);
});

it('shows progress while the picker loads the chosen photos', async () => {
  jest.spyOn(device.photoPicker, 'pickPhotos').mockImplementation(neverSettle);

  await pressButton('Library');

  expect(await screen.findAllByLabelText('Adding photo')).toHaveLength(1);
});

it('offers the library when the camera is denied', async () => {
  jest.spyOn(device.photoPicker, 'takePhoto').mockResolvedValue({ status: 'denied' });

  await pressButton('Photo');
  await pressButton('Choose from library');

  expect(await findPhotos()).toHaveLength(2);
});

it('opens the camera again after the user left for the settings', async () => {
  jest.spyOn(device.photoPicker, 'takePhoto').mockResolvedValueOnce({ status: 'denied' });
  await pressButton('Photo');
  await pressButton('Open settings');
  await advanceTime(1000);

  await pressButton('Photo');

  expect(await findPhotos()).toHaveLength(1);
});

it.each([
  ['Could not decode image', 'That photo couldn’t be read. Try another one.'],
  ['write failed: ENOSPC', 'Your phone is out of space. Free some up, then add the photo again.'],
])('explains the error %j and keeps the other photo', async (errorMessage, expectedMessage) => {
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error(errorMessage));

  await pressButton('Library');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await findPhotos()).toHaveLength(1);
});

it('reopens the session when Android restarts the app behind the camera', async () => {
  deferCameraResult(device);
  await pressButton('Photo');

  await restartApp(device);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('leaves no file of a camera result whose session was deleted meanwhile', async () => {
  deferCameraResult(device);
  await pressButton('Photo');

  await restartAfterChange(device, ({ projectActions }) => projectActions.deleteProject(project.id));

  expect(screen.getByRole('heading', { name: 'Start your first project' })).toBeOnTheScreen();
  expect(listFiles(device)).toEqual([]);
});

it('attaches the photo once when Android restarts the app behind the camera', async () => {
  deferCameraResult(device);
  await pressButton('Photo');

  await restartApp(device);
  await restartIntoSession();

  expect(await findPhotos()).toHaveLength(1);
});

it('completes an import that a kill interrupted', async () => {
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockImplementationOnce(neverSettle);
  await pressButton('Library');

  await restartIntoSession();

  expect(await findPhotos()).toHaveLength(2);
});

it('finds photo files after the documents directory moves', async () => {
  await pressButton('Photo');
  await findPhotos();
  const movedFiles = new Map([...device.files].map(([uri, bytes]) => [uri.replace('/documents/', '/moved/'), bytes]));
  device.documentFiles = createMemoryFileStore(movedFiles, 'file:///moved');

  await restartIntoSession();
  await pressButton('Photo 1');
  await pressButton('Share');

  expect(device.system.sharedFiles.map(({ uri }) => uri)).toEqual([...movedFiles.keys()]);
});

it('withdraws the Undo of Finish when the photo viewer opens', async () => {
  await pressButton('Photo');
  await findPhotos();
  await pressButton('Finish');

  await pressButton('Open photo 1');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
