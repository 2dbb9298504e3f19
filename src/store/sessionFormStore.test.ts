import { loadAppStores } from './appStores';
import { createSessionFormStore } from './sessionFormStore';
import { buildPhoto, buildProject, buildSession, TEST_NOW } from '../../tests/support/builders';
import { createTestStores, listFiles, readStoredJournal } from '../../tests/support/testDevice';

const CAMERA_URI = 'file:///camera/1.jpg';
const project = buildProject();
const session = buildSession(project, { notes: 'Primed', durationSec: 3659 });
const photo = buildPhoto(session);
const savedFiles = [`file:///documents/${photo.localUri}`];
let stores;
let device;
let form;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  stores = await createTestStores({ projects: [project], sessions: [session], photos: [photo] });
  device = stores.services;
  form = createSessionFormStore(stores, session);
});
afterEach(() => jest.useRealTimers());

const neverSettle = () => new Promise(() => {});
const runPendingTasks = () => jest.advanceTimersByTimeAsync(0);
const pickAfterOneSecond = () => new Promise((resolve) => setTimeout(resolve, 1000, [CAMERA_URI]));
const getJournal = () => stores.journalStore.getJournal();
const getValues = () => form.state.getState().values;
const getToastMessage = () => stores.toastStore.state.getState().toast?.message;

async function addPhoto(pickUris = async () => [CAMERA_URI]) {
  form.photos.addPhotos(pickUris);
  await runPendingTasks();
}

async function restartAndReopenForm() {
  await runPendingTasks();
  stores = await loadAppStores(device);
  stores.photoImportStore.resumeImports();
  form = createSessionFormStore(stores, session);
  form.photos.restorePhotos();
  await runPendingTasks();
}

it('stores nothing for an untouched form', async () => {
  await restartAndReopenForm();

  expect(stores.unsavedFormStore.getForms()).toEqual([]);
});

it('keeps edits and photos out of the journal until Save', async () => {
  form.updateSession({ notes: 'Sanded' });
  await addPhoto();

  const journal = await readStoredJournal(device);

  expect([journal.getSession(session.id), journal.getPhotos(session.id)]).toEqual([session, [photo]]);
});

it('writes only the stored form for a keystroke', async () => {
  const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet');

  form.updateSession({ notes: 'Primed t' });
  await runPendingTasks();

  expect(multiSet.mock.calls).toEqual([
    [
      [
        ['device:unsavedForms', expect.any(String)],
        ['format', '1'],
      ],
    ],
  ]);
});

it('opens one picker for a double tap', async () => {
  const pickUris = jest.fn(neverSettle);

  await Promise.all([addPhoto(pickUris), addPhoto(pickUris)]);

  expect(pickUris).toHaveBeenCalledTimes(1);
});

it('saves a photo that the picker returns after Save was pressed', async () => {
  await addPhoto(pickAfterOneSecond);

  void form.saveForm();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getJournal().getPhotos(session.id)).toHaveLength(2);
});

it('stays open with the error if a photo fails while Save waits for it', async () => {
  jest.spyOn(device.documentFiles, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
  await addPhoto(pickAfterOneSecond);

  void form.saveForm();
  await jest.advanceTimersByTimeAsync(1000);

  expect(form.state.getState().status).toBe('editing');
  expect(getToastMessage()).toBe('Your phone is out of space. Free some up, then add the photo again.');
});

it('removes the file of a photo that was added and removed before Save', async () => {
  await addPhoto();
  form.removeItem('photos', getValues().photos[1]);

  await form.saveForm();
  await runPendingTasks();

  expect(listFiles(device)).toEqual(savedFiles);
});

it('leaves no file of a photo that the picker returns after Discard', async () => {
  await addPhoto(pickAfterOneSecond);

  form.closeForm();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listFiles(device)).toEqual(savedFiles);
});

it('leaves no file of a photo that is being encoded at Discard', async () => {
  const { encodeJpeg } = device.imageEncoder;
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockImplementation((...args) => {
    form.closeForm();
    return encodeJpeg(...args);
  });

  await addPhoto();

  expect(listFiles(device)).toEqual(savedFiles);
});

describe('after a kill', () => {
  it('writes only the touched field', async () => {
    form.updateSession({ notes: 'Sanded' });
    stores.journalStore.applyChanges({ sessions: [{ ...session, durationSec: 7259 }] });

    await restartAndReopenForm();
    await form.saveForm();

    expect(getJournal().getSession(session.id)).toMatchObject({ notes: 'Sanded', durationSec: 7259 });
  });

  it('attaches the pending camera result once, and to the form only', async () => {
    jest.spyOn(device.photoPicker, 'getPendingPhotos').mockResolvedValue([CAMERA_URI]);
    await addPhoto(neverSettle);

    await restartAndReopenForm();
    await restartAndReopenForm();

    expect(getValues().photos).toHaveLength(2);
    expect(getJournal().getPhotos(session.id)).toEqual([photo]);
  });

  it('completes an interrupted import', async () => {
    jest.spyOn(device.imageEncoder, 'encodeJpeg').mockImplementationOnce(neverSettle);
    await addPhoto();

    await restartAndReopenForm();

    expect(getValues().photos).toHaveLength(2);
  });

  it('saves an added photo although the cache was purged', async () => {
    await addPhoto();
    for (const uri of listFiles(device)) if (uri.startsWith('file:///cache/')) device.files.delete(uri);

    await restartAndReopenForm();
    await form.saveForm();

    expect(device.documentFiles.hasFile(getJournal().getPhotos(session.id)[1].localUri)).toBe(true);
  });

  it('reports a picked image that was purged before it was encoded', async () => {
    jest
      .spyOn(device.imageEncoder, 'encodeJpeg')
      .mockImplementationOnce(neverSettle)
      .mockRejectedValue(new Error('ENOENT'));
    await addPhoto();

    await restartAndReopenForm();

    expect(getToastMessage()).toBe('That photo couldn’t be read. Try another one.');
    expect(form.photos.getPhotoCount()).toBe(1);
  });

  it('drops and reports an added photo without a file, but keeps a saved one', async () => {
    await addPhoto();
    device.files.clear();

    await restartAndReopenForm();

    expect(getValues().photos).toEqual([photo]);
    expect(getToastMessage()).toBe('1 unsaved photo is no longer on this phone.');
  });

  it('drops the stored form and its files on Discard', async () => {
    await addPhoto();
    await restartAndReopenForm();

    form.closeForm();
    await restartAndReopenForm();

    expect(stores.unsavedFormStore.getForms()).toEqual([]);
    expect(listFiles(device)).toEqual(savedFiles);
  });

  it('does not offer replaced notes that were already added back', async () => {
    stores.syncStore.replacedNotes.addLines(session.id, ['Masked']);
    form.updateSession({ notes: 'Primed\nMasked' });

    await restartAndReopenForm();

    expect(form.replacedNotesOffer.state.getState().lines).toEqual([]);
  });
});
