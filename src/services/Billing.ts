import type { Unsubscribe } from './System';
import type { Entitlement } from '../domain/entitlement';

export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
