import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';

import { RestoreLayout } from './BackupLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface RestoreErrorProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function RestoreError({ title, message, actionLabel, onAction }: RestoreErrorProps) {
  return (
    <RestoreLayout actions={<Button label={actionLabel} className="flex-1" onPress={onAction} />}>
      <EmptyState illustration="error" title={title} message={message} />
      <ListGroup>
        <ListRow title="Your journal hasn’t changed" leading={<IconTile icon={Tick02Icon} tone="success" />} />
      </ListGroup>
    </RestoreLayout>
  );
}
