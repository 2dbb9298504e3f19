import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { formatCount } from '../../domain/text';
import { getDeviceLocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useJournalValue } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function useExportStatusText(): string {
  const { backupStore } = useStores();
  const { formatDate } = useDateFormatter();
  const { exportedAt } = useStore(backupStore.state);
  const photoCount = useJournalValue(backupStore.countUnexportedPhotos);
  const photosText = formatCount(photoCount, 'photo');

  if (exportedAt === null)
    return photoCount === 0 ? 'Your whole journal in one file' : `${photosText} not exported yet`;
  const dateText = formatDate(getDeviceLocalTime(exportedAt));
  return photoCount === 0 ? `Last exported ${dateText}` : `${photosText} added since ${dateText}`;
}

export function BackupSettingsSection() {
  const navigation = useNavigation();
  const exportStatusText = useExportStatusText();

  return (
    <Section title="Backup">
      <ListGroup>
        <ListRow
          title="Export backup"
          subtitle={exportStatusText}
          leading={<IconTile icon={Upload04Icon} tone="accent" />}
          hasChevron
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ListRow
          title="Restore backup"
          subtitle="Checked before anything changes"
          leading={<IconTile icon={Download04Icon} tone="accent" />}
          hasChevron
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </ListGroup>
    </Section>
  );
}
