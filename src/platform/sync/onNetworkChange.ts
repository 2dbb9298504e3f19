import { addNetworkStateListener, type NetworkState } from 'expo-network';

import type { Unsubscribe } from '../../services/System';

/** Drops repeated states: Android emits an event for every change of a network's capabilities. */
export function onNetworkChange(listener: () => void): Unsubscribe {
  let previousState: NetworkState = {};
  const subscription = addNetworkStateListener((state) => {
    const hasChanged =
      state.type !== previousState.type || state.isInternetReachable !== previousState.isInternetReachable;
    previousState = state;
    if (hasChanged) listener();
  });
  return () => subscription.remove();
}
