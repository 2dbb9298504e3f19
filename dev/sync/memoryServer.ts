import type { CollectionName, SharedRecord } from '../../src/domain/records';
import type { DocumentPage, RemoteDocument, RemoteJournal } from '../../src/services/RemoteJournal';
import { SyncError } from '../../src/services/SyncError';

interface StoredDocument extends RemoteDocument {
  name: CollectionName;
  fields: SharedRecord<CollectionName>;
}

/** One account's documents. Like the Firestore rules, it refuses a version that is not newer than the stored one. */
function createMemoryJournal(pageSize: number) {
  /** By id, in commit order. */
  const documents = new Map<string, StoredDocument>();
  const listeners = new Set<(document: StoredDocument) => void>();
  let lastSyncedAt = 0;

  const findDocuments = (name: CollectionName, cursor: number) =>
    [...documents.values()]
      .filter((document) => document.name === name && document.syncedAt > cursor)
      .sort((left, right) => left.syncedAt - right.syncedAt);

  async function readFirstPage(name: CollectionName, cursor: number): Promise<DocumentPage> {
    const page = findDocuments(name, cursor).slice(0, pageSize);
    const lastDocument = page[pageSize - 1];
    return { documents: page, readNextPage: lastDocument ? () => readFirstPage(name, lastDocument.syncedAt) : null };
  }

  const remote: RemoteJournal = {
    connect: async () => undefined,
    readFirstPage,
    readNewestSyncedAt: async (name) => findDocuments(name, 0).at(-1)?.syncedAt ?? 0,
    watchCollection(name, cursor, observer) {
      const handleDocument = (document: StoredDocument) => document.name === name && observer.onDocuments([document]);
      listeners.add(handleDocument);
      observer.onDocuments(findDocuments(name, cursor));
      return () => void listeners.delete(handleDocument);
    },
    waitForObservers: async () => undefined,
    readDocument: async (_name, id) => documents.get(id) ?? null,
    async writeRecord(name, record) {
      if (record.updatedAt <= (documents.get(record.id)?.fields.updatedAt ?? -1)) throw new SyncError('refused');
      lastSyncedAt = Math.max(Date.now(), lastSyncedAt + 1);
      const document = { name, id: record.id, fields: record, syncedAt: lastSyncedAt };
      documents.delete(record.id);
      documents.set(record.id, document);
      listeners.forEach((listener) => listener(document));
    },
    async deletePage(name) {
      const page = await readFirstPage(name, 0);
      for (const { id } of page.documents) documents.delete(id);
      return page.documents.length;
    },
  };
  return { ...remote, documents };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** A stand-in for Firestore, which any number of devices in one process can share. */
export function createMemoryServer(pageSize = 200) {
  const journalsByUid = new Map<string, ReturnType<typeof createMemoryJournal>>();

  function getJournal(uid: string) {
    const journal = journalsByUid.get(uid) ?? createMemoryJournal(pageSize);
    journalsByUid.set(uid, journal);
    return journal;
  }

  return { getJournal };
}
