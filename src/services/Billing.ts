import type { Unsubscribe } from './System';
import type { Entitlement, PlanId } from '../domain/entitlement';

export interface Plan {
  id: PlanId;
  /** The recurring price, formatted by the store, such as "$19.99". */
  price: string;
  /** `null` if the plan has no free trial or this store account is not eligible for it. */
  trialDayCount: number | null;
}

export type RestoreResult = { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' };

/** A `pending` purchase awaits approval or payment. If it completes, `onEntitlementChange` reports it. */
export type PurchaseResult = RestoreResult | { status: 'pending' };

export interface Storefront {
  /** User-facing, as it reads inside a sentence, such as "the App Store". */
  name: string;
  termsTitle: string;
  termsUrl: string;
  subscriptionsUrl: string;
  /** If `false`, `Entitlement.expiresAt` is only an offline deadline and must not be displayed. */
  reportsExpiry: boolean;
  /** If `false`, `getEntitlement` reports neither an ended plan nor the end of a trial. */
  reportsHistory: boolean;
}

/** The only source of the entitlement. Each promise rejects if the store is unreachable or reports an error. */
export interface Billing {
  storefront: Storefront;
  /** Omits a plan that the store does not offer. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May ask the user to sign in to the store, so call it only on the user's request. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
