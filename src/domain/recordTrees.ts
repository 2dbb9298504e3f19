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

function reviveRecords<Parent extends Project | Session>(
  editedRecords: readonly Parent[],
  ancestorIds: readonly string[],
  getVisibleRecord: (id: string) => Parent | undefined,
): Parent[] {
  const recordsById = new Map(editedRecords.map((record) => [record.id, record]));
  for (const id of new Set([...recordsById.keys(), ...ancestorIds])) {
    const visibleRecord = getVisibleRecord(id);
    if (visibleRecord === undefined || visibleRecord.deletedAt === null) continue;
    const record = recordsById.get(id) ?? visibleRecord;
    // A different deletedAt means that the edit is itself a deletion.
    if (record.deletedAt === visibleRecord.deletedAt) recordsById.set(id, { ...record, deletedAt: null });
  }
  return [...recordsById.values()];
}

/**
 * Extends `edits` to clear `deletedAt` on each edited project or session, and each ancestor, that only a live descendant
 * keeps visible. It would otherwise disappear, with the user's later edits, when that descendant is moved or deleted.
 */
export function reviveVisibleTombstones(journal: Journal, edits: RecordSet): RecordSet {
  const { projects = [], sessions = [], photos = [], materialUses = [], issues = [], nextSteps = [] } = edits;
  const sessionIds = [...photos, ...materialUses, ...issues].map((child) => child.sessionId);
  const storedSessions = [...sessionIds, ...sessions.map(({ id }) => id)].flatMap((id) => journal.getSession(id) ?? []);
  const projectIds = [...storedSessions, ...sessions, ...nextSteps].map((child) => child.projectId);
  return {
    ...edits,
    projects: reviveRecords(projects, projectIds, journal.getProject),
    sessions: reviveRecords(sessions, sessionIds, journal.getSession),
  };
}
