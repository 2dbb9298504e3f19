import { selectCandidates, type Candidates } from './candidates';
import type { SearchFilters } from './filters';
import { filterByTerms, parseQuery } from './matchesQuery';
import type { Entry, MaterialEntry, SearchIndex } from './searchIndex';
import { splitIntoChunks } from '../../domain/collections';
import type { Task } from '../tasks/runInSlices';

const ENTRIES_PER_STEP = 250;

/** The uses of one material, in the sort order. */
export type MaterialResult = [MaterialEntry, ...MaterialEntry[]];

export type ResultGroups = Omit<Candidates, 'materials'> & { materials: MaterialResult[] };

export interface SearchResults {
  query: string;
  terms: string[];
  filters: SearchFilters;
  groups: ResultGroups;
}

export type FindResults = (query: string, filters: SearchFilters) => Task<SearchResults>;

function groupByMaterial(entries: MaterialEntry[]): MaterialResult[] {
  const resultsByKey = new Map<string, MaterialResult>();
  for (const entry of entries) {
    const result = resultsByKey.get(entry.materialKey);
    if (result === undefined) resultsByKey.set(entry.materialKey, [entry]);
    else result.push(entry);
  }
  return [...resultsByKey.values()];
}

function* matchCandidates(candidates: Candidates, terms: string[]): Task<ResultGroups> {
  function* matchEntries<Item extends Entry>(entries: Item[]): Task<Item[]> {
    const matches: Item[] = [];
    for (const chunk of splitIntoChunks(entries, ENTRIES_PER_STEP)) {
      yield;
      matches.push(...filterByTerms(chunk, terms));
    }
    return matches;
  }

  return {
    projects: yield* matchEntries(candidates.projects),
    sessions: yield* matchEntries(candidates.sessions),
    photos: yield* matchEntries(candidates.photos),
    materials: groupByMaterial(yield* matchEntries(candidates.materials)),
    issues: yield* matchEntries(candidates.issues),
    nextSteps: yield* matchEntries(candidates.nextSteps),
  };
}

/** Without a query every entry matches, so only the sessions and the groups that a filter names are listed. */
function omitUnfilteredGroups(candidates: Candidates, filters: SearchFilters): Candidates {
  return {
    projects: filters.projectId === null ? [] : candidates.projects,
    sessions: candidates.sessions,
    photos: filters.hasPhotos ? candidates.photos : [],
    materials: filters.material === null ? [] : candidates.materials,
    issues: filters.issueStatus === null ? [] : candidates.issues,
    nextSteps: [],
  };
}

/** Returns the search function of `index`. It filters and sorts again only when `filters` changes identity. */
export function createResultFinder(index: SearchIndex): FindResults {
  let cache: { filters: SearchFilters; candidates: Candidates } | null = null;

  return function* findResults(query, filters) {
    if (cache?.filters !== filters) cache = { filters, candidates: yield* selectCandidates(index, filters) };
    const terms = parseQuery(query);
    const candidates = terms.length > 0 ? cache.candidates : omitUnfilteredGroups(cache.candidates, filters);
    return { query, terms, filters, groups: yield* matchCandidates(candidates, terms) };
  };
}
