import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Filmstrip } from './Filmstrip';
import { PhotoActionBar, type PhotoEditor } from './PhotoActionBar';
import { PhotoCaption } from './PhotoCaption';
import { PhotoGallery } from './PhotoGallery';
import { ViewerFrame } from './ViewerFrame';
import type { Photo } from '../../domain/records';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { Header } from '../ui/Header';
import { ToastStack } from '../ui/ToastStack';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhotoId: string;
  coverPhotoId: string | null;
  getHeading: (photo: Photo) => { title: string; dateText: string };
  /** `null` in a read-only project. */
  editor: PhotoEditor | null;
}

export function PhotoViewer({ photos, initialPhotoId, coverPhotoId, getHeading, editor }: PhotoViewerProps) {
  const { closeOverlay } = useCurrentOverlay();
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  );
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (photo === undefined) closeOverlay();
  }, [photo, closeOverlay]);
  if (photo === undefined) return null;

  const { title, dateText } = getHeading(photo);
  return (
    <ViewerFrame>
      <Header
        title={title}
        subtitle={`${dateText} · ${index + 1} of ${photos.length}`}
        backIcon={Cancel01Icon}
        backLabel="Close"
        onBack={closeOverlay}
      />
      <View className="flex-1">
        <PhotoGallery photos={photos} index={index} onIndexChange={setSelectedIndex} onClose={closeOverlay} />
        <View className="absolute bottom-0 left-0 right-0">
          <ToastStack />
        </View>
      </View>
      <View className="gap-2 pt-2">
        <PhotoCaption photo={photo} onChangeCaption={editor?.setCaption} />
        <Filmstrip photos={photos} selectedIndex={index} onSelectIndex={setSelectedIndex} />
        <PhotoActionBar photo={photo} isCover={photo.id === coverPhotoId} editor={editor} />
      </View>
    </ViewerFrame>
  );
}
