import { useEffect, useState } from 'react';

import type { Services } from '../services/Services';
import { loadAppStores, startBackgroundTasks, type AppStores } from '../store/appStores';

type Launch = { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; stores: AppStores };

/** Loads the stores, and runs their background tasks while the calling component is mounted. */
export function useLaunch(services: Services): { launch: Launch; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    if (launch.status === 'ready') return startBackgroundTasks(launch.stores);
    if (launch.status === 'failed') return undefined;
    loadAppStores(services).then(
      (stores) => setLaunch({ status: 'ready', stores }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
    return undefined;
  }, [launch, services]);

  return { launch, retryLaunch: () => setLaunch({ status: 'loading' }) };
}
