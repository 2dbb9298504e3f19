import { Image } from 'expo-image';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PendingPhoto } from '../../lib/photos/photoFiles';
import { Icon, type IconData } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Lays out tiles in three columns. Each child fills its cell with `flex-1`. */
export function PhotoTileGrid({ children }: { children: ReactNode }) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} className="w-[33.33%] p-1">
            <View style={styles.cell}>{tile}</View>
          </View>
        ))}
    </View>
  );
}

/** Shows a picked image at once, while it is being downscaled. Without `photo`, the picker is still loading it. */
export function PendingPhotoTile({ photo }: { photo?: PendingPhoto }) {
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-photo bg-border">
      {photo && (
        <Image
          source={{ uri: photo.sourceUri }}
          accessibilityLabel="New photo"
          cachePolicy="none"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="rounded-full bg-scrim p-2">
        <Spinner label="Adding photo" color="on-primary" />
      </View>
    </View>
  );
}

export function AddPhotoTile({ icon, label, onPress }: { icon: IconData; label: string; onPress: () => void }) {
  return (
    <Touchable
      className="flex-1 items-center justify-center gap-1.5 rounded-photo border-[1.5px] border-dashed border-border"
      onPress={onPress}
    >
      <Icon icon={icon} color="secondary" />
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ cell: { aspectRatio: 1.1 } });
