import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { View } from 'react-native';

import { PHASE_APPEARANCES } from './phaseAppearances';
import { formatInteger } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStores } from '../../hooks/useStores';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getStatusSummary } from '../../lib/sync/getStatusSummary';
import { getSyncPhase, type SyncPhase, type SyncStatus } from '../../lib/sync/syncStatus';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const EXPLANATIONS: Partial<Record<SyncPhase, string>> = {
  offline: 'Keep working. Everything is saved on this phone and syncs when you’re back online.',
  failed: 'Nothing on this phone is lost.',
  confirmingAccount:
    'This phone’s journal was last synced with another account. Syncing uploads it to this one and combines the two journals.',
  deletingAccount: 'Keep Benchnote open. Your journal stays on this phone.',
  deletionInterrupted: 'Part of your journal may still be stored in your account. Sync is stopped until you finish.',
};

function SyncProgress({ status: { connection, pushedCount, pendingCount } }: { status: SyncStatus }) {
  if (connection !== 'online' || pushedCount === 0) return <Spinner label="Working" />;
  const totalCount = pushedCount + pendingCount;
  return (
    <ProgressBar
      label={`${formatInteger(pushedCount)} of ${formatInteger(totalCount)} uploaded`}
      fraction={pushedCount / totalCount}
    />
  );
}

export function SyncStatusCard() {
  const { syncStore } = useStores();
  const dateFormatter = useDateFormatter();
  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const { title, icon, tone } = PHASE_APPEARANCES[phase];

  return (
    <View className="items-center gap-3 rounded-feature bg-card px-5 py-6">
      <IconTile icon={icon} tone={tone} size="hero" />
      <View className="items-center gap-0.5">
        <Text role="heading" accessibilityLiveRegion="polite" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="label" color="secondary" className="text-center">
          {getStatusSummary(status, dateFormatter)}
        </Text>
      </View>
      {EXPLANATIONS[phase] !== undefined && (
        <Text color="secondary" className="text-center">
          {EXPLANATIONS[phase]}
        </Text>
      )}
      {(phase === 'syncing' || phase === 'deletingAccount') && (
        <View className="min-h-11 justify-center self-stretch">
          <SyncProgress status={status} />
        </View>
      )}
      {(phase === 'upToDate' || phase === 'offline' || phase === 'failed') && (
        <Button
          label={phase === 'upToDate' ? 'Sync now' : 'Retry'}
          variant={phase === 'failed' ? 'primary' : 'raised'}
          icon={RefreshIcon}
          isCompact
          onPress={syncStore.retrySync}
        />
      )}
    </View>
  );
}
