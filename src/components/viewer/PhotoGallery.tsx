import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { Image } from 'expo-image';
import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { ANIMATION_DURATION_MS } from '../../constants/layout';
import type { Photo } from '../../domain/records';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { MISSING_PHOTO_MESSAGE } from '../photos/PhotoImage';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const CLOSE_DISTANCE = 110;
const MAX_ZOOM_SCALE = 4;

function GalleryPage({ photo, frameSize }: { photo: Photo; frameSize: Size }) {
  const uri = usePhotoUri(photo.id);
  if (uri === null) {
    return (
      <View className="items-center gap-2 px-8" style={{ width: frameSize.width }}>
        <IconTile icon={SmartPhone01Icon} tone="card" size="hero" />
        <Text variant="heading" className="pt-3 text-center">
          {MISSING_PHOTO_MESSAGE}
        </Text>
        <Text color="muted" className="text-center">
          Restore a backup from that device to see it here.
        </Text>
      </View>
    );
  }

  // Downscaling is off so that the photo stays sharp when zoomed.
  const size = fitContainer(photo.width / photo.height, frameSize);
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={photo.caption ?? 'Photo'}
      allowDownscaling={false}
      cachePolicy="none"
      transition={ANIMATION_DURATION_MS}
      style={size}
    />
  );
}

interface PhotoGalleryProps {
  photos: Photo[];
  index: number;
  /** Must keep its identity: the gallery captures it once. */
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

const getPhotoKey = (photo: Photo) => photo.id;

/** Swipe, pinch and double-tap zoom, and drag to close. */
export function PhotoGallery({ photos, index, onIndexChange, onClose }: PhotoGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);
  const { width } = useWindowDimensions();
  const [frameSize, handleLayout] = useLayoutSize({ width, height: width });

  useEffect(() => {
    // An index that came from a swipe is already shown; setting it again would cut that animation short.
    if (galleryIndex.current !== index) galleryRef.current?.setIndex(index);
  }, [index]);

  const handleIndexChange = useCallback(
    (newIndex: number) => {
      galleryIndex.current = newIndex;
      onIndexChange(newIndex);
    },
    [onIndexChange],
  );
  const handleVerticalPull = useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      if (released && Math.abs(translateY) > CLOSE_DISTANCE) scheduleOnRN(onClose);
    },
    [onClose],
  );
  const renderPage = useCallback((photo: Photo) => <GalleryPage photo={photo} frameSize={frameSize} />, [frameSize]);

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        windowSize={3}
        gap={16}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={getPhotoKey}
        renderItem={renderPage}
        onIndexChange={handleIndexChange}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}
