import type { SyncError } from './SyncError';
import type { Unsubscribe } from './System';
import type { CollectionName, SharedRecord } from '../domain/records';

export interface RemoteDocument {
  id: string;
  /** Not validated. */
  fields: unknown;
  /** Server time of the last write, in epoch milliseconds. */
  syncedAt: number;
}

export interface DocumentPage {
  documents: RemoteDocument[];
  /** `null` on the last page. */
  readNextPage: (() => Promise<DocumentPage>) | null;
}

export interface CollectionObserver {
  /** Receives all matching documents first, even if there are none, and then each change. */
  onDocuments(documents: RemoteDocument[]): void;
  /** The connection was lost or access was refused. The caller must unsubscribe. */
  onError(error: SyncError): void;
}

/** One account's documents. Reads return only data that the server has confirmed. Promises reject with a `SyncError`. */
export interface RemoteJournal {
  /** Opens a new connection without backoff. Resolves once the server has answered all earlier writes. */
  connect(): Promise<void>;
  /** Reads the documents whose `syncedAt` exceeds `cursor`, in `syncedAt` order. */
  readFirstPage(name: CollectionName, cursor: number): Promise<DocumentPage>;
  /** Returns the highest `syncedAt` in the collection, or 0 if it is empty. */
  readNewestSyncedAt(name: CollectionName): Promise<number>;
  /** Observes the documents whose `syncedAt` exceeds `cursor`. Removals are not reported. */
  watchCollection(name: CollectionName, cursor: number, observer: CollectionObserver): Unsubscribe;
  /** Resolves once every observer has received the writes that were committed before this call. */
  waitForObservers(): Promise<void>;
  readDocument(name: CollectionName, id: string): Promise<RemoteDocument | null>;
  /** Stays pending while offline, and is sent on reconnect. */
  writeRecord(name: CollectionName, record: SharedRecord<CollectionName>): Promise<void>;
  /** Deletes a bounded number of documents. Returns that number, which is 0 once the collection is empty. */
  deletePage(name: CollectionName): Promise<number>;
}
