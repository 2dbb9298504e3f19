import { SignedInView } from '../components/sync/SignedInView';
import { SignedOutView } from '../components/sync/SignedOutView';
import { SyncUnavailableView } from '../components/sync/SyncUnavailableView';
import { useServices } from '../hooks/useStores';
import { useSyncPhase } from '../hooks/useSyncStatus';

export function SyncScreen() {
  const { syncProvider } = useServices();
  const phase = useSyncPhase();

  if (syncProvider === null) return <SyncUnavailableView />;
  if (phase === 'off' || phase === 'signingIn') {
    return <SignedOutView providerName={syncProvider.identityProviderName} isSigningIn={phase === 'signingIn'} />;
  }
  return <SignedInView phase={phase} />;
}
