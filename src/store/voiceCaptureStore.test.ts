import { loadAppStores } from './appStores';
import { createVoiceCaptureStore } from './voiceCaptureStore';
import { buildProject, TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { DAY_MS } from '../domain/time';

const project = buildProject();
let stores;
let capture;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  stores = await createTestStores({ projects: [project] });
  capture = createVoiceCaptureStore(stores, project.id);
  capture.recorder.setText('Sanded the hull.');
});
afterEach(() => jest.useRealTimers());

async function restartAndReopenCapture() {
  await stores.storageStore.flushWrites();
  stores = await loadAppStores(stores.services);
  capture = createVoiceCaptureStore(stores, project.id);
  capture.review.form.photos.restorePhotos();
  await capture.review.form.photos.waitForImports();
}

it('restores words that were not yet final', async () => {
  capture.recorder.state.setState({ transcript: { finalText: 'Sanded the hull.', interimText: 'The mast' } });

  await restartAndReopenCapture();

  expect(capture.recorder.getText()).toBe('Sanded the hull. The mast');
});

it('does not restore a discarded capture', async () => {
  capture.review.form.closeForm();

  await restartAndReopenCapture();

  expect(capture.recorder.getText()).toBe('');
});

it('writes nothing for a change of the input level', async () => {
  await stores.storageStore.flushWrites();
  const multiSet = jest.spyOn(stores.services.keyValueStorage, 'multiSet');

  capture.recorder.state.setState({ levels: [0.5] });
  await stores.storageStore.flushWrites();

  expect(multiSet).not.toHaveBeenCalled();
});

it('ends a restored session at the time of the capture', async () => {
  jest.setSystemTime(TEST_NOW + DAY_MS);
  await restartAndReopenCapture();

  await capture.review.saveReview();

  expect(stores.journalStore.getJournal().getSessions(project.id)).toMatchObject([{ endedAt: TEST_NOW }]);
});

it('applies the photo limit to a picker result that arrives after a kill', async () => {
  jest
    .spyOn(stores.services.photoPicker, 'getPendingPhotos')
    .mockResolvedValue(Array(11).fill('file:///library/1.jpg'));
  capture.review.addPhotos(() => new Promise(() => {}));

  await restartAndReopenCapture();

  expect(capture.review.form.photos.getPhotoCount()).toBe(10);
});
