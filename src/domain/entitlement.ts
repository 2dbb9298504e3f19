export type PlanId = 'monthly' | 'yearly';
export type Tier = 'free' | 'trial' | 'paid' | 'lapsed';

export interface Entitlement {
  /** An inactive entitlement keeps the plan that ended. */
  plan: PlanId | 'none';
  active: boolean;
  trialEndsAt: number | null;
  expiresAt: number | null;
  checkedAt: number;
}

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'none',
  active: false,
  trialEndsAt: null,
  expiresAt: null,
  checkedAt: 0,
};

/** A stored entitlement stays valid until `expiresAt`, whether or not the store can be reached. */
export function isEntitlementActive(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.active && (entitlement.expiresAt === null || nowMs < entitlement.expiresAt);
}

export function getTier(entitlement: Entitlement, nowMs: number): Tier {
  if (!isEntitlementActive(entitlement, nowMs)) return entitlement.plan === 'none' ? 'free' : 'lapsed';
  return entitlement.trialEndsAt !== null && nowMs < entitlement.trialEndsAt ? 'trial' : 'paid';
}

/** Returns the time at which `getTier` next changes, or `null` if time alone does not change it. */
export function getNextTierChangeTime(entitlement: Entitlement, nowMs: number): number | null {
  if (!isEntitlementActive(entitlement, nowMs)) return null;
  const futureTimes = [entitlement.trialEndsAt, entitlement.expiresAt]
    .filter((time) => time !== null)
    .filter((time) => time > nowMs);
  return futureTimes.length === 0 ? null : Math.min(...futureTimes);
}

/**
 * Carries an ended `plan` and `trialEndsAt` over from `stored`, for a store that does not report them.
 * `active` and `expiresAt` always come from `reported`.
 */
export function mergeEntitlement(stored: Entitlement, reported: Entitlement): Entitlement {
  if (reported.plan === 'none') return { ...reported, plan: stored.plan };
  if (reported.plan !== stored.plan) return reported;
  return { ...reported, trialEndsAt: reported.trialEndsAt ?? stored.trialEndsAt };
}
