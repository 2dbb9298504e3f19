import type { PurchaseEventSource } from '../../../modules/store-billing/types';
import type { Entitlement } from '../../domain/entitlement';
import type { Unsubscribe } from '../../services/System';

/** Queries the entitlement after each native purchase event, and passes it to `listener`. */
export function subscribeToEntitlement(
  eventSource: PurchaseEventSource,
  getEntitlement: () => Promise<Entitlement>,
  listener: (entitlement: Entitlement) => void,
): Unsubscribe {
  const subscription = eventSource.addListener('onPurchasesChange', () => {
    // A failed query reports nothing: the next foreground check repeats it.
    getEntitlement().then(listener, () => undefined);
  });
  return () => subscription.remove();
}
