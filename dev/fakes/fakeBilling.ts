import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '../../src/domain/entitlement';
import { DAY_MS } from '../../src/domain/time';
import type { Billing } from '../../src/services/Billing';

export type FakeTier = 'free' | 'trial' | 'paid' | 'lapsed';

function createEntitlement(tier: FakeTier, nowMs: number): Entitlement {
  if (tier === 'free') return { ...FREE_ENTITLEMENT, checkedAt: nowMs };
  const expiresAt = nowMs + { trial: 14, paid: 365, lapsed: -1 }[tier] * DAY_MS;
  return {
    plan: 'yearly',
    active: tier !== 'lapsed',
    trialEndsAt: tier === 'trial' ? expiresAt : null,
    expiresAt,
    checkedAt: nowMs,
  };
}

export function createFakeBilling() {
  const state = createStore(() => FREE_ENTITLEMENT);
  const billing: Billing = {
    getEntitlement: async () => state.getState(),
    onEntitlementChange: (listener) => state.subscribe(listener),
  };
  return { ...billing, setTier: (tier: FakeTier) => state.setState(createEntitlement(tier, Date.now())) };
}
