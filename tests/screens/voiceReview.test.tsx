import { act, screen } from '@testing-library/react-native';

import { buildNextStep, buildProject } from '../support/builders';
import { chooseMenuItem } from '../support/flows';
import { advanceTime, fillField, pressButton, pressControl } from '../support/renderApp';
import { listFiles, readStoredJournal } from '../support/testDevice';
import { continueToReview, createVoiceDevice, openVoiceReview, saveVoiceReview } from '../support/voiceFlows';

const project = buildProject();
const TRANSCRIPT = 'Sanded the hull. The mast cracked. Next time I need to paint the deck.';

const openReview = async (text = TRANSCRIPT, records = {}) =>
  openVoiceReview(await createVoiceDevice({ projects: [project], ...records }, { segments: [text] }));
const queryButton = (name) => screen.queryByRole('button', { name });

it('saves one voice session with its four lists', async () => {
  const device = await openReview(`Used 3 ml of primer. ${TRANSCRIPT}`);

  const journal = await saveVoiceReview(device);

  const sessions = journal.getSessions(project.id);
  expect(sessions).toMatchObject([
    { source: 'voice', state: 'saved', notes: expect.stringContaining('Sanded the hull') },
  ]);
  expect(journal.getMaterialUses(sessions[0].id)).toMatchObject([
    { materialName: expect.stringMatching(/^primer$/i), quantity: 3, unit: 'ml' },
  ]);
  expect(journal.getIssues(sessions[0].id)).toMatchObject([{ text: expect.stringMatching(/mast cracked/i) }]);
  expect(journal.getNextSteps(project.id)).toMatchObject([{ text: expect.stringMatching(/paint the deck/i) }]);
});

it('adds a material that was not spoken', async () => {
  await openReview();

  await pressButton('Add material');
  await fillField('Name', 'Primer');
  await fillField('Quantity', '1/2');
  await pressButton('Add');

  expect(queryButton('Primer · 0.5')).toBeOnTheScreen();
});

it('shows the transcript with one tap', async () => {
  await openReview();

  await pressButton('Transcript');

  expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
});

it('fills in a spoken duration, which can be corrected', async () => {
  const device = await openReview('Worked for 40 minutes.');

  await pressButton('Time worked, 40 min');
  await fillField('Hours', '1');
  await pressButton('Set time');

  expect((await saveVoiceReview(device)).getSessions(project.id)).toMatchObject([{ durationSec: 6000 }]);
});

it('moves an item to another list', async () => {
  const device = await openReview('Sanded the hull.');

  await chooseMenuItem('Options for Sanded the hull', 'Move to Next steps');

  const journal = await saveVoiceReview(device);
  expect(journal.getSessions(project.id)).toMatchObject([{ notes: '' }]);
  expect(journal.getNextSteps(project.id)).toMatchObject([{ text: 'Sanded the hull' }]);
});

it('removes an item with Undo', async () => {
  await openReview();

  await chooseMenuItem('Options for Sanded the hull', 'Remove');
  expect(queryButton('Sanded the hull')).toBeNull();
  await pressButton('Undo');

  expect(queryButton('Sanded the hull')).toBeOnTheScreen();
});

it('saves long work only after the user shortens it', async () => {
  const device = await openReview('Sanded the hull.');
  await pressButton('Add work');
  await fillField('What did you get done?', 'a'.repeat(1990));
  await pressButton('Add');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Work done can be up to 2,000 characters. Shorten it by 6.');

  await pressButton('Sanded the hull');
  await fillField('What did you get done?', 'Sanded');
  await pressButton('Save');
  await advanceTime(1000);

  const journal = await saveVoiceReview(device);
  expect(journal.getSessions(project.id)).toMatchObject([{ notes: `Sanded\n${'a'.repeat(1990)}` }]);
});

describe('the step that Resume showed', () => {
  const shownStep = buildNextStep(project, 'Sand the hull');

  it('is marked done by a new next step', async () => {
    const device = await openReview(TRANSCRIPT, { nextSteps: [shownStep] });

    expect((await saveVoiceReview(device)).getRecord('nextSteps', shownStep.id).done).toBe(true);
  });

  it('stays open if the user unchecks it', async () => {
    const device = await openReview(TRANSCRIPT, { nextSteps: [shownStep] });

    await pressControl('checkbox', /^Mark the current step done/);

    expect((await saveVoiceReview(device)).getRecord('nextSteps', shownStep.id).done).toBe(false);
  });
});

it('leaves no record or file after Discard is confirmed', async () => {
  const device = await openReview();
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Photo 2' });

  await pressButton('Discard');
  expect(screen.getByText('Your words and 2 photos won’t be saved.')).toBeOnTheScreen();
  await pressButton('Discard');
  await screen.findByRole('button', { name: 'Start session' });

  const journal = await readStoredJournal(device);
  expect(['sessions', 'photos', 'issues', 'nextSteps'].flatMap((name) => [...journal.getRecords(name)])).toEqual([]);
  expect(listFiles(device)).toEqual([]);
});

describe('after going back from edited lists', () => {
  beforeEach(async () => {
    await openReview();
    await chooseMenuItem('Options for Sanded the hull', 'Remove');
    await pressButton('Back');
  });

  it('keeps the edits if the text is unchanged', async () => {
    await continueToReview('Review');

    expect(queryButton('No work done')).toBeOnTheScreen();
  });

  it('asks before changed text replaces the edits', async () => {
    await pressButton('Type');
    await fillField('How did the session go?', 'Drilled the deck.');

    await pressButton('Review');
    await continueToReview('Sort again');

    expect(queryButton('Drilled the deck')).toBeOnTheScreen();
  });
});

it('does not save on the second tap of a double tap on Review', async () => {
  const device = await openReview();
  await pressButton('Back');

  await pressButton('Review');
  await pressButton('Save');
  await advanceTime(1000);

  expect((await readStoredJournal(device)).getSessions(project.id)).toEqual([]);
});

describe('after a lapse during the review', () => {
  it('saves in a project that the free tier can write', async () => {
    const device = await openReview();

    await act(() => device.billing.setTier('lapsed'));

    expect((await saveVoiceReview(device)).getSessions(project.id)).toHaveLength(1);
  });

  describe('in a project that became read-only', () => {
    let device;

    beforeEach(async () => {
      const newerProjects = ['Tote', 'Stool', 'Scarf'].map((title) =>
        buildProject({ title, createdAt: project.createdAt + 1 }),
      );
      device = await openReview(TRANSCRIPT, { projects: [project, ...newerProjects] });
      await act(() => device.billing.setTier('lapsed'));
      await pressButton('Save');
    });

    it('does not save', async () => {
      expect((await readStoredJournal(device)).getSessions(project.id)).toEqual([]);
    });

    it('saves once another project is archived', async () => {
      const journal = await saveVoiceReview(device, 'Archive Tote');

      expect(journal.getSessions(project.id)).toMatchObject([{ notes: 'Sanded the hull' }]);
    });

    it('saves after an upgrade', async () => {
      await pressButton('Upgrade for unlimited projects');

      const journal = await saveVoiceReview(device, 'Subscribe');

      expect(journal.getSessions(project.id)).toMatchObject([{ notes: 'Sanded the hull' }]);
    });
  });
});

it('returns to the transcript on the Android back button', async () => {
  const device = await openReview();

  await act(() => device.system.pressBack());

  expect(queryButton('Review')).toBeOnTheScreen();
});
