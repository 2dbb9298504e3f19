import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useStores';

/** Handles Android's back button while the calling component is mounted. */
export function useBackPress(onBackPress: () => void): void {
  const { system } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => system.onBackPress(() => handleBackPress()), [system]);
}
