import { lazy } from 'react';

import { createFakeMediaStore } from './fakeMediaStore';
import { injectFaults } from './faultInjection';
import type { SyncControls } from './syncControls';
import type { SyncBackend } from '../../src/services/SyncBackend';
import type { IdentityProviderName, SyncServices } from '../../src/services/SyncServices';

/** Imported on first render, because this module also loads in plain Node. */
const signInButtons: SyncServices['signInButtons'] = {
  Apple: lazy(async () => ({ default: (await import('./fakeSignInButtons')).FakeAppleButton })),
  Google: lazy(async () => ({ default: (await import('./fakeSignInButtons')).FakeGoogleButton })),
};

/** Returns sync services on the backend from `loadBackend`, with the faults that `controls` selects. */
export function createControlledSyncServices(
  controls: SyncControls,
  loadBackend: () => Promise<SyncBackend>,
  identityProviderName: IdentityProviderName = 'Apple',
): SyncServices {
  return {
    syncProvider: { identityProviderName, loadBackend: async () => injectFaults(await loadBackend(), controls) },
    signInButtons,
    mediaStore: createFakeMediaStore(controls),
    onNetworkChange: (listener) =>
      controls.subscribe((state, previousState) => state.isOffline !== previousState.isOffline && listener()),
  };
}
