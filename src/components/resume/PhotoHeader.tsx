import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo, Project } from '../../domain/records';
import { useColors } from '../../hooks/useColors';
import { CategoryArtwork } from '../illustrations/CategoryArtwork';
import { MISSING_PHOTO_MESSAGE, PhotoImage } from '../photos/PhotoImage';
import { PhotoTile } from '../photos/PhotoTile';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useProjectPhotoViewer } from '../viewer/useProjectPhotoViewer';

const MAX_THUMBNAIL_COUNT = 5;

interface PhotoPagerProps {
  project: Project;
  /** The photos whose files are on this device. */
  photos: readonly Photo[];
  height: number;
}

function PhotoPager({ project, photos, height }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const openViewer = useProjectPhotoViewer();
  const listRef = useRef<FlatList<Photo>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const firstThumbnailIndex = Math.max(0, Math.min(pageIndex - 2, photos.length - MAX_THUMBNAIL_COUNT));
  const thumbnails =
    photos.length > 1 ? photos.slice(firstThumbnailIndex, firstThumbnailIndex + MAX_THUMBNAIL_COUNT) : [];

  return (
    <View style={{ height }}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Open photo ${index + 1}`}
            style={{ width, height }}
            onPress={() => openViewer({ projectId: project.id, photoId: item.id })}
          >
            <PhotoImage photo={item} frameAspectRatio={width / height} />
          </Touchable>
        )}
      />
      <LinearGradient
        colors={[colors.scrim, 'transparent']}
        style={[styles.statusBarShade, { height: insets.top * 1.8 }]}
      />
      <View className="absolute bottom-9 right-4 flex-row gap-1.5">
        {thumbnails.map((photo, offset) => {
          const index = firstThumbnailIndex + offset;
          return (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={`Show photo ${index + 1}`}
              className="h-11 w-11"
              onPress={() => listRef.current?.scrollToIndex({ index })}
            >
              <View
                className={`flex-1 rounded-photo border-2 border-on-primary ${index === pageIndex ? '' : 'opacity-40'}`}
              />
            </PhotoTile>
          );
        })}
      </View>
    </View>
  );
}

export function PhotoHeader({ missingPhotoCount, ...props }: PhotoPagerProps & { missingPhotoCount: number }) {
  const { project, photos, height } = props;
  if (photos.length > 0) return <PhotoPager key={photos[0]?.sessionId} {...props} />;
  if (missingPhotoCount === 0)
    return (
      <View style={{ height }}>
        <CategoryArtwork category={project.category} />
      </View>
    );

  return (
    <View className="items-center justify-end gap-2 bg-card px-4 pb-16" style={{ height }}>
      <Icon icon={SmartPhone01Icon} size={32} color="muted" />
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4} className="text-center">
        {missingPhotoCount === 1 ? MISSING_PHOTO_MESSAGE : `${missingPhotoCount} photos are on your other device`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarShade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
