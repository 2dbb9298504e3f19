import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useServices } from './useStores';

/** Handles Android's back button while the calling component is mounted. */
export function useBackPress(onBackPress: () => void): void {
  const { system } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => system.onBackPress(() => handleBackPress()), [system]);
}

/** Like `useBackPress`, but only while no other screen covers the caller's. `onBackPress` must keep its identity. */
export function useScreenBackPress(onBackPress: () => void): void {
  const { system } = useServices();
  useFocusEffect(useCallback(() => system.onBackPress(onBackPress), [system, onBackPress]));
}
