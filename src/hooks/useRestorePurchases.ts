import { useState } from 'react';

import { useStores } from './useStores';

/** Restores purchases and shows the result in a toast. */
export function useRestorePurchases() {
  const { services, entitlementStore, toastStore } = useStores();
  const [isRestoring, setIsRestoring] = useState(false);
  const storeName = services.billing.storefront.name;

  async function restorePurchases(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const outcome = await entitlementStore.restorePurchases();
    setIsRestoring(false);
    if (outcome === 'restored') toastStore.showSuccess('Benchnote Pro is restored');
    if (outcome === 'notFound') toastStore.showInfo(`No active subscription found on ${storeName}`);
    if (outcome === 'failed') toastStore.showError(`Can’t reach ${storeName}. Check your connection and try again.`);
  }

  return { isRestoring, restorePurchases };
}
