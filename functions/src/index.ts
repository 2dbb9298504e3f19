import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { purgeTombstones } from './purgeTombstones';

const app = initializeApp();

/** A run that reaches the timeout loses nothing: the next run finds the remaining tombstones. */
export const purgeExpiredTombstones = onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 1800 }, () =>
  purgeTombstones(getFirestore(app), Date.now()),
);
