export interface Entitlement {
  plan: 'none' | 'monthly' | 'yearly';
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
