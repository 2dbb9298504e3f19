import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';

import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

export function RestorePurchasesRow() {
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <ListGroup>
      <ListRow
        title="Restore purchases"
        aria-busy={isRestoring}
        leading={<IconTile icon={RefreshIcon} />}
        trailing={isRestoring && <Spinner label="Restoring" />}
        hasChevron={!isRestoring}
        onPress={restorePurchases}
      />
    </ListGroup>
  );
}
