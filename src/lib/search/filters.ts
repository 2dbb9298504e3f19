import { isInDateRange, type DateRange } from './dateRange';
import type { Entry, EntryContext, MaterialEntry, SessionEntry } from './searchIndex';
import { getChangedFields, type Issue } from '../../domain/records';

export type SortOrder = 'newest' | 'oldest' | 'longest';

/** A filter that is `null` or `false` is off. */
export interface SearchFilters {
  dateRange: DateRange | null;
  projectId: string | null;
  hasPhotos: boolean;
  issueStatus: Issue['status'] | null;
  /** `key` is the `getMaterialKey` of `name`. */
  material: { key: string; name: string } | null;
  sortOrder: SortOrder;
}

export const DEFAULT_FILTERS: SearchFilters = {
  dateRange: null,
  projectId: null,
  hasPhotos: false,
  issueStatus: null,
  material: null,
  sortOrder: 'newest',
};

/** Counts the filters that are on. `sortOrder` excludes nothing, so it is not counted. */
export function countActiveFilters(filters: SearchFilters): number {
  return Object.keys(getChangedFields(DEFAULT_FILTERS, filters)).filter((name) => name !== 'sortOrder').length;
}

/** True if a filter is on that only a session can satisfy. */
export function hasContentFilter({ hasPhotos, issueStatus, material }: SearchFilters): boolean {
  return hasPhotos || issueStatus !== null || material !== null;
}

export function matchesProjectAndDate(context: EntryContext, { projectId, dateRange }: SearchFilters): boolean {
  return (
    (projectId === null || context.project.id === projectId) &&
    (dateRange === null || isInDateRange(context.localTime, dateRange))
  );
}

export function matchesIssueStatus(issue: Entry<Issue>, { issueStatus }: SearchFilters): boolean {
  return issueStatus === null || issue.record.status === issueStatus;
}

export function matchesMaterial({ materialKey }: MaterialEntry, { material }: SearchFilters): boolean {
  return material === null || materialKey === material.key;
}

export function matchesAllFilters(session: SessionEntry, filters: SearchFilters): boolean {
  return (
    matchesProjectAndDate(session.context, filters) &&
    (!filters.hasPhotos || session.photos.length > 0) &&
    (filters.issueStatus === null || session.issues.some((issue) => matchesIssueStatus(issue, filters))) &&
    (filters.material === null || session.materials.some((material) => matchesMaterial(material, filters)))
  );
}

const COMPARATORS: Record<SortOrder, (left: Entry, right: Entry) => number> = {
  newest: (left, right) => right.context.localTime - left.context.localTime,
  oldest: (left, right) => left.context.localTime - right.context.localTime,
  longest: (left, right) => right.context.durationSec - left.context.durationSec || COMPARATORS.newest(left, right),
};

export function sortEntries<Item extends Entry>(entries: readonly Item[], sortOrder: SortOrder): Item[] {
  return [...entries].sort(COMPARATORS[sortOrder]);
}
