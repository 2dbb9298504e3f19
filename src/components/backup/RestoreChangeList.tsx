import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';

import { formatCount } from '../../domain/text';
import { describeCounts, sumCounts } from '../../lib/backup/recordCounts';
import { hasRestoreChanges } from '../../lib/backup/restorePlan';
import type { RestorePreview } from '../../store/backupRestoreStore';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

function getClosingText({ plan, includesDeleted }: RestorePreview): string {
  if (hasRestoreChanges(plan, includesDeleted)) return 'Your newer edits stay as they are';
  return sumCounts(plan.counts.deleted) > 0
    ? 'Nothing, unless you bring back deleted items'
    : 'Nothing. It’s all on this phone already';
}

interface RestoreChangeListProps {
  preview: RestorePreview;
  /** Omitted in the preview, where a further row would move the checkbox that the user just pressed. */
  listsDeletedItems?: boolean;
}

export function RestoreChangeList({ preview, listsDeletedItems }: RestoreChangeListProps) {
  const { added, updated, deleted } = preview.plan.counts;
  const missingFileCount = preview.plan.photoFiles.missing.length;

  return (
    <ListGroup>
      {sumCounts(added) > 0 && (
        <ListRow title={`${describeCounts(added)} added`} leading={<IconTile icon={Add01Icon} tone="success" />} />
      )}
      {sumCounts(updated) > 0 && (
        <ListRow
          title={`${describeCounts(updated)} updated`}
          leading={<IconTile icon={RefreshIcon} tone="material" />}
        />
      )}
      {missingFileCount > 0 && (
        <ListRow
          title={`${formatCount(missingFileCount, 'missing photo')} filled in`}
          leading={<IconTile icon={Image01Icon} tone="accent" />}
        />
      )}
      {listsDeletedItems && sumCounts(deleted) > 0 && (
        <ListRow
          title={`${describeCounts(deleted)} brought back`}
          leading={<IconTile icon={ArrowTurnBackwardIcon} tone="issue" />}
        />
      )}
      <ListRow title={getClosingText(preview)} leading={<IconTile icon={Tick02Icon} />} />
    </ListGroup>
  );
}
