import {
  hasContentFilter,
  matchesAllFilters,
  matchesIssueStatus,
  matchesMaterial,
  matchesProjectAndDate,
  sortEntries,
  type SearchFilters,
} from './filters';
import type { Entry, MaterialEntry, NextStepEntry, ProjectEntry, SearchIndex, SessionEntry } from './searchIndex';
import type { Issue, Photo } from '../../domain/records';
import type { Task } from '../tasks/runInSlices';

/** The entries that pass the filters, in the sort order. A query is matched against these. */
export interface Candidates {
  projects: ProjectEntry[];
  sessions: SessionEntry[];
  photos: Entry<Photo>[];
  materials: MaterialEntry[];
  issues: Entry<Issue>[];
  nextSteps: NextStepEntry[];
}

/** Under a date or content filter, a project qualifies through its `filteredSessions`. */
function filterProjects(index: SearchIndex, filteredSessions: SessionEntry[], filters: SearchFilters): ProjectEntry[] {
  if (filters.dateRange === null && !hasContentFilter(filters)) {
    return index.projects.filter(({ context }) => matchesProjectAndDate(context, filters));
  }
  const projectIds = new Set(filteredSessions.map(({ record }) => record.projectId));
  return index.projects.filter(({ record }) => projectIds.has(record.id));
}

function filterNextSteps(index: SearchIndex, filters: SearchFilters): NextStepEntry[] {
  if (hasContentFilter(filters)) return [];
  return index.nextSteps.filter(({ context }) => matchesProjectAndDate(context, filters));
}

export function* selectCandidates(index: SearchIndex, filters: SearchFilters): Task<Candidates> {
  const filteredSessions = index.sessions.filter((session) => matchesAllFilters(session, filters));
  yield;
  const sessions = sortEntries(filteredSessions, filters.sortOrder);
  yield;
  const photos = sessions.flatMap((session) => session.photos);
  yield;
  const materials = sessions.flatMap((session) => session.materials).filter((use) => matchesMaterial(use, filters));
  yield;
  const issues = sessions.flatMap((session) => session.issues).filter((issue) => matchesIssueStatus(issue, filters));
  const projects = sortEntries(filterProjects(index, sessions, filters), filters.sortOrder);
  yield;
  const nextSteps = sortEntries(filterNextSteps(index, filters), filters.sortOrder);
  return { projects, sessions, photos, materials, issues, nextSteps };
}
