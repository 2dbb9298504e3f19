import type { StoreApi } from 'zustand/vanilla';

import { getReplacedLines } from './replacedNotes';
import { removeById, upsertById } from '../../domain/collections';
import { getChangedFields, type Session } from '../../domain/records';

/** Keeps the stored value below AsyncStorage's size limit. Without its entry, a conflict offers more lines, never fewer. */
const MAX_ENTRY_COUNT = 100;
const DURATION_UPLOAD_INTERVAL_SEC = 5 * 60;
const AUTOSAVE_FIELDS = ['durationSec', 'updatedAt', 'uploadState'];

/** What is known about a session that has local edits. */
interface VersionEntry {
  id: string;
  /** The newest version seen on the server. */
  serverVersion?: Session;
  /** The last version that this device sent, acknowledged or not. */
  sentVersion?: Session;
}

export interface StoredSessionVersions {
  entries: VersionEntry[];
}

export type SessionVersions = ReturnType<typeof createSessionVersions>;

/** Stores the server version on which each local session edit is based, which shows what that edit changed. */
export function createSessionVersions(storedVersions: StoreApi<StoredSessionVersions>) {
  const syncedSessions = new Map<string, Session>();

  const getEntries = () => storedVersions.getState().entries;
  const findEntry = (sessionId: string) => getEntries().find(({ id }) => id === sessionId);

  function updateEntry(fields: VersionEntry): void {
    const entries = upsertById(getEntries(), { ...findEntry(fields.id), ...fields });
    storedVersions.setState({ entries: entries.slice(-MAX_ENTRY_COUNT) });
  }

  /** For every session that is written, call with the version that it replaces, and then with the new version. */
  function trackSession(session: Session): void {
    const { id } = session;
    if (session.uploadState === 'synced') {
      syncedSessions.set(id, session);
      if (findEntry(id)) storedVersions.setState({ entries: removeById(getEntries(), id) });
    } else if (session.deletedAt === null && syncedSessions.has(id) && !findEntry(id)) {
      updateEntry({ id, serverVersion: syncedSessions.get(id) });
    }
  }

  /** Call before merging `serverSession`. Returns the lines of notes that the merge discards from a concurrent edit. */
  function trackServerVersion(localSession: Session, serverSession: Session): string[] {
    if (localSession.uploadState === 'synced') return [];
    const { serverVersion, sentVersion } = findEntry(localSession.id) ?? {};
    if (serverVersion !== undefined && serverSession.updatedAt <= serverVersion.updatedAt) return [];

    updateEntry({ id: localSession.id, serverVersion: serverSession });
    const isOwnWrite = serverSession.updatedAt === sentVersion?.updatedAt && serverSession.notes === sentVersion.notes;
    if (isOwnWrite) return [];

    const isLocalNewer = localSession.updatedAt > serverSession.updatedAt;
    return getReplacedLines({
      baseNotes: serverVersion?.notes ?? '',
      olderNotes: isLocalNewer ? serverSession.notes : localSession.notes,
      newerNotes: isLocalNewer ? localSession.notes : serverSession.notes,
    });
  }

  /** True if `session` differs from the server's version only by less than `DURATION_UPLOAD_INTERVAL_SEC` of duration. */
  function hasOnlyAutosaveChanges(session: Session): boolean {
    const serverVersion = findEntry(session.id)?.serverVersion;
    return (
      serverVersion !== undefined &&
      Math.abs(session.durationSec - serverVersion.durationSec) < DURATION_UPLOAD_INTERVAL_SEC &&
      Object.keys(getChangedFields(serverVersion, session)).every((field) => AUTOSAVE_FIELDS.includes(field))
    );
  }

  return {
    trackSession,
    trackServerVersion,
    trackSentVersion: (session: Session) => updateEntry({ id: session.id, sentVersion: session }),
    hasOnlyAutosaveChanges,
  };
}
