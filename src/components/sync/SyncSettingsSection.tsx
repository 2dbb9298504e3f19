import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { PHASE_APPEARANCES } from './phaseAppearances';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStores } from '../../hooks/useStores';
import { useSyncPhase } from '../../hooks/useSyncStatus';
import { getStatusSummary } from '../../lib/sync/getStatusSummary';
import { isSyncEnabled } from '../../lib/sync/syncStatus';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SyncSettingsSection() {
  const navigation = useNavigation();
  const dateFormatter = useDateFormatter();
  const phase = useSyncPhase();
  const summary = useStore(useStores().syncStore.state, (status) => getStatusSummary(status, dateFormatter));
  const { title, icon, tone } = PHASE_APPEARANCES[phase];

  return (
    <Section title="Sync">
      <ListGroup>
        <ListRow
          title={title}
          subtitle={isSyncEnabled(phase) ? `${summary}\nNotes sync. Photos stay on this phone.` : summary}
          leading={<IconTile icon={icon} tone={tone} />}
          hasChevron
          onPress={() => navigation.navigate('Sync')}
        />
      </ListGroup>
    </Section>
  );
}
