import { useNavigation } from '@react-navigation/native';

import { useStores } from './useStores';
import type { ProFeature } from '../domain/gates';

/** Returns a function that calls `onAllowed` at once on the paid tier, and otherwise opens Upgrade for `feature`. */
export function useUpgradeGate(): (feature: ProFeature, onAllowed?: () => void) => void {
  const navigation = useNavigation();
  const { entitlementStore } = useStores();

  return (feature, onAllowed) => {
    if (entitlementStore.isPro()) onAllowed?.();
    else navigation.navigate('Upgrade', { feature });
  };
}
