import type { Journal } from './journal';
import { mapRecords, type Project, type RecordSet, type Session } from './records';

/** Returns `sessions` with their photos, material uses and issues. */
export function getSessionRecords(journal: Journal, sessions: readonly Session[]) {
  return {
    sessions,
    photos: sessions.flatMap((session) => journal.getPhotos(session.id)),
    materialUses: sessions.flatMap((session) => journal.getMaterialUses(session.id)),
    issues: sessions.flatMap((session) => journal.getIssues(session.id)),
  } satisfies RecordSet;
}

/** Returns `projects` with all their visible descendants. */
export function getProjectRecords(journal: Journal, projects: readonly Project[]): Required<RecordSet> {
  const sessions = projects.flatMap((project) => journal.getSessions(project.id));
  const nextSteps = projects.flatMap((project) => journal.getNextSteps(project.id));
  return { projects, ...getSessionRecords(journal, sessions), nextSteps };
}

export function createTombstones(recordSet: RecordSet, nowMs: number): RecordSet {
  return mapRecords(recordSet, (_name, record) => ({ ...record, deletedAt: nowMs }));
}
