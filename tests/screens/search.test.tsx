import { act, screen } from '@testing-library/react-native';

import { generateJournal } from '../../dev/demo/generateJournal';
import * as normalization from '../../src/lib/search/normalizeText';
import {
  buildIssue,
  buildMaterialUse,
  buildNextStep,
  buildPhoto,
  buildProject,
  buildSession,
} from '../support/builders';
import { addNote, chooseMenuItem, startSession } from '../support/flows';
import { pressButton, renderApp } from '../support/renderApp';
import { enterQuery, openSearch, waitForResults } from '../support/searchFlows';

const project = buildProject();
const session = buildSession(project, { notes: 'Masked the canopy' });
const RECORDS = {
  projects: [project],
  sessions: [session],
  photos: [buildPhoto(session, { caption: 'Cockpit' })],
  materialUses: [buildMaterialUse(session, 'Primer')],
  issues: [buildIssue(session, 'Gap at the wing')],
  nextSteps: [buildNextStep(project, 'Rig the aerial')],
};

afterEach(() => jest.restoreAllMocks());

async function renderSearch(query, records) {
  const device = await renderApp({ ...RECORDS, ...records });
  await openSearch();
  await enterQuery(query);
  return device;
}

it('does no search work at launch', async () => {
  const normalizeSpy = jest.spyOn(normalization, 'normalizeText');

  await renderApp(RECORDS);
  await waitForResults();

  expect(normalizeSpy).not.toHaveBeenCalled();
});

it('returns to the prompt when the query is cleared', async () => {
  await renderSearch('canopy');

  await pressButton('Clear search');

  expect(screen.getByRole('heading', { name: 'Find anything you logged' })).toBeOnTheScreen();
});

it('searches for a suggested material', async () => {
  await renderSearch('');

  await pressButton('Search for Primer');

  expect(await screen.findByRole('heading', { name: 'Materials' })).toBeOnTheScreen();
});

it('names the query that has no match', async () => {
  await renderSearch('zebrano');

  expect(screen.getByText(/Nothing was found for “zebrano”/)).toBeOnTheScreen();
});

it('refuses a query above 200 characters', async () => {
  await renderSearch('a'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent('A search can be up to 200 characters.');
});

it('labels a session with its project, date and duration', async () => {
  await renderSearch('canopy');

  expect(screen.getByText('Spitfire · 4 Jan · 1 h')).toBeOnTheScreen();
});

describe('opening a result', () => {
  it.each([
    ['spit', /^Spitfire/],
    ['aerial', /^Rig the aerial/],
  ])('opens Resume for %j', async (query, resultName) => {
    await renderSearch(query);

    await pressButton(resultName);

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it.each([
    ['canopy', /^Masked the canopy/],
    ['primer', /^Primer/],
    ['gap', /^Gap at the wing/],
  ])('opens Session edit for %j', async (query, resultName) => {
    await renderSearch(query);

    await pressButton(resultName);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Masked the canopy');
  });

  it('opens the viewer for a photo', async () => {
    await renderSearch('cockpit');

    await pressButton(/^Cockpit/);

    expect(screen.getByText('Session 1')).toBeOnTheScreen();
  });

  it('opens the viewer for a photo in the grid', async () => {
    const photos = ['Wing root', 'Wing tip', 'Wing flap'].map((caption) => buildPhoto(session, { caption }));
    await renderSearch('wing', { photos });

    await pressButton('Photo: Wing tip, Spitfire · 4 Jan');

    expect(screen.getByText('Session 1')).toBeOnTheScreen();
  });

  it('opens one of the sessions that used a material', async () => {
    const earlierSession = buildSession(project, { start: '2027-01-02T10:00Z', notes: 'First coat' });
    await renderSearch('primer', {
      sessions: [session, earlierSession],
      materialUses: [buildMaterialUse(session, 'Primer'), buildMaterialUse(earlierSession, 'Primer')],
    });

    await pressButton(/Used in 2 sessions/);
    await pressButton(/Spitfire · 2 Jan/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('First coat');
  });

  it('opens Session (live) for a draft that this device records', async () => {
    await renderApp(RECORDS);
    await startSession();
    await addNote('Drilled the exhausts');
    await pressButton('Minimize');
    await openSearch();
    await enterQuery('exhaust');

    await pressButton(/^Drilled the exhausts/);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('opens Resume for a draft of another device', async () => {
    await renderSearch('canopy', { sessions: [{ ...session, state: 'draft' }] });

    await pressButton(/^Masked the canopy/);

    expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('no longer lists a project that was deleted from its result', async () => {
    await renderSearch('spit');
    await pressButton(/^Spitfire/);

    await chooseMenuItem('Project options', 'Delete');
    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
  });
});

describe('the full list of a group', () => {
  const sessions = Array.from({ length: 5 }, () => buildSession(project, { notes: 'Spitfire decals' }));
  const countRows = (name) => screen.getAllByRole('button', { name }).length;

  it('extends the three results of the overview', async () => {
    await renderSearch('spit', { sessions });
    expect(countRows(/decals/)).toBe(3);

    await pressButton('All 5 sessions');

    expect(countRows(/decals/)).toBe(5);
  });

  it.each([
    ['its back button', () => pressButton('Back to all results')],
    ['the Android back button', (device) => act(() => device.system.pressBack())],
    ['a new query', () => enterQuery('spitf')],
  ])('returns to the overview on %s', async (_, closeList) => {
    const device = await renderSearch('spit', { sessions });
    await pressButton('All 5 sessions');

    await closeList(device);

    expect(screen.getByRole('button', { name: 'All 5 sessions' })).toBeOnTheScreen();
  });

  it('mounts fewer than 30 of 1,000 rows', async () => {
    await renderSearch('the', generateJournal({ seed: 1, sessionCounts: [1000] }));

    await pressButton('All 1,000 sessions');

    expect(countRows(/build 1/)).toBeLessThan(30);
  });
});
