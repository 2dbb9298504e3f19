import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon';
import ArrowRight02Icon from '@hugeicons/core-free-icons/ArrowRight02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { memo } from 'react';
import { View } from 'react-native';

import { createFormPhotoEditor, FormPhotoViewer } from './FormPhotoViewer';
import type { SectionProps } from './sectionProps';
import type { Photo } from '../../domain/records';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useStores } from '../../hooks/useStores';
import { PhotoTile } from '../photos/PhotoTile';
import { MenuButton, type MenuItem } from '../ui/MenuButton';
import { CaptionSheet } from '../viewer/PhotoCaption';

interface FormPhotoTileProps extends SectionProps {
  photo: Photo;
  index: number;
  isLast: boolean;
  viewerTitle: string;
}

/** Memoized, so that adding or captioning a photo does not render the other tiles. */
export const FormPhotoTile = memo(function FormPhotoTile({
  form,
  isReadOnly,
  photo,
  index,
  isLast,
  viewerTitle,
}: FormPhotoTileProps) {
  const { toastStore } = useStores();
  const { openOverlay } = useOverlayControls();
  const editor = createFormPhotoEditor(form);

  const openViewer = () =>
    openOverlay(<FormPhotoViewer form={form} isReadOnly={isReadOnly} title={viewerTitle} initialPhotoId={photo.id} />);

  const menuItems: MenuItem[] = [
    {
      label: 'Caption',
      icon: PencilEdit02Icon,
      onPress: () => openOverlay(<CaptionSheet photo={photo} onChangeCaption={editor.setCaption} />),
    },
    {
      label: 'Move earlier',
      icon: ArrowLeft02Icon,
      isHidden: index === 0,
      onPress: () => form.moveItem('photos', photo, index - 1),
    },
    {
      label: 'Move later',
      icon: ArrowRight02Icon,
      isHidden: isLast,
      onPress: () => form.moveItem('photos', photo, index + 1),
    },
    {
      label: 'Remove',
      icon: Delete02Icon,
      isDestructive: true,
      onPress: () => toastStore.showInfo('Photo removed', editor.removePhoto(photo)),
    },
  ];

  return (
    <View className="flex-1">
      <PhotoTile photo={photo} label={`Photo ${index + 1}`} className="flex-1" onPress={openViewer} />
      {!isReadOnly && (
        <View className="absolute right-0 top-0">
          <View className="absolute inset-2 rounded-full bg-scrim" />
          <MenuButton label={`Options for photo ${index + 1}`} color="on-primary" items={menuItems} />
        </View>
      )}
    </View>
  );
});
