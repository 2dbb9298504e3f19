import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { purgeDeletedAccounts } from './purgeDeletedAccounts';
import { purgeTombstones } from './purgeTombstones';

const app = initializeApp();

/** A run that fails or reaches the timeout loses nothing: the next run finds the remaining documents. */
export const purgeDeletedData = onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 1800 }, async () => {
  const firestore = getFirestore(app);
  try {
    await purgeDeletedAccounts(firestore, getAuth(app));
  } finally {
    await purgeTombstones(firestore, Date.now());
  }
});
