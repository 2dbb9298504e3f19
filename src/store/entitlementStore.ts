import { createStore } from 'zustand/vanilla';

import type { StorageStore } from './storageStore';
import { FREE_ENTITLEMENT, isEntitlementActive } from '../domain/entitlement';
import type { Services } from '../services/Services';

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

export function createEntitlementStore(services: Services, storage: StorageStore) {
  const storedEntitlement = storage.createDeviceState('entitlement', FREE_ENTITLEMENT);
  const isPro = () => isEntitlementActive(storedEntitlement.getState(), services.getCurrentTime());
  const state = createStore(() => ({ isPro: isPro() }));

  storedEntitlement.subscribe(() => state.setState({ isPro: isPro() }));

  function startEntitlementChecks() {
    void Promise.allSettled([
      services.billing.getEntitlement().then((entitlement) => storedEntitlement.setState(entitlement)),
    ]);
    return services.billing.onEntitlementChange((entitlement) => storedEntitlement.setState(entitlement));
  }

  return { state, isPro, startEntitlementChecks };
}
