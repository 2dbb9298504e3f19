import { useStores } from './useStores';

/** Returns the app store that bills this device, with functions that open its pages. */
export function useStorefront() {
  const { services, toastStore } = useStores();
  const { storefront } = services.billing;

  function openPage(url: string): void {
    services.system.openUrl(url).catch(() => toastStore.showError('That page couldn’t be opened on this phone.'));
  }

  return {
    storefront,
    openSubscriptions: () => openPage(storefront.subscriptionsUrl),
    openStoreTerms: () => openPage(storefront.termsUrl),
  };
}
