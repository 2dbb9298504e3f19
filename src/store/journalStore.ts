import { createStore } from 'zustand/vanilla';

import type { StorageStore } from './storageStore';
import { createJournalIndex, type Journal } from '../domain/journal';
import {
  forEachRecord,
  getChangedFields,
  mapRecords,
  type JournalRecord,
  type RecordSet,
  type Session,
} from '../domain/records';
import { reviveVisibleTombstones } from '../domain/recordTrees';
import { putShardRecords } from '../lib/storage/shards';

/** Reverts the action that returned it. */
export type Undo = () => void;

export interface JournalState {
  /** A live view of the records. Its identity changes with every change, so it can be a memoization key. */
  journal: Journal;
  /** The records that the latest change wrote. */
  lastChanges: RecordSet;
  /** The previous versions of the sessions in `lastChanges`. A new session has none. */
  replacedSessions: readonly Session[];
}

export type JournalStore = ReturnType<typeof createJournalStore>;

export function createJournalStore(
  storage: StorageStore,
  shards: Map<string, RecordSet>,
  getCurrentTime: () => number,
) {
  const { journal, putRecords } = createJournalIndex([...shards.values()]);
  const state = createStore<JournalState>(() => ({ journal, lastChanges: {}, replacedSessions: [] }));

  /** The only write path: stores `changes` exactly as given. Await `storage.flushWrites()` for durability. */
  function applyChanges(changes: RecordSet): void {
    const replacedSessions = changes.sessions?.flatMap(({ id }) => journal.getRecord('sessions', id) ?? []) ?? [];
    putRecords(changes);
    for (const key of putShardRecords(shards, changes)) storage.enqueueWrite(key, shards.get(key));
    state.setState({ journal: { ...journal }, lastChanges: changes, replacedSessions });
  }

  /**
   * Saves edits made on this device: advances `updatedAt` and flags each record for upload.
   * The returned `Undo` restores the changed fields only, and deletes the records that were new.
   */
  function saveEdits(edits: RecordSet): Undo {
    const nowMs = getCurrentTime();
    const undoFieldsById = new Map<string, Partial<JournalRecord>>();
    forEachRecord(edits, (name, record) => {
      const previousRecord = journal.getRecord(name, record.id);
      undoFieldsById.set(record.id, previousRecord ? getChangedFields(record, previousRecord) : { deletedAt: nowMs });
    });

    applyChanges(
      mapRecords(reviveVisibleTombstones(journal, edits), (name, record) => {
        // Exceeding the previous value makes this edit win even if the device clock is behind.
        const updatedAt = Math.max(nowMs, (journal.getRecord(name, record.id)?.updatedAt ?? 0) + 1);
        return { ...record, updatedAt, uploadState: 'pending' };
      }),
    );

    return () => {
      saveEdits(
        mapRecords(edits, (name, record) => ({
          ...(journal.getRecord(name, record.id) ?? record),
          ...undoFieldsById.get(record.id),
        })),
      );
    };
  }

  return { state, getJournal: () => state.getState().journal, applyChanges, saveEdits };
}
