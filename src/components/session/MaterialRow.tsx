import PaintBucketIcon from '@hugeicons/core-free-icons/PaintBucketIcon';

import { EntryRow } from './EntryRow';
import { MaterialSheet } from './MaterialSheet';
import { getMaterialInput } from '../../domain/materialInput';
import { formatMaterial } from '../../domain/materials';
import type { MaterialUse } from '../../domain/records';
import { useOverlayControls } from '../../hooks/useOverlay';
import type { Undo } from '../../store/journalStore';

interface MaterialRowProps {
  projectId: string;
  materialUse: MaterialUse;
  isReadOnly?: boolean;
  onSave: (materialUse: MaterialUse) => void;
  onRemove: (materialUse: MaterialUse) => Undo;
}

export function MaterialRow({ projectId, materialUse, isReadOnly, onSave, onRemove }: MaterialRowProps) {
  const { openOverlay } = useOverlayControls();

  function editMaterial() {
    openOverlay(
      <MaterialSheet
        mode="edit"
        projectId={projectId}
        initialInput={getMaterialInput(materialUse)}
        onSubmit={(material) => onSave({ ...materialUse, ...material })}
      />,
    );
  }

  return (
    <EntryRow
      typeName="Material"
      icon={PaintBucketIcon}
      tone="material"
      title={formatMaterial(materialUse)}
      isReadOnly={isReadOnly}
      onEdit={editMaterial}
      onRemove={() => onRemove(materialUse)}
    />
  );
}
