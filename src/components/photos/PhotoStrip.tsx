import { FlatList, View } from 'react-native';

import { PhotoTile } from './PhotoTile';
import type { Photo } from '../../domain/records';

const STRIP_HEIGHT = 116;

interface PhotoStripProps {
  photos: readonly Photo[];
  onPressPhoto: (photo: Photo) => void;
}

function getClampedAspectRatio(photo: Photo, min: number, max: number): number {
  return Math.min(max, Math.max(min, photo.width / photo.height));
}

/** A session's photos across a card: one or two fill its width, and more scroll. It supplies the card's side padding. */
export function PhotoStrip({ photos, onPressPhoto }: PhotoStripProps) {
  function renderTile(photo: Photo, index: number, aspectRatio: number, size: { flex: number } | { height: number }) {
    return (
      <PhotoTile
        key={photo.id}
        photo={photo}
        label={`Photo ${index + 1}`}
        frameAspectRatio={aspectRatio}
        hasPlaceholderText={index === 0}
        style={{ aspectRatio, ...size }}
        onPress={() => onPressPhoto(photo)}
      />
    );
  }

  if (photos.length === 0) return null;
  if (photos.length <= 2) {
    const getAspectRatio = (photo: Photo) => (photos.length === 2 ? 1.15 : 1.35 * getClampedAspectRatio(photo, 1, 1.4));
    return (
      <View className="flex-row gap-1.5 px-3">
        {photos.map((photo, index) => renderTile(photo, index, getAspectRatio(photo), { flex: 1 }))}
      </View>
    );
  }

  return (
    <FlatList
      // Resets the scroll offset when a recycled card shows another session.
      key={photos[0]?.sessionId}
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5 px-3"
      renderItem={({ item, index }) =>
        renderTile(item, index, getClampedAspectRatio(item, 0.85, index === 0 ? 1.35 : 0.9), { height: STRIP_HEIGHT })
      }
    />
  );
}
