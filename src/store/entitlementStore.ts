import { createStore } from 'zustand/vanilla';

import type { StorageStore } from './storageStore';
import {
  FREE_ENTITLEMENT,
  getNextTierChangeTime,
  getTier,
  isEntitlementActive,
  mergeEntitlement,
  type Entitlement,
  type PlanId,
} from '../domain/entitlement';
import { MINUTE_MS } from '../domain/time';
import { withTimeout } from '../lib/tasks/withTimeout';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/System';

/** About 24.8 days. `setTimeout` fires immediately for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** Long enough for the store to ask for a password. */
const RESTORE_TIMEOUT_MS = 2 * MINUTE_MS;

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';
type RestoreOutcome = 'restored' | 'notFound' | 'cancelled' | 'failed';

export function createEntitlementStore({ billing, system, getCurrentTime }: Services, storage: StorageStore) {
  const storedEntitlement = storage.createDeviceState('entitlement', FREE_ENTITLEMENT);
  const isPro = () => isEntitlementActive(storedEntitlement.getState(), getCurrentTime());
  const state = createStore(deriveState);
  /** The action to continue when the open Upgrade screen ends in a subscription. Route params cannot hold a function. */
  const upgradeContinuation = createStore<{ onAllowed?: () => void }>(() => ({}));
  let revision = 0;

  function deriveState() {
    const entitlement = storedEntitlement.getState();
    const nowMs = getCurrentTime();
    return {
      entitlement,
      tier: getTier(entitlement, nowMs),
      isPro: isEntitlementActive(entitlement, nowMs),
      tierChangesAt: getNextTierChangeTime(entitlement, nowMs),
    };
  }

  function saveEntitlement(reported: Entitlement): void {
    revision += 1;
    const { reportsHistory } = billing.storefront;
    storedEntitlement.setState((stored) => (reportsHistory ? reported : mergeEntitlement(stored, reported)));
    state.setState(deriveState());
  }

  async function checkEntitlement(): Promise<void> {
    state.setState(deriveState());
    const checkRevision = ++revision;
    try {
      const entitlement = await billing.getEntitlement();
      // A slow check must not overwrite the result of a later purchase, event or check.
      if (revision === checkRevision) saveEntitlement(entitlement);
    } catch {
      // The store is unreachable: the stored entitlement holds until its expiresAt.
    }
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
    try {
      const result = await billing.purchase(planId);
      if (result.status !== 'completed') return result.status;
      saveEntitlement(result.entitlement);
      return isPro() ? 'purchased' : 'failed';
    } catch {
      return 'failed';
    }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    try {
      const result = await withTimeout(billing.restore(), RESTORE_TIMEOUT_MS, 'restore');
      if (result.status !== 'completed') return result.status;
      saveEntitlement(result.entitlement);
      return isPro() ? 'restored' : 'notFound';
    } catch {
      return 'failed';
    }
  }

  /** Checks the entitlement now, on foreground, and when the trial or the subscription period ends. */
  function startEntitlementChecks(): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck(): void {
      clearTimeout(timeoutId);
      const { tierChangesAt } = state.getState();
      if (tierChangesAt === null) return;
      timeoutId = setTimeout(checkEntitlement, Math.min(tierChangesAt - getCurrentTime(), MAX_TIMEOUT_MS));
    }

    const stopFunctions = [
      state.subscribe(scheduleCheck),
      billing.onEntitlementChange(saveEntitlement),
      system.onAppStateChange((appState) => {
        if (appState === 'foreground') void checkEntitlement();
      }),
      () => clearTimeout(timeoutId),
    ];
    void checkEntitlement();
    return () => stopFunctions.forEach((stopTask) => stopTask());
  }

  return { state, upgradeContinuation, isPro, purchasePlan, restorePurchases, startEntitlementChecks };
}
