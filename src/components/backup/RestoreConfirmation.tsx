import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';

import { BackupHeading } from './BackupHeading';
import { RestoreLayout } from './BackupLayout';
import { BackupStats } from './BackupStats';
import { RemotePhotosBanner } from './RemotePhotosBanner';
import { RestoreChangeList } from './RestoreChangeList';
import { getDeviceLocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useGoBack } from '../../hooks/useGoBack';
import { describeCounts, sumCounts } from '../../lib/backup/recordCounts';
import { hasRestoreChanges } from '../../lib/backup/restorePlan';
import { formatByteCount } from '../../lib/format/formatByteCount';
import type { BackupRestoreStore, RestorePreview } from '../../store/backupRestoreStore';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';

interface RestoreConfirmationProps {
  store: BackupRestoreStore;
  preview: RestorePreview;
}

function ConfirmationActions({ store, preview }: RestoreConfirmationProps) {
  const goBack = useGoBack();
  const hasChanges = hasRestoreChanges(preview.plan, preview.includesDeleted);
  const hasDeletedItems = sumCounts(preview.plan.counts.deleted) > 0;

  if (!hasChanges && !hasDeletedItems) return <Button label="Done" className="flex-1" onPress={goBack} />;
  return (
    <>
      <Button label="Cancel" variant="outline" className="flex-1" onPress={goBack} />
      <Button label="Restore" disabled={!hasChanges} className="flex-1" onPress={() => store.restoreBackup(preview)} />
    </>
  );
}

/** The preview of a backup that passed every check. */
export function RestoreConfirmation({ store, preview }: RestoreConfirmationProps) {
  const { formatFullDate } = useDateFormatter();
  const { createdAt, byteCount, records, photoFiles } = preview.backup;
  const remotePhotoCount = records.photos.length - photoFiles.length;
  const deletedCounts = preview.plan.counts.deleted;
  const deletedItemCount = sumCounts(deletedCounts);

  return (
    <RestoreLayout actions={<ConfirmationActions store={store} preview={preview} />}>
      <BackupHeading
        graphic={<IconTile icon={SecurityCheckIcon} tone="success" size="hero" />}
        title={remotePhotoCount === 0 ? 'This backup is complete' : 'This backup is valid'}
        message={`Made on ${formatFullDate(getDeviceLocalTime(createdAt))} · ${formatByteCount(byteCount)}`}
      />
      <BackupStats
        projectCount={records.projects.length}
        sessionCount={records.sessions.length}
        photoFileCount={photoFiles.length}
      />
      <RemotePhotosBanner photoCount={remotePhotoCount} />
      <Section title="What will change">
        <RestoreChangeList preview={preview} />
      </Section>
      {deletedItemCount > 0 && (
        <ListGroup>
          <ChoiceRow
            role="checkbox"
            isChecked={preview.includesDeleted}
            title="Bring back deleted items"
            subtitle={`${describeCounts(deletedCounts)} ${deletedItemCount === 1 ? 'was' : 'were'} deleted after this backup`}
            leading={<IconTile icon={Delete02Icon} tone="issue" />}
            onPress={() => store.toggleDeletedItems(preview)}
          />
        </ListGroup>
      )}
    </RestoreLayout>
  );
}
