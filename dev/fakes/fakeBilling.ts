import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement, type PlanId, type Tier } from '../../src/domain/entitlement';
import { DAY_MS, SECOND_MS } from '../../src/domain/time';
import { APP_STORE } from '../../src/lib/billing/storefronts';
import { waitForTimeout } from '../../src/lib/tasks/chunking';
import type { Billing } from '../../src/services/Billing';

export const CONNECTION_MODES = ['online', 'slow', 'unresponsive', 'unreachable'] as const;
export const PURCHASE_MODES = ['completed', 'cancelled', 'pending', 'failed'] as const;

const SLOW_RESPONSE_MS = 3 * SECOND_MS;
const TRIAL_DAY_COUNT = 14;
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { yearly: 365, monthly: 30 };

interface FakeBillingState {
  entitlement: Entitlement;
  connectionMode: (typeof CONNECTION_MODES)[number];
  purchaseMode: (typeof PURCHASE_MODES)[number];
  pendingPlanId: PlanId | null;
  /** The account has a subscription that only `restore` finds. */
  hasRestorablePurchase: boolean;
}

function createEntitlement(tier: Tier, plan: PlanId = 'yearly'): Entitlement {
  const checkedAt = Date.now();
  if (tier === 'free') return { ...FREE_ENTITLEMENT, checkedAt };
  const remainingDayCounts = { trial: TRIAL_DAY_COUNT, paid: PERIOD_DAY_COUNTS[plan], lapsed: -1 };
  const expiresAt = checkedAt + remainingDayCounts[tier] * DAY_MS;
  const trialEndsAt = tier === 'trial' ? expiresAt : null;
  return { plan, active: tier !== 'lapsed', trialEndsAt, expiresAt, checkedAt };
}

/** A store account in memory. `state` sets how it responds. */
export function createFakeBilling() {
  const state = createStore<FakeBillingState>(() => ({
    entitlement: FREE_ENTITLEMENT,
    connectionMode: 'online',
    purchaseMode: 'completed',
    pendingPlanId: null,
    hasRestorablePurchase: false,
  }));
  const isTrialEligible = () => state.getState().entitlement.plan === 'none';
  const setTier = (tier: Tier) => state.setState({ entitlement: createEntitlement(tier) });

  async function simulateConnection(): Promise<void> {
    const { connectionMode } = state.getState();
    if (connectionMode === 'unreachable') throw new Error('Fake billing: connectionMode is "unreachable"');
    if (connectionMode === 'unresponsive') await new Promise(() => undefined);
    if (connectionMode === 'slow') await waitForTimeout(SLOW_RESPONSE_MS);
  }

  function completePurchase(planId: PlanId): void {
    const tier = planId === 'yearly' && isTrialEligible() ? 'trial' : 'paid';
    state.setState({ entitlement: createEntitlement(tier, planId), pendingPlanId: null });
  }

  function approvePendingPurchase(): void {
    const { pendingPlanId } = state.getState();
    if (pendingPlanId !== null) completePurchase(pendingPlanId);
  }

  /** Sets a paid subscription that ends after `delayMs` without an event, as a real one does. */
  function scheduleExpiry(delayMs: number): void {
    state.setState({ entitlement: { ...createEntitlement('paid'), expiresAt: Date.now() + delayMs } });
  }

  const billing: Billing = {
    storefront: APP_STORE,
    async getPlans() {
      await simulateConnection();
      return [
        { id: 'yearly', price: '$19.99', trialDayCount: isTrialEligible() ? TRIAL_DAY_COUNT : null },
        { id: 'monthly', price: '$2.99', trialDayCount: null },
      ];
    },
    async purchase(planId) {
      await simulateConnection();
      const { purchaseMode } = state.getState();
      if (purchaseMode === 'failed') throw new Error('Fake billing: purchaseMode is "failed"');
      if (purchaseMode === 'pending') state.setState({ pendingPlanId: planId });
      if (purchaseMode !== 'completed') return { status: purchaseMode };
      completePurchase(planId);
      return { status: 'completed', entitlement: state.getState().entitlement };
    },
    async restore() {
      await simulateConnection();
      if (state.getState().hasRestorablePurchase) setTier('paid');
      return { status: 'completed', entitlement: state.getState().entitlement };
    },
    async getEntitlement() {
      await simulateConnection();
      return state.getState().entitlement;
    },
    onEntitlementChange: (listener) =>
      state.subscribe(({ entitlement, connectionMode }, previousState) => {
        if (entitlement !== previousState.entitlement && connectionMode !== 'unreachable') listener(entitlement);
      }),
  };
  return { ...billing, state, setTier, approvePendingPurchase, scheduleExpiry };
}
