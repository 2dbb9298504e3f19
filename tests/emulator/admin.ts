import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const adminApp = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, 'test-admin');

afterAll(() => Promise.all(getApps().map(deleteApp)));

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

export async function listDocumentIds(uid, collectionName) {
  const { docs } = await adminFirestore.collection(`users/${uid}/${collectionName}`).get();
  return docs.map(({ id }) => id);
}
