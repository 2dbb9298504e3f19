import { AccountSection } from './AccountSection';
import { SyncFailureList } from './SyncFailureList';
import { SyncScopeList } from './SyncScopeList';
import { SyncStatusCard } from './SyncStatusCard';
import { useStores } from '../../hooks/useStores';
import { isSyncEnabled, type SyncPhase } from '../../lib/sync/syncStatus';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function SignedInView({ phase }: { phase: SyncPhase }) {
  const { syncStore } = useStores();

  function renderFooter() {
    if (phase === 'confirmingAccount') {
      return (
        <ScreenFooter>
          <Button label="Not now" variant="outline" className="grow" onPress={syncStore.signOut} />
          <Button label="Upload and sync" className="shrink grow" onPress={syncStore.confirmAccount} />
        </ScreenFooter>
      );
    }
    if (phase === 'deletionInterrupted') {
      return (
        <ScreenFooter>
          <Button label="Finish deleting" variant="danger" className="flex-1" onPress={syncStore.deleteAccount} />
        </ScreenFooter>
      );
    }
    return null;
  }

  return (
    <Screen header={<Header title="Sync" />} footer={renderFooter()}>
      <ScreenScrollView>
        <SyncStatusCard />
        {phase === 'failed' && <SyncFailureList />}
        {isSyncEnabled(phase) && <SyncScopeList />}
        <AccountSection />
      </ScreenScrollView>
    </Screen>
  );
}
