import { loadAppStores } from './appStores';
import { createVoiceCaptureStore } from './voiceCaptureStore';
import { buildProject } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';

const project = buildProject();
let stores;
let capture;

beforeEach(async () => {
  stores = await createTestStores({ projects: [project] });
  capture = createVoiceCaptureStore(stores, project.id);
  capture.recorder.setText('Sanded the hull');
});

async function getTextAfterRestart() {
  await stores.storageStore.flushWrites();
  const nextCapture = createVoiceCaptureStore(await loadAppStores(stores.services), project.id);
  nextCapture.openCapture();
  return nextCapture.recorder.getText();
}

it('restores the transcript of a capture that a kill interrupted', async () => {
  jest.useFakeTimers();

  expect(await getTextAfterRestart()).toBe('Sanded the hull');
});

it('forgets the transcript of a closed capture', async () => {
  capture.closeCapture();

  expect(await getTextAfterRestart()).toBe('');
});
