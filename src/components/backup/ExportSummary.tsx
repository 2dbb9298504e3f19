import FileZipIcon from '@hugeicons/core-free-icons/FileZipIcon';
import Upload04Icon from '@hugeicons/core-free-icons/Upload04Icon';

import { BackupHeading } from './BackupHeading';
import { ExportLayout } from './BackupLayout';
import { BackupStats } from './BackupStats';
import { RemotePhotosBanner } from './RemotePhotosBanner';
import type { ExportSize } from '../../lib/backup/exportContents';
import { formatByteCount } from '../../lib/format/formatByteCount';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function ExportSummary({ size, onExport }: { size: ExportSize; onExport: () => void }) {
  return (
    <ExportLayout actions={<Button label="Export" icon={Upload04Icon} className="flex-1" onPress={onExport} />}>
      <BackupHeading
        graphic={<Illustration name="backup" width={200} />}
        title="Your journal in one file"
        message="Sync carries your notes. Only a backup carries your photos to a new phone."
      />
      <BackupStats {...size} />
      <RemotePhotosBanner photoCount={size.remotePhotoCount} />
      <ListGroup>
        <ListRow
          title={`A zip file of about ${formatByteCount(size.estimatedByteCount)}`}
          subtitle="Anyone who has the file can open it"
          leading={<IconTile icon={FileZipIcon} tone="accent" />}
        />
      </ListGroup>
    </ExportLayout>
  );
}
