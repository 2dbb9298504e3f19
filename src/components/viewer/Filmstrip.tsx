import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Photo } from '../../domain/records';
import { PhotoTile } from '../photos/PhotoTile';

const CELL_SIZE = 62;

interface FilmstripProps {
  photos: readonly Photo[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

const getCellLayout = (_photos: unknown, index: number) => ({ index, length: CELL_SIZE, offset: index * CELL_SIZE });

export function Filmstrip({ photos, selectedIndex, onSelectIndex }: FilmstripProps) {
  const listRef = useRef<FlatList<Photo>>(null);
  const visibleCount = Math.ceil(useWindowDimensions().width / CELL_SIZE);
  const [initialScrollIndex] = useState(() =>
    Math.max(0, Math.min(selectedIndex - Math.floor(visibleCount / 2), photos.length - visibleCount)),
  );
  const [isMeasured, setIsMeasured] = useState(false);

  useEffect(() => {
    if (isMeasured) listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [isMeasured, selectedIndex]);

  return (
    <View className="px-3">
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        extraData={selectedIndex}
        getItemLayout={getCellLayout}
        initialScrollIndex={initialScrollIndex}
        initialNumToRender={visibleCount}
        maxToRenderPerBatch={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => setIsMeasured(true)}
        renderItem={({ item, index }) => (
          <View
            className={`rounded-card border-2 p-0.5 ${index === selectedIndex ? 'border-accent' : 'border-transparent opacity-60'}`}
            style={{ width: CELL_SIZE, height: CELL_SIZE }}
          >
            <PhotoTile
              photo={item}
              label={`Show photo ${index + 1}`}
              className="flex-1"
              onPress={() => onSelectIndex(index)}
            />
          </View>
        )}
      />
    </View>
  );
}
