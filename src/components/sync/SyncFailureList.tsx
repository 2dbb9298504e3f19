import CloudDownloadIcon from '@hugeicons/core-free-icons/CloudDownloadIcon';
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';

import { formatInteger } from '../../domain/text';
import { useJournal } from '../../hooks/useJournal';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { describeRecord } from '../../lib/sync/describeRecord';
import type { RecordKey } from '../../lib/sync/syncContext';
import type { IconData } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 10;

interface FailureSectionProps {
  title: string;
  advice: string;
  icon: IconData;
  recordKeys: RecordKey[];
}

function FailureSection({ title, advice, icon, recordKeys }: FailureSectionProps) {
  const journal = useJournal();
  if (recordKeys.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {recordKeys.slice(0, MAX_ROW_COUNT).map((recordKey) => {
          const description = describeRecord(journal, recordKey);
          return (
            <ListRow
              key={recordKey.id}
              title={description.title}
              subtitle={description.projectTitle}
              leading={<IconTile icon={icon} tone="danger" />}
            />
          );
        })}
        {recordKeys.length > MAX_ROW_COUNT && (
          <ListRow title={`and ${formatInteger(recordKeys.length - MAX_ROW_COUNT)} more`} />
        )}
      </ListGroup>
      <Text variant="meta" color="muted">
        {advice}
      </Text>
    </Section>
  );
}

export function SyncFailureList() {
  const { refusedRecords, malformedDocuments } = useSyncStatus();
  return (
    <>
      <FailureSection
        title="Not uploaded"
        advice="Saved here, but your other devices don’t have the latest version."
        icon={CloudUploadIcon}
        recordKeys={refusedRecords}
      />
      <FailureSection
        title="Couldn’t be read"
        advice="Skipped for now. Update Benchnote on all your devices, then retry."
        icon={CloudDownloadIcon}
        recordKeys={malformedDocuments}
      />
    </>
  );
}
