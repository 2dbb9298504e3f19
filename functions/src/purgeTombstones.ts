import { Timestamp, type DocumentReference, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const PAGE_SIZE = 100;

interface PurgedCollection {
  name: string;
  /** The collections whose documents refer to this one through `field`. */
  children?: { names: string[]; field: string };
}

/** Children come before their parents, so that one run purges a whole deleted project. */
const PURGED_COLLECTIONS: PurgedCollection[] = [
  { name: 'photos' },
  { name: 'materialUses' },
  { name: 'issues' },
  { name: 'nextSteps' },
  { name: 'sessions', children: { names: ['photos', 'materialUses', 'issues'], field: 'sessionId' } },
  { name: 'projects', children: { names: ['sessions', 'nextSteps'], field: 'projectId' } },
];

/** `syncedAt` counts too: a deletion made offline must stay for the full retention period after it was uploaded. */
function isExpired(snapshot: DocumentSnapshot, cutoffMs: number): boolean {
  const { deletedAt, syncedAt } = snapshot.data() ?? {};
  return (
    typeof deletedAt === 'number' &&
    syncedAt instanceof Timestamp &&
    Math.max(deletedAt, syncedAt.toMillis()) < cutoffMs
  );
}

/** Runs in a transaction, because a device may restore the record or add a child while the purge is running. */
function purgeDocument(reference: DocumentReference, { children }: PurgedCollection, cutoffMs: number): Promise<void> {
  const userReference = reference.parent.parent;
  const childQueries =
    userReference && children
      ? children.names.map((name) => userReference.collection(name).where(children.field, '==', reference.id).limit(1))
      : [];

  return reference.firestore.runTransaction(async (transaction) => {
    if (!isExpired(await transaction.get(reference), cutoffMs)) return;
    const childSnapshots = await Promise.all(childQueries.map((query) => transaction.get(query)));
    if (childSnapshots.every((snapshot) => snapshot.empty)) transaction.delete(reference);
  });
}

async function purgeCollection(firestore: Firestore, collection: PurgedCollection, cutoffMs: number): Promise<void> {
  const pageQuery = firestore
    .collectionGroup(collection.name)
    .where('deletedAt', '<', cutoffMs)
    .orderBy('deletedAt')
    .select('deletedAt')
    .limit(PAGE_SIZE);

  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((snapshot) => purgeDocument(snapshot.ref, collection, cutoffMs)));
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes, for all users, the tombstones that are older than 30 days and are not the parent of any document. */
export async function purgeTombstones(firestore: Firestore, nowMs: number): Promise<void> {
  for (const collection of PURGED_COLLECTIONS) await purgeCollection(firestore, collection, nowMs - RETENTION_MS);
}
