import FileZipIcon from '@hugeicons/core-free-icons/FileZipIcon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import { useStore } from 'zustand';

import { BackupHeading } from './BackupHeading';
import { ExportLayout } from './BackupLayout';
import { BackupStats } from './BackupStats';
import { RemotePhotosBanner } from './RemotePhotosBanner';
import { formatCount } from '../../domain/text';
import { useGoBack } from '../../hooks/useGoBack';
import { sumPartSizes } from '../../lib/backup/projectParts';
import { formatByteCount } from '../../lib/format/formatByteCount';
import type { BackupExportStore, ExportedFile } from '../../store/backupExportStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** The share sheet does not report whether the user saved the file, so this never says that they did. */
export function ExportResult({ store, file }: { store: BackupExportStore; file: ExportedFile }) {
  const goBack = useGoBack();
  const { choices, isSharing } = useStore(store.state);
  const remainingChoices = choices.filter(({ isSelected, isExported }) => !isSelected && !isExported);
  const remainingProjectCount = sumPartSizes(remainingChoices).projectCount;

  return (
    <ExportLayout
      actions={
        <>
          <Button label="Done" variant="outline" className="grow" onPress={goBack} />
          <Button
            label="Save or share"
            isBusy={isSharing}
            className="shrink grow"
            onPress={() => store.shareFile(file)}
          />
        </>
      }
    >
      <BackupHeading
        graphic={<IconTile icon={SecurityCheckIcon} tone="success" size="hero" />}
        title="Your backup is ready"
        message="Keep it somewhere other than this phone, such as a cloud drive or a computer."
      />
      <BackupStats {...file.size} />
      <ListGroup>
        <ListRow
          title={file.fileName}
          subtitle={formatByteCount(file.byteCount)}
          leading={<IconTile icon={FileZipIcon} tone="accent" />}
        />
      </ListGroup>
      <RemotePhotosBanner photoCount={file.size.remotePhotoCount} />
      {remainingProjectCount > 0 && (
        <Banner
          icon={FileZipIcon}
          tone="accent"
          title={`${formatCount(remainingProjectCount, 'project')} still to export`}
          message="Each file restores on its own, in any order."
        >
          <Button
            label="Export more projects"
            variant="onTint"
            isCompact
            className="mt-2 self-start"
            onPress={store.startNextPart}
          />
        </Banner>
      )}
    </ExportLayout>
  );
}
