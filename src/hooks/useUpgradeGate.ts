import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsPro } from './useIsPro';
import { useOverlayControls } from './useOverlay';
import { useStores } from './useStores';
import type { ProFeature } from '../domain/gates';

/**
 * Returns a function that calls `onAllowed` at once on the paid tier. Otherwise it opens Upgrade for `feature`, and
 * calls `onAllowed` after a purchase or restore there, once Upgrade has been popped.
 */
export function useUpgradeGate(): (feature: ProFeature, onAllowed?: () => void) => void {
  const navigation = useNavigation();
  const { entitlementStore } = useStores();

  return (feature, onAllowed) => {
    if (entitlementStore.isPro()) {
      onAllowed?.();
      return;
    }
    entitlementStore.upgradeContinuation.setState({ onAllowed });
    navigation.navigate('Upgrade', { feature });
  };
}

/** The Upgrade screen's side of `useUpgradeGate`. Without a `feature` there is nothing to continue, and Upgrade stays. */
export function useUpgradeContinuation(feature: ProFeature | undefined): void {
  const navigation = useNavigation();
  const { entitlementStore, toastStore } = useStores();
  const { closeAllOverlays } = useOverlayControls();
  const { upgradeContinuation } = entitlementStore;
  const isPro = useIsPro();
  // A pending purchase can complete while Privacy covers Upgrade.
  const isFocused = useIsFocused();
  const shouldContinue = feature !== undefined && isPro && isFocused;

  useEffect(
    () => navigation.addListener('beforeRemove', () => upgradeContinuation.setState({ onAllowed: undefined })),
    [navigation, upgradeContinuation],
  );

  useEffect(() => {
    if (!shouldContinue) return;
    const { onAllowed } = upgradeContinuation.getState();
    closeAllOverlays();
    navigation.goBack();
    toastStore.showSuccess('Benchnote Pro is active');
    onAllowed?.();
  }, [shouldContinue, upgradeContinuation, closeAllOverlays, navigation, toastStore]);
}
