import { createSearchStore } from './searchStore';
import { buildPhoto, buildProject, buildSession } from '../../tests/support/builders';
import { createTestStores } from '../../tests/support/testDevice';
import * as normalization from '../lib/search/normalizeText';

const project = buildProject();
const session = buildSession(project, { notes: 'Masked the canopy' });
const photo = buildPhoto(session, { caption: 'Canopy frames' });
const normalizeSpy = jest.spyOn(normalization, 'normalizeText');

beforeEach(() => {
  jest.useFakeTimers();
  normalizeSpy.mockClear();
});
afterEach(() => jest.useRealTimers());

async function createSearch() {
  const stores = await createTestStores({ projects: [project], sessions: [session], photos: [photo] });
  return { search: createSearchStore(stores), saveEdits: stores.journalStore.saveEdits };
}

/** Returns a started store that has completed the search for `query`. */
async function startSearch(query = '') {
  const { search, saveEdits } = await createSearch();
  const stopUpdates = search.startUpdates();
  search.setQuery(query);
  jest.runAllTimers();
  normalizeSpy.mockClear();
  return { search, saveEdits, stopUpdates, getResults: () => search.state.getState().results };
}

it('normalizes nothing before it is started', async () => {
  await createSearch();
  jest.runAllTimers();

  expect(normalizeSpy).not.toHaveBeenCalled();
});

it('reports a query that waits for the first index', async () => {
  const { search } = await createSearch();
  search.startUpdates();

  search.setQuery('canopy');

  expect(search.state.getState().isWaitingForIndex).toBe(true);
});

it('accepts a keystroke before its results are ready', async () => {
  const { search } = await startSearch('can');

  search.setQuery('cano');

  expect(search.state.getState()).toMatchObject({ query: 'cano', results: { query: 'can' } });
});

it('shows no results for a query that was cleared during its search', async () => {
  const { search, getResults } = await startSearch();

  search.setQuery('canopy');
  search.setQuery('');
  jest.runAllTimers();

  expect(getResults()).toBeNull();
});

it('normalizes only the text that changed', async () => {
  const { saveEdits } = await startSearch();

  saveEdits({ sessions: [{ ...session, notes: 'Primed' }], photos: [{ ...photo, order: 1 }] });
  jest.runAllTimers();

  expect(normalizeSpy.mock.calls).toEqual([['Primed']]);
});

it('removes a result when its record is deleted', async () => {
  const { saveEdits, getResults } = await startSearch('canopy');

  saveEdits({ photos: [{ ...photo, deletedAt: 1 }] });
  jest.runAllTimers();

  expect(getResults().groups.photos).toEqual([]);
});

it('indexes a change that arrives during a build', async () => {
  const { search, saveEdits } = await createSearch();
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 10));
  search.startUpdates();
  search.setQuery('canoe');
  jest.runOnlyPendingTimers();

  saveEdits({ projects: [buildProject({ title: 'Canoe' })] });
  jest.runAllTimers();

  expect(search.state.getState().results.groups.projects).toHaveLength(1);
});

it('ignores journal changes while it is stopped', async () => {
  const { saveEdits, stopUpdates } = await startSearch('canopy');
  stopUpdates();

  saveEdits({ sessions: [{ ...session, notes: 'Primed' }] });
  jest.runAllTimers();

  expect(normalizeSpy).not.toHaveBeenCalled();
});

it('applies the missed changes when it is started again', async () => {
  const { search, saveEdits, stopUpdates, getResults } = await startSearch('primed');
  stopUpdates();
  saveEdits({ sessions: [{ ...session, notes: 'Primed' }] });

  search.startUpdates();
  jest.runAllTimers();

  expect(getResults().groups.sessions).toHaveLength(1);
});

it('refuses a filter on the free tier', async () => {
  const { search } = await startSearch();

  search.updateFilters({ hasPhotos: true });

  expect(search.state.getState().filters.hasPhotos).toBe(false);
});

it('closes the open group when its last result is deleted', async () => {
  const { search, saveEdits } = await startSearch('canopy');
  search.openGroup('photos');

  saveEdits({ photos: [{ ...photo, deletedAt: 1 }] });
  jest.runAllTimers();

  expect(search.state.getState().openGroupName).toBeNull();
});
