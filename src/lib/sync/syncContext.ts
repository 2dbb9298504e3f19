import type { StoreApi } from 'zustand/vanilla';

import type { SessionVersions } from './sessionVersions';
import type { Journal } from '../../domain/journal';
import type { CollectionName, RecordSet } from '../../domain/records';
import { DAY_MS } from '../../domain/time';
import type { RemoteJournal } from '../../services/RemoteJournal';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/System';

/** How long the server keeps a tombstone. */
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export interface RecordKey {
  name: CollectionName;
  id: string;
}

/** What this device has pulled from the signed-in account. It is persisted. */
export interface SyncCheckpoint {
  /** By collection: every document with a `syncedAt` up to this value is stored locally. */
  cursors: Partial<Record<CollectionName, number>>;
  /** Device time at which nothing was left to pull or push. */
  lastSyncedAt: number | null;
  malformedDocuments: RecordKey[];
}

export const EMPTY_CHECKPOINT: SyncCheckpoint = { cursors: {}, lastSyncedAt: null, malformedDocuments: [] };

/** The part of the app's stores that the sync engine uses. */
export interface LocalJournal {
  getJournal(): Journal;
  applyChanges(changes: RecordSet): void;
  onChange(listener: (changes: RecordSet) => void): Unsubscribe;
  /** Resolves to `false` if storage failed. */
  flushWrites(): Promise<boolean>;
  /** Returns the draft whose timer is running on this device. */
  getRunningSessionId(): string | undefined;
  addReplacedNotes(sessionId: string, lines: readonly string[]): void;
  schedulePhotoRemoval(photoIds: readonly string[], delayMs: number): void;
  notifyFilesChanged(): void;
}

export interface SyncContext {
  services: Pick<Services, 'getCurrentTime' | 'mediaStore' | 'documentFiles'>;
  remote: RemoteJournal;
  local: LocalJournal;
  checkpoint: StoreApi<SyncCheckpoint>;
  sessionVersions: SessionVersions;
  /** Stops the engine. Nothing is written to `local` or `checkpoint` afterward. */
  stopSignal: AbortSignal;
}
