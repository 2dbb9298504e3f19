import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMaterialUse, buildNextStep, buildProject, buildSession } from '../support/builders';
import { addNote, chooseMenuItem, startSession } from '../support/flows';
import { fillField, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

const project = buildProject();
const earlierSession = buildSession(project);
let device;

beforeEach(async () => {
  device = await renderApp({
    projects: [project],
    sessions: [earlierSession],
    materialUses: [buildMaterialUse(earlierSession, 'Gloss varnish', { quantity: 4, unit: 'ml' })],
    nextSteps: [buildNextStep(project, 'Matt coat')],
  });
  await startSession();
});

async function readStoredSession() {
  const journal = await readStoredJournal(device);
  const [session] = journal.getSessions(project.id);
  return { ...session, materialUses: journal.getMaterialUses(session.id), issues: journal.getIssues(session.id) };
}

describe('notes', () => {
  it('stores each note as one line', async () => {
    await addNote('Primed');
    await addNote(' Sanded ');

    expect((await readStoredSession()).notes).toBe('Primed\nSanded');
  });

  it('restores typed text after a kill', async () => {
    await fillField('Note', 'mask canopy');

    await restartApp(device);
    await pressButton(/Session in progress/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('mask canopy');
  });

  it('refuses to finish with notes above 2,000 characters, and keeps the text', async () => {
    await fillField('Note', 'n'.repeat(2001));

    await pressButton('Finish');

    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  });

  it('keeps a later note when a removal is undone', async () => {
    await addNote('Primed');
    await chooseMenuItem('Options for Primed', 'Remove');
    await addNote('Sanded');

    await pressButton('Undo');

    expect((await readStoredSession()).notes).toBe('Primed\nSanded');
  });

  it('edits a note', async () => {
    await addNote('Primed');

    await pressButton('Primed');
    await fillField('Note', 'Primed twice');
    await pressButton('Save');

    expect((await readStoredSession()).notes).toBe('Primed twice');
  });
});

describe('materials', () => {
  beforeEach(() => pressButton('Material'));

  it('adds a recent material with the second tap', async () => {
    await pressButton('Use Gloss varnish');

    expect((await readStoredSession()).materialUses).toMatchObject([{ materialName: 'Gloss varnish', quantity: null }]);
  });

  it('completes a typed name and recalls its unit', async () => {
    await fillField('Name', 'varn');
    await pressButton('Use Gloss varnish');
    await fillField('Quantity', '1,5');
    await pressButton('Add');

    expect(screen.getByText('Gloss varnish · 1.5 ml')).toBeOnTheScreen();
  });

  it.each(['varnish gloss', 'GLÖSS', 'nish'])('suggests Gloss varnish for %j', async (query) => {
    await fillField('Name', query);

    expect(screen.getByRole('button', { name: 'Use Gloss varnish' })).toBeOnTheScreen();
  });

  it('suggests no material that lacks a typed word', async () => {
    await fillField('Name', 'matt varnish');

    expect(screen.queryByRole('button', { name: 'Use Gloss varnish' })).toBeNull();
  });

  it('explains an invalid quantity', async () => {
    await fillField('Name', 'Glue');
    await fillField('Quantity', 'abc');
    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like 2, 1.5 or 1/2.');
  });

  it('announces a field error to the screen reader', async () => {
    await fillField('Name', 'Glue');
    await fillField('Quantity', 'abc');
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressButton('Add');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a number, like 2, 1.5 or 1/2.']]);
  });
});

describe('the next step', () => {
  beforeEach(async () => {
    await pressButton('Next step');
    await fillField('What comes next?', 'Unmask canopy');
  });

  async function finishAndReadSteps() {
    await pressButton('Save');
    await pressButton('Finish');
    return (await readStoredJournal(device)).getNextSteps(project.id).map(({ text, done }) => [text, done]);
  }

  it('replaces the shown step at Finish', async () => {
    expect(await finishAndReadSteps()).toEqual([
      ['Unmask canopy', false],
      ['Matt coat', true],
    ]);
  });

  it('leaves the shown step open if the user unchecks it', async () => {
    await pressControl('checkbox', /Mark the current step done/);

    expect(await finishAndReadSteps()).toEqual([
      ['Unmask canopy', false],
      ['Matt coat', false],
    ]);
  });

  it('marks the shown step done when it is saved blank with that box checked', async () => {
    await fillField('What comes next?', '');

    expect(await finishAndReadSteps()).toEqual([['Matt coat', true]]);
  });

  it('reopens the shown step when it is removed', async () => {
    await pressButton('Save');

    await pressButton('Remove next step');

    expect(screen.getByRole('checkbox', { name: 'Done: Matt coat' })).not.toBeChecked();
  });
});

describe('Finish', () => {
  it('includes text that was typed but not added', async () => {
    await fillField('Note', 'Primed');
    await pressButton('Issue');
    await fillField('What needs fixing?', 'Gap');
    await act(() => device.system.pressBack());

    await pressButton('Finish');

    expect(await readStoredSession()).toMatchObject({ state: 'saved', notes: 'Primed', issues: [{ text: 'Gap' }] });
  });

  it('returns to the running session on Undo', async () => {
    await fillField('Note', 'Primed');
    await pressButton('Finish');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Primed');
  });

  it('keeps its Undo when a double tap opens the menu of Resume', async () => {
    await pressButton('Finish');

    await pressButton('Project options');
    await act(() => device.system.pressBack());

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('withdraws its Undo when the session is opened for editing', async () => {
    await addNote('Primed');
    await pressButton('Finish');

    await pressButton('Primed');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('stores the session on Retry after the disk was full', async () => {
    const multiSet = jest.spyOn(device.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
    await fillField('Note', 'Primed');
    await pressButton('Finish');

    multiSet.mockRestore();
    await pressButton('Retry');

    expect(await readStoredSession()).toMatchObject({ state: 'saved', notes: 'Primed' });
  });
});

it('deletes the draft on Discard', async () => {
  await chooseMenuItem('Session options', 'Discard session');
  await pressButton('Discard');

  expect((await readStoredJournal(device)).getSessions(project.id)).toEqual([earlierSession]);
});

it('offers no Undo of an earlier removal after Discard', async () => {
  await addNote('Primed');
  await chooseMenuItem('Options for Primed', 'Remove');

  await chooseMenuItem('Session options', 'Discard session');
  await pressButton('Discard');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
