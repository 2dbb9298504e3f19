import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';

import { useStores } from '../../hooks/useStores';
import type { Undo } from '../../store/journalStore';
import type { IconData } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MenuButton, type MenuItem } from '../ui/MenuButton';
import type { Tone } from '../ui/tones';

interface EntryRowProps {
  /** Names the entry in the toast, as in "Note removed". */
  typeName: string;
  icon: IconData;
  tone: Tone;
  title: string;
  subtitle?: string;
  isReadOnly?: boolean;
  onEdit: () => void;
  onRemove: () => Undo;
  extraMenuItems?: MenuItem[];
}

/** A note, material or issue in a session. Pressing it edits it, and its menu removes it with Undo. */
export function EntryRow({
  typeName,
  icon,
  tone,
  title,
  subtitle,
  isReadOnly,
  onEdit,
  onRemove,
  extraMenuItems = [],
}: EntryRowProps) {
  const { toastStore } = useStores();
  const menuItems: MenuItem[] = [
    { label: 'Edit', icon: PencilEdit02Icon, onPress: onEdit },
    ...extraMenuItems,
    {
      label: 'Remove',
      icon: Delete02Icon,
      isDestructive: true,
      onPress: () => toastStore.showInfo(`${typeName} removed`, onRemove()),
    },
  ];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      action={!isReadOnly && <MenuButton label={`Options for ${title}`} color="muted" items={menuItems} />}
      onPress={isReadOnly ? undefined : onEdit}
    />
  );
}
