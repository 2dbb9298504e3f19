import { createStore } from 'zustand/vanilla';

import type { CoreStores } from './coreStores';
import type { PurchaseOutcome } from './entitlementStore';
import { SECOND_MS } from '../domain/time';
import { withTimeout } from '../lib/tasks/withTimeout';
import type { Plan } from '../services/Billing';

const PLANS_TIMEOUT_MS = 20 * SECOND_MS;

interface UpgradeState {
  isLoading: boolean;
  /** Empty while loading, and if the store is unreachable or offers no plan. */
  plans: Plan[];
  selectedPlan: Plan | null;
  purchaseStatus: 'idle' | 'purchasing' | PurchaseOutcome;
}

export type UpgradeStore = ReturnType<typeof createUpgradeStore>;

/** The state of one visit to the Upgrade screen. */
export function createUpgradeStore({ services, entitlementStore }: CoreStores) {
  const state = createStore<UpgradeState>(() => ({
    isLoading: true,
    plans: [],
    selectedPlan: null,
    purchaseStatus: 'idle',
  }));

  async function loadPlans(): Promise<void> {
    state.setState({ isLoading: true });
    const plans = await withTimeout(services.billing.getPlans(), PLANS_TIMEOUT_MS, 'getPlans').catch(() => []);
    state.setState({ isLoading: false, plans, selectedPlan: plans[0] ?? null });
  }

  function selectPlan(selectedPlan: Plan): void {
    if (state.getState().purchaseStatus !== 'purchasing') state.setState({ selectedPlan, purchaseStatus: 'idle' });
  }

  async function purchaseSelectedPlan(): Promise<void> {
    const { selectedPlan, purchaseStatus } = state.getState();
    if (selectedPlan === null || purchaseStatus === 'purchasing') return;
    state.setState({ purchaseStatus: 'purchasing' });
    const outcome = await entitlementStore.purchasePlan(selectedPlan.id);
    state.setState({ purchaseStatus: outcome });
    if (outcome === 'purchased') services.system.playHaptic('success');
  }

  return { state, loadPlans, selectPlan, purchaseSelectedPlan };
}
