import { useStore } from 'zustand';

import { useStores } from './useStores';

export function useIsPro(): boolean {
  return useStore(useStores().entitlementStore.state, (state) => state.isPro);
}
