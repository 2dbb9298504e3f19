import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon';
import ArrowRight02Icon from '@hugeicons/core-free-icons/ArrowRight02Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image02Icon from '@hugeicons/core-free-icons/Image02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createFormPhotoEditor, FormPhotoViewer } from './FormPhotoViewer';
import type { SectionProps } from './sectionProps';
import type { Photo } from '../../domain/records';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useStores } from '../../hooks/useStores';
import { PhotoTile } from '../photos/PhotoTile';
import { AddPhotoTile, PendingPhotoTile, PhotoTileGrid } from '../photos/PhotoTileGrid';
import { usePhotoSource } from '../photos/usePhotoSource';
import { MenuButton, type MenuItem } from '../ui/MenuButton';
import { Section } from '../ui/Section';
import { CaptionSheet } from '../viewer/PhotoCaption';

export function PhotosSection({ form, isReadOnly, title }: SectionProps & { title: string }) {
  const { toastStore } = useStores();
  const { openOverlay } = useOverlayControls();
  const { takePhoto, pickFromLibrary } = usePhotoSource();
  const photos = useStore(form.state, ({ values }) => values.photos);
  const pendingPhotos = useStore(form.state, (state) => state.pendingPhotos);
  const isEmpty = photos.length === 0 && pendingPhotos.length === 0;
  const editor = createFormPhotoEditor(form);
  if (isReadOnly && isEmpty) return null;

  const sources = [
    { label: 'Camera', icon: Camera01Icon, onPress: () => takePhoto().then(form.addPhotos) },
    { label: 'Library', icon: Image02Icon, onPress: () => pickFromLibrary().then(form.addPhotos) },
  ];

  const getMenuItems = (photo: Photo, index: number): MenuItem[] => [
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
      isHidden: index === photos.length - 1,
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
    <Section
      title="Photos"
      action={
        !isReadOnly && (
          <MenuButton icon={Add01Icon} label="Add photo" color="accent" className="-mr-2.5" items={sources} />
        )
      }
    >
      <PhotoTileGrid>
        {photos.map((photo, index) => (
          <View key={photo.id} className="flex-1">
            <PhotoTile
              photo={photo}
              label={`Photo ${index + 1}`}
              className="flex-1"
              onPress={() =>
                openOverlay(
                  <FormPhotoViewer form={form} isReadOnly={isReadOnly} title={title} initialPhotoId={photo.id} />,
                )
              }
            />
            {!isReadOnly && (
              <View className="absolute right-0 top-0">
                <View className="absolute inset-2 rounded-full bg-scrim" />
                <MenuButton
                  label={`Options for photo ${index + 1}`}
                  color="on-primary"
                  items={getMenuItems(photo, index)}
                />
              </View>
            )}
          </View>
        ))}
        {pendingPhotos.map((photo) => (
          <PendingPhotoTile key={photo.id} photo={photo} />
        ))}
        {isEmpty && sources.map((source) => <AddPhotoTile key={source.label} {...source} />)}
      </PhotoTileGrid>
    </Section>
  );
}
