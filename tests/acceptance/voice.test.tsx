import { screen } from '@testing-library/react-native';

import { buildProject } from '../support/builders';
import { pressButton } from '../support/renderApp';
import { listFiles } from '../support/testDevice';
import { createVoiceDevice, openVoiceReview, saveVoiceReview } from '../support/voiceFlows';

const project = buildProject();
let device;

beforeEach(async () => {
  device = await openVoiceReview(await createVoiceDevice({ projects: [project] }));
});

async function pickPhotos(count) {
  const uris = Array.from({ length: count }, (_, index) => `file:///library/${index}.jpg`);
  jest.spyOn(device.photoPicker, 'pickPhotos').mockResolvedValue(uris);
  await pressButton('Library');
}

async function expectTenSavedPhotos() {
  const journal = await saveVoiceReview(device);
  expect(journal.getPhotos(journal.getSessions(project.id)[0].id)).toHaveLength(10);
  expect(listFiles(device)).toHaveLength(10);
}

it('acceptance 9: voice capture refuses an 11th photo and keeps 10', async () => {
  await pickPhotos(10);

  await pressButton('Camera');

  expect(await screen.findByRole('alert')).toHaveTextContent('A voice capture can have up to 10 photos.');
  await expectTenSavedPhotos();
});

it('acceptance 9: voice capture keeps 10 photos of a selection of 11', async () => {
  await pickPhotos(11);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A voice capture can have up to 10 photos. 1 photo wasn’t added.',
  );
  await expectTenSavedPhotos();
});
