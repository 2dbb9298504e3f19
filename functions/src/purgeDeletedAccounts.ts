import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** The most identifiers that `getUsers` accepts. */
const LOOKUP_BATCH_SIZE = 100;

/**
 * Deletes all documents of the users that Auth reports as not found. After "Delete account", the ID token of another
 * signed-in device stays valid for up to an hour, and the rules accept its writes.
 */
export async function purgeDeletedAccounts(firestore: Firestore, auth: Auth): Promise<void> {
  // No document exists at users/{uid}. Unlike a query, listDocuments includes a path that has only subcollections.
  const users = firestore.collection('users');
  const identifiers = (await users.listDocuments()).map(({ id }) => ({ uid: id }));

  for (let offset = 0; offset < identifiers.length; offset += LOOKUP_BATCH_SIZE) {
    const { notFound } = await auth.getUsers(identifiers.slice(offset, offset + LOOKUP_BATCH_SIZE));
    for (const identifier of notFound) {
      if ('uid' in identifier) await firestore.recursiveDelete(users.doc(identifier.uid));
    }
  }
}
