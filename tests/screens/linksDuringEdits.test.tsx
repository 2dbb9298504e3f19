import { act, screen } from '@testing-library/react-native';

import { getOpenUrl, getStartUrl } from '../../src/domain/links';
import { MINUTE_MS } from '../../src/domain/time';
import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { openProject, openTimeline, startSession } from '../support/flows';
import { openLink } from '../support/links';
import { advanceClock, fillField, pressButton, renderApp } from '../support/renderApp';
import { readStoredJournal } from '../support/testDevice';

const spitfire = buildProject();
const tote = buildProject({ title: 'Tote' });
const session = buildSession(spitfire);
const records = { projects: [spitfire, tote], sessions: [session], photos: buildPhotos(session, 2) };

async function readDrafts(device) {
  const journal = await readStoredJournal(device);
  return [...journal.getRecords('sessions')].filter(({ state }) => state === 'draft');
}

async function typeInForm(text) {
  await openProject();
  await pressButton('Edit project');
  await fillField('Title', text);
}

async function typeInSessionEdit(text) {
  await openTimeline();
  await pressButton(/^Session 1,/);
  await fillField('Notes', text);
}

async function typeInSheet(text) {
  await openTimeline();
  await pressButton('Photo 2');
  await pressButton('Add a caption');
  await fillField('Caption', text);
}

describe.each([
  ['a form', typeInForm],
  ['Session edit', typeInSessionEdit],
  ['a sheet above the photo viewer', typeInSheet],
])('a link while %s has unsaved text', (_, typeText) => {
  let device;

  beforeEach(async () => {
    device = await renderApp(records);
    await typeText('Unsaved');
    await openLink(device, getStartUrl(spitfire.id));
  });

  it('keeps the text and starts nothing on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
    expect(await readDrafts(device)).toEqual([]);
  });

  it('is followed on "Discard"', async () => {
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('is replaced by a newer link', async () => {
    await openLink(device, getOpenUrl(tote.id));

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Tote' })).toBeOnTheScreen();
    expect(await readDrafts(device)).toEqual([]);
  });
});

it('does not run a declined start link when the user later returns to Resume', async () => {
  const device = await renderApp(records);
  await typeInForm('Hurricane');
  await openLink(device, getStartUrl(spitfire.id));
  await pressButton('Keep editing');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Hurricane' })).toBeOnTheScreen();
  expect(await readDrafts(device)).toEqual([]);
});

it('closes the photo viewer without asking once the caption is saved', async () => {
  const device = await renderApp(records);
  await typeInSheet('Roundels');
  await pressButton('Save');

  await openLink(device, getOpenUrl(tote.id));

  expect(screen.getByRole('heading', { name: 'Tote' })).toBeOnTheScreen();
});

it('keeps the note that is being typed in Session (live)', async () => {
  const device = await renderApp(records);
  await startSession();
  await fillField('Note', 'mask canopy');

  await openLink(device, getOpenUrl(spitfire.id));
  await pressButton('Continue session');

  expect(screen.getByDisplayValue('mask canopy')).toBeOnTheScreen();
});

it('leaves the idle timer prompt open and unanswered', async () => {
  const device = await renderApp(records);
  await startSession();
  advanceClock(600 * MINUTE_MS);
  await act(async () => device.system.setAppState('foreground'));

  await openLink(device, getOpenUrl(spitfire.id));

  expect(screen.getByRole('heading', { name: 'Your timer kept running' })).toBeOnTheScreen();
});
