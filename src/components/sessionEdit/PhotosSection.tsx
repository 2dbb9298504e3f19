import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FormPhotoTile } from './FormPhotoTile';
import type { SectionProps } from './sectionProps';
import { useStores } from '../../hooks/useStores';
import { AddPhotoTile, PendingPhotoTile, PhotoTileGrid } from '../photos/PhotoTileGrid';
import { usePhotoSource } from '../photos/usePhotoSource';
import { MenuButton } from '../ui/MenuButton';
import { Section } from '../ui/Section';

interface PhotosSectionProps extends SectionProps {
  viewerTitle: string;
  /** With a limit, the heading shows a count instead of "+", and the Camera and Library tiles stay. */
  maxCount?: number;
  onAdd: (pickUris: (maxCount?: number) => Promise<string[]>) => void;
}

/** The photos of Session edit and of the voice review. */
export function PhotosSection({ form, isReadOnly, viewerTitle, maxCount, onAdd }: PhotosSectionProps) {
  const { photoImportStore } = useStores();
  const { takePhoto, pickFromLibrary } = usePhotoSource();
  const photos = useStore(form.state, ({ values }) => values.photos);
  const pendingPhotos = useStore(photoImportStore.state, useShallow(form.photos.selectPendingPhotos));
  const isPicking = useStore(photoImportStore.state, form.photos.isPicking);
  const photoCount = photos.length + pendingPhotos.length;
  const hasLimit = maxCount !== undefined;
  if (isReadOnly && photoCount === 0) return null;

  const sources = [
    { label: 'Camera', icon: Camera01Icon, onPress: () => onAdd(takePhoto) },
    { label: 'Library', icon: Image01Icon, onPress: () => onAdd(pickFromLibrary) },
  ];

  return (
    <Section
      title="Photos"
      detail={hasLimit ? `${photoCount} of ${maxCount}` : undefined}
      action={
        !isReadOnly &&
        !hasLimit && (
          <MenuButton icon={Add01Icon} label="Add photo" color="accent" className="-mr-2.5" items={sources} />
        )
      }
    >
      <PhotoTileGrid>
        {photos.map((photo, index) => (
          <FormPhotoTile
            key={photo.id}
            form={form}
            isReadOnly={isReadOnly}
            photo={photo}
            index={index}
            isLast={index === photos.length - 1}
            viewerTitle={viewerTitle}
          />
        ))}
        {pendingPhotos.map((photo) => (
          <PendingPhotoTile key={photo.id} photo={photo} />
        ))}
        {isPicking && <PendingPhotoTile />}
        {(hasLimit || photoCount === 0) && sources.map((source) => <AddPhotoTile key={source.label} {...source} />)}
      </PhotoTileGrid>
    </Section>
  );
}
