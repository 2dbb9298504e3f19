import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CollectionName } from '../../src/domain/records';
import { SECOND_MS } from '../../src/domain/time';
import { waitForTimeout } from '../../src/lib/tasks/chunking';
import { SyncError } from '../../src/services/SyncError';

export const FAULT_MODES = ['succeed', 'delay', 'fail', 'refuse'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export const FAULT_DELAY_MS = 3 * SECOND_MS;

interface SyncControlState {
  /** The test login that the next sign-in prompt returns, or `cancel` to close the prompt. */
  loginName: string;
  isOffline: boolean;
  authMode: FaultMode;
  readMode: FaultMode;
  /** In `stall` mode a write never settles. */
  writeMode: FaultMode | 'stall';
  /** In `device` mode photo files stay on the device, as in a store build. */
  mediaMode: FaultMode | 'device';
  /** The documents of these collections are withheld until they leave this list. */
  pausedCollections: CollectionName[];
}

export type SyncControls = StoreApi<SyncControlState>;

/** The switches with which the dev menu and tests operate one device's sync services. */
export function createSyncControls(): SyncControls {
  return createStore<SyncControlState>(() => ({
    loginName: 'alex',
    isOffline: false,
    authMode: 'succeed',
    readMode: 'succeed',
    writeMode: 'succeed',
    mediaMode: 'device',
    pausedCollections: [],
  }));
}

export async function simulateFault(mode: FaultMode): Promise<void> {
  if (mode === 'delay') await waitForTimeout(FAULT_DELAY_MS);
  if (mode === 'fail') throw new SyncError('unavailable');
  if (mode === 'refuse') throw new SyncError('refused');
}

/** Stands in for the platform's sign-in prompt. Returns the email address of the selected test login. */
export function promptForLogin(controls: SyncControls): string {
  const { loginName } = controls.getState();
  if (loginName === 'cancel') throw new SyncError('cancelled');
  return `${loginName}@example.com`;
}
