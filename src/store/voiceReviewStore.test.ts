import { createVoiceReviewStore } from './voiceReviewStore';
import { buildNextStep, buildProject, TEST_NOW } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import { getOpenSteps } from '../domain/nextSteps';
import { createMaterialItem, createTextItem } from '../domain/voiceItems';

const project = buildProject();
const VARNISH = { materialName: 'Varnish', quantity: 3, unit: 'ml' };
let stores;
let review;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  const shownStep = buildNextStep(project, 'Prime', { createdAt: TEST_NOW + 3_600_000 });
  stores = await createTestStores({ projects: [project], nextSteps: [shownStep] });
  review = createVoiceReviewStore(stores, project.id);
});
afterEach(() => jest.useRealTimers());

const getJournal = () => stores.journalStore.getJournal();
const getSessions = () => getJournal().getSessions(project.id);
const getOpenStepTexts = () => getOpenSteps(getJournal(), project).map(({ text }) => text);
const getItems = () => review.state.getState().items;
const getToastMessage = () => stores.toastStore.state.getState().toast?.message;
const pickPhotos = (count) => review.addPhotos(async () => Array(count).fill('file:///library/1.jpg'));

async function addPhotos(count) {
  pickPhotos(count);
  await jest.advanceTimersByTimeAsync(0);
}

it('saves one session when Save is called twice', async () => {
  review.putItem(createTextItem('nextSteps', 'Sand'));

  await Promise.all([review.saveReview(), review.saveReview()]);

  expect(getSessions()).toHaveLength(1);
  expect(getOpenStepTexts()).toEqual(['Sand']);
});

it('ends the session at the time of the capture', async () => {
  review.setDuration(1500);

  await review.saveReview();

  expect(getSessions()).toMatchObject([{ startedAt: TEST_NOW - 1_500_000, endedAt: TEST_NOW, durationSec: 1500 }]);
});

it('puts the first spoken step first, ahead of a step from a faster clock', async () => {
  review.putItem(createTextItem('nextSteps', 'Sand'));
  review.putItem(createTextItem('nextSteps', 'Paint'));
  review.setShownStepChecked(false);

  await review.saveReview();

  expect(getOpenStepTexts()).toEqual(['Sand', 'Paint', 'Prime']);
});

it('leaves the shown step open when there is no new one', async () => {
  await review.saveReview();

  expect(getOpenStepTexts()).toEqual(['Prime']);
});

it('saves work of exactly 2,000 characters', async () => {
  review.putItem(createTextItem('work', '🧶'.repeat(2000)));

  await review.saveReview();

  expect(getSessions()).toMatchObject([{ notes: '🧶'.repeat(2000) }]);
});

it.each([
  ['work', 2001, 'Work done can be up to 2,000 characters. Shorten it by 1.'],
  ['materials', 121, 'A name can be up to 120 characters.'],
  ['issues', 501, 'An issue can be up to 500 characters.'],
  ['nextSteps', 501, 'A next step can be up to 500 characters.'],
])('refuses to save %s of %i characters', async (listName, length, expectedMessage) => {
  review.putItem(createTextItem(listName, 'a'.repeat(length)));

  await review.saveReview();

  expect(getToastMessage()).toBe(expectedMessage);
  expect(getSessions()).toEqual([]);
});

it('keeps the amount of a material that is moved to work', async () => {
  review.putItem(createMaterialItem(VARNISH));

  review.moveItem(getItems()[0], 'work');
  await review.saveReview();

  expect(getSessions()).toMatchObject([{ notes: 'Varnish · 3 ml' }]);
});

it('changes no step when the session cannot be saved', async () => {
  review.putItem(createTextItem('nextSteps', 'Sand'));
  jest.spyOn(stores.services.documentFiles, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
  pickPhotos(1);

  await review.saveReview();

  expect(getSessions()).toEqual([]);
  expect(getOpenStepTexts()).toEqual(['Prime']);
});

it('saves each material once after a failed attempt', async () => {
  review.putItem(createMaterialItem(VARNISH));
  jest.spyOn(stores.services.documentFiles, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  pickPhotos(1);

  await review.saveReview();
  await review.saveReview();

  expect(getJournal().getMaterialUses(getSessions()[0].id)).toMatchObject([VARNISH]);
});

it('refuses to save in an archived project', async () => {
  stores.projectActions.archiveProject(project.id);

  await review.saveReview();

  expect(getSessions()).toEqual([]);
});

it('counts photos that are still being encoded toward the limit', async () => {
  jest.spyOn(stores.services.imageEncoder, 'encodeJpeg').mockReturnValue(new Promise(() => {}));

  await addPhotos(6);
  await addPhotos(6);

  expect(review.form.photos.getPhotoCount()).toBe(10);
});

it('does not restore a removed photo as the 11th', async () => {
  await addPhotos(10);
  const [photo] = review.form.state.getState().values.photos;
  stores.toastStore.showInfo('Photo removed', review.form.removeItem('photos', photo));

  await addPhotos(1);
  stores.toastStore.runUndo();

  expect(review.form.photos.getPhotoCount()).toBe(10);
});

it('keeps edited items when the transcript is extended', async () => {
  await review.setTranscript('Sanded the hull.');
  review.putItem(createTextItem('work', 'Sanded the keel'), getItems()[0].id);

  await review.setTranscript('Sanded the hull. Drilled the deck.');

  expect(getItems().map(({ text }) => text)).toEqual(['Sanded the keel', 'Drilled the deck']);
});

it('prefers a typed duration to one spoken later', async () => {
  review.setDuration(600);

  await review.setTranscript('Worked for 40 minutes.');
  await review.saveReview();

  expect(getSessions()).toMatchObject([{ durationSec: 600 }]);
});

describe('with a session in progress', () => {
  let sessionId;

  beforeEach(() => {
    sessionId = stores.recordingActions.startWork(project.id);
    stores.sessionActions.updateNotes(sessionId, () => 'Primed');
    review = createVoiceReviewStore(stores, project.id);
    review.putItem(createTextItem('work', 'Sanded'));
    review.setDuration(3000);
  });

  it('appends the work to its notes, and counts no time twice', async () => {
    await review.saveReview();

    expect(getSessions()).toMatchObject([{ id: sessionId, state: 'draft', notes: 'Primed\nSanded', durationSec: 0 }]);
  });

  it('adds the materials and photos to it', async () => {
    review.putItem(createMaterialItem(VARNISH));
    await addPhotos(2);

    await review.saveReview();

    expect(getJournal().getMaterialUses(sessionId)).toMatchObject([VARNISH]);
    expect(
      getJournal()
        .getPhotos(sessionId)
        .filter(({ id }) => stores.photoFileStore.getPhotoUri(id)),
    ).toHaveLength(2);
  });

  it('refuses work that would take its notes above the limit', async () => {
    stores.sessionActions.updateNotes(sessionId, () => 'n'.repeat(2000));

    await review.saveReview();

    expect(getToastMessage()).toMatch(/^The session in progress has no room for these notes/);
  });

  it('makes a spoken next step newer than the one typed in the session', async () => {
    stores.entryActions.setInputs(sessionId, { nextStepText: 'Stain' });
    review.putItem(createTextItem('nextSteps', 'Varnish'));
    await review.saveReview();

    stores.recordingActions.finishRecording(sessionId);

    expect(getOpenStepTexts()).toEqual(['Varnish', 'Stain']);
  });

  it('does not join it by default after four hours without activity', () => {
    jest.setSystemTime(TEST_NOW + 4 * 3_600_000);

    expect(createVoiceReviewStore(stores, project.id).state.getState().joinsRecording).toBe(false);
  });

  it('creates a separate session if the user chooses that', async () => {
    review.setJoinsRecording(false);

    await review.saveReview();

    expect(getSessions()).toMatchObject([{ notes: 'Primed' }, { notes: 'Sanded', durationSec: 3000 }]);
  });
});
