import type { Billing } from '../../services/Billing';

export function createStoreBilling(): Billing {
  return {
    getEntitlement: () => Promise.reject(new Error('Store billing is not connected')),
    onEntitlementChange: () => () => undefined,
  };
}
