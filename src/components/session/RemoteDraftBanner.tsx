import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { useNavigation } from '@react-navigation/native';

import { formatDuration } from '../../domain/duration';
import { isDraftAbandoned } from '../../domain/recording';
import type { Session } from '../../domain/records';
import { useServices } from '../../hooks/useStores';
import { useSyncPhase } from '../../hooks/useSyncStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/**
 * A draft that another device is recording. It is read-only until that device has abandoned it.
 * With sync off, the draft came from a backup or an earlier sync, and no update to it can arrive.
 */
export function RemoteDraftBanner({ session }: { session: Session }) {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const isSyncOff = useSyncPhase() === 'off';

  return (
    <Banner
      icon={SmartPhone01Icon}
      tone="success"
      title={isSyncOff ? 'Unfinished session' : 'In progress on another device'}
      message={`${formatDuration(session.durationSec)} so far`}
    >
      {session.notes !== '' && <Text className="pt-1">{session.notes}</Text>}
      {(isSyncOff || isDraftAbandoned(session, getCurrentTime())) && (
        <Button
          label="Review and save"
          variant="onTint"
          isCompact
          className="mt-2 self-start"
          onPress={() => navigation.navigate('SessionEdit', { sessionId: session.id })}
        />
      )}
    </Banner>
  );
}
