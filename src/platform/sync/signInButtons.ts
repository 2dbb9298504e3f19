import { lazy } from 'react';

import type { SyncServices } from '../../services/SyncServices';

/** Each is imported on first render. Google's library throws on import on iOS, where its native module is not linked. */
export const signInButtons: SyncServices['signInButtons'] = {
  Apple: lazy(async () => ({ default: (await import('./AppleButton')).AppleButton })),
  Google: lazy(async () => ({ default: (await import('./GoogleButton')).GoogleButton })),
};
