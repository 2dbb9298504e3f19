import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  limitToLast,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  waitForPendingWrites,
  where,
  writeBatch,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { convertError, wrapRequest } from './firebaseErrors';
import type { CollectionName } from '../../domain/records';
import type { CollectionObserver, DocumentPage, RemoteDocument, RemoteJournal } from '../../services/RemoteJournal';
import { SyncError } from '../../services/SyncError';
import type { Unsubscribe } from '../../services/System';

/** The SDK processes a query result in one task, which takes about 2 ms a document on an interpreter. */
const PAGE_SIZE = 10;
/** Larger, because the user waits for the deletion, and the sign-in that authorizes it expires within minutes. */
const DELETION_PAGE_SIZE = 50;
/** Snapshots also come from the cache for a moment while online, when the SDK verifies a purged document. */
const OFFLINE_DELAY_MS = 2000;
/** Not a UUID, so no document has this id. */
const PROBE_DOCUMENT_ID = 'connection-probe';

function convertDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { syncedAt, ...fields } = snapshot.data();
  return { id: snapshot.id, fields, syncedAt: syncedAt instanceof Timestamp ? syncedAt.toMillis() : 0 };
}

function getConfirmedDocuments(snapshots: QueryDocumentSnapshot[]): RemoteDocument[] {
  return snapshots.filter(({ metadata }) => !metadata.hasPendingWrites).map(convertDocument);
}

const readPage = wrapRequest(async (changesQuery: Query): Promise<DocumentPage> => {
  const { docs } = await getDocsFromServer(query(changesQuery, limit(PAGE_SIZE)));
  const lastSnapshot = docs[PAGE_SIZE - 1];
  return {
    documents: getConfirmedDocuments(docs),
    readNextPage: lastSnapshot ? () => readPage(query(changesQuery, startAfter(lastSnapshot))) : null,
  };
});

function watchQuery(changesQuery: Query, observer: CollectionObserver): Unsubscribe {
  const options = { includeMetadataChanges: true };
  let isCurrent = false;
  let offlineTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = onSnapshot(changesQuery, options, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        if (isCurrent)
          offlineTimeoutId = setTimeout(() => observer.onError(new SyncError('unavailable')), OFFLINE_DELAY_MS);
        isCurrent = false;
        return;
      }
      // After an ignored cached snapshot, the whole result is read, because the changes omit what that snapshot held.
      const changedSnapshots = isCurrent
        ? snapshot.docChanges(options).flatMap((change) => (change.type === 'removed' ? [] : [change.doc]))
        : snapshot.docs;
      isCurrent = true;
      clearTimeout(offlineTimeoutId);
      observer.onDocuments(getConfirmedDocuments(changedSnapshots));
    },
    error: (error) => observer.onError(convertError(error)),
  });

  return () => {
    clearTimeout(offlineTimeoutId);
    unsubscribe();
  };
}

/** The documents under `users/{uid}`. */
export function createFirestoreJournal(firestore: Firestore, uid: string): RemoteJournal {
  const getCollection = (name: CollectionName) => collection(firestore, 'users', uid, name);
  const createChangesQuery = (name: CollectionName, cursor: number) =>
    query(getCollection(name), where('syncedAt', '>', Timestamp.fromMillis(cursor)), orderBy('syncedAt'));

  /** The read shares one stream with the listeners, and the SDK advances all targets of that stream together. */
  async function probeServer(): Promise<void> {
    await getDocFromServer(doc(getCollection('projects'), PROBE_DOCUMENT_ID));
  }

  return {
    connect: wrapRequest(async () => {
      // Restarting the network resets the SDK's reconnect backoff, which reaches 60 s.
      await disableNetwork(firestore);
      await enableNetwork(firestore);
      await probeServer();
      await waitForPendingWrites(firestore);
    }),
    readFirstPage: (name, cursor) => readPage(createChangesQuery(name, cursor)),
    readNewestSyncedAt: wrapRequest(async (name) => {
      const { docs } = await getDocsFromServer(query(createChangesQuery(name, 0), limitToLast(1)));
      return getConfirmedDocuments(docs)[0]?.syncedAt ?? 0;
    }),
    watchCollection: (name, cursor, observer) => watchQuery(createChangesQuery(name, cursor), observer),
    waitForObservers: wrapRequest(probeServer),
    readDocument: wrapRequest(async (name, id) => {
      const snapshot = await getDocFromServer(doc(getCollection(name), id));
      return snapshot.exists() ? (getConfirmedDocuments([snapshot])[0] ?? null) : null;
    }),
    writeRecord: wrapRequest((name, record) =>
      setDoc(doc(getCollection(name), record.id), { ...record, syncedAt: serverTimestamp() }, { merge: true }),
    ),
    deletePage: wrapRequest(async (name) => {
      const { docs } = await getDocsFromServer(query(getCollection(name), limit(DELETION_PAGE_SIZE)));
      const batch = writeBatch(firestore);
      for (const snapshot of docs) batch.delete(snapshot.ref);
      await batch.commit();
      return docs.length;
    }),
  };
}
