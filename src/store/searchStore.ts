import { createStore } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';
import type { Journal } from '../domain/journal';
import { getKnownMaterials } from '../domain/materials';
import { hasChangedFields } from '../domain/records';
import { DEFAULT_FILTERS, type SearchFilters } from '../lib/search/filters';
import { createResultFinder, type FindResults, type SearchResults } from '../lib/search/findResults';
import { isQueryTooLong, parseQuery } from '../lib/search/matchesQuery';
import type { GroupName } from '../lib/search/resultItems';
import { createIndexBuilder } from '../lib/search/searchIndex';
import { runInSlices, type Task } from '../lib/tasks/runInSlices';
import type { Unsubscribe } from '../services/System';

const SUGGESTION_COUNT = 3;

interface SearchState {
  query: string;
  filters: SearchFilters;
  /** The latest completed search, which can lag behind `query`. `null` if there is nothing to search for. */
  results: SearchResults | null;
  /** A search was requested before the first index was complete. */
  isWaitingForIndex: boolean;
  /** Names of recently used materials, offered as queries. */
  suggestions: string[];
  /** The group whose full list replaces the overview. */
  openGroupName: GroupName | null;
  /** The material whose uses are listed beneath it. */
  expandedMaterialKey: string | null;
}

function isSearchable({ query, filters }: SearchState): boolean {
  if (isQueryTooLong(query)) return false;
  return parseQuery(query).length > 0 || hasChangedFields(DEFAULT_FILTERS, filters);
}

export type SearchStore = ReturnType<typeof createSearchStore>;

/** Holds the Search tab's input and results. Indexing and searching run in slices, outside the input's event. */
export function createSearchStore({ journalStore, entitlementStore }: CoreStores) {
  const state = createStore<SearchState>(() => ({
    query: '',
    filters: DEFAULT_FILTERS,
    results: null,
    isWaitingForIndex: false,
    suggestions: [],
    openGroupName: null,
    expandedMaterialKey: null,
  }));
  const buildIndex = createIndexBuilder();
  let findResults: FindResults | null = null;
  let indexedJournal: Journal | null = null;
  let cancelIndexing: Unsubscribe | null = null;
  let cancelSearch: Unsubscribe | null = null;

  /** An open group stays open for the same query while it has results. */
  function showResults(results: SearchResults): void {
    const { openGroupName, results: previousResults } = state.getState();
    const isGroupKept =
      openGroupName !== null && results.query === previousResults?.query && results.groups[openGroupName].length > 0;
    state.setState({ results, isWaitingForIndex: false, openGroupName: isGroupKept ? openGroupName : null });
  }

  function restartSearch(): void {
    cancelSearch?.();
    const { query, filters } = state.getState();
    if (!isSearchable(state.getState())) {
      state.setState({ results: null, isWaitingForIndex: false, openGroupName: null });
    } else if (findResults === null) {
      state.setState({ isWaitingForIndex: true });
    } else {
      cancelSearch = runInSlices(findResults(query, filters), showResults);
    }
  }

  function* buildFinder(journal: Journal): Task<FindResults> {
    const newFinder = createResultFinder(yield* buildIndex(journal));
    // Fills the finder's cache of filtered and sorted entries before the first keystroke needs it.
    yield* newFinder('', state.getState().filters);
    return newFinder;
  }

  /** A build in progress is completed and then repeated. Restarting it would never end during a long sync. */
  function updateIndex(): void {
    const journal = journalStore.getJournal();
    if (cancelIndexing !== null || journal === indexedJournal) return;

    state.setState({ suggestions: getKnownMaterials(journal, null, SUGGESTION_COUNT).map((use) => use.materialName) });
    cancelIndexing = runInSlices(buildFinder(journal), (newFinder) => {
      findResults = newFinder;
      indexedJournal = journal;
      cancelIndexing = null;
      restartSearch();
      updateIndex();
    });
  }

  /** Drops all filters without the paid tier, and the project filter once its project is deleted. */
  function getApplicableFilters(filters: SearchFilters): SearchFilters {
    if (!entitlementStore.isPro()) return DEFAULT_FILTERS;
    const isProjectDeleted = filters.projectId !== null && !journalStore.getJournal().getProject(filters.projectId);
    return isProjectDeleted ? { ...filters, projectId: null } : filters;
  }

  function setFilters(filters: SearchFilters): void {
    const applicableFilters = getApplicableFilters(filters);
    if (!hasChangedFields(state.getState().filters, applicableFilters)) return;
    state.setState({ filters: applicableFilters });
    restartSearch();
  }

  function setQuery(query: string): void {
    state.setState({ query });
    restartSearch();
  }

  function applyExternalChanges(): void {
    setFilters(state.getState().filters);
    updateIndex();
  }

  /** Keeps the results consistent with the journal and the plan until the returned function is called. */
  function startUpdates(): Unsubscribe {
    const unsubscribeFromJournal = journalStore.state.subscribe(applyExternalChanges);
    const unsubscribeFromPlan = entitlementStore.state.subscribe(applyExternalChanges);
    applyExternalChanges();
    restartSearch();

    return () => {
      unsubscribeFromJournal();
      unsubscribeFromPlan();
      cancelSearch?.();
      cancelIndexing?.();
      cancelIndexing = null;
    };
  }

  return {
    state,
    startUpdates,
    setQuery,
    updateFilters: (changes: Partial<SearchFilters>) => setFilters({ ...state.getState().filters, ...changes }),
    clearFilters: () => setFilters({ ...DEFAULT_FILTERS, sortOrder: state.getState().filters.sortOrder }),
    openGroup: (openGroupName: GroupName) => state.setState({ openGroupName }),
    closeGroup: () => state.setState({ openGroupName: null }),
    setExpandedMaterial: (expandedMaterialKey: string | null) => state.setState({ expandedMaterialKey }),
  };
}
