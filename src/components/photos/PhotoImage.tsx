import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import { ANIMATION_DURATION_MS } from '../../constants/layout';
import type { Photo } from '../../domain/records';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const MISSING_PHOTO_MESSAGE = 'Photo is on your other device';

export interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'width' | 'height'>;
  /** Approximate width divided by height of the parent view. */
  frameAspectRatio?: number;
  /** The parent is large enough for the placeholder's text. */
  hasPlaceholderText?: boolean;
}

function MissingPhoto({ message }: { message?: string }) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-border p-2">
      <Icon icon={SmartPhone01Icon} size={message === undefined ? 20 : 28} color="secondary" />
      {message !== undefined && (
        <Text variant="meta" color="secondary" maxFontSizeMultiplier={1.3} className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** Covers its parent with a photo decoded at display size, or with a placeholder if this device lacks the file. */
export const PhotoImage = memo(function PhotoImage({
  photo,
  frameAspectRatio = 1,
  hasPlaceholderText,
}: PhotoImageProps) {
  const uri = usePhotoUri(photo.id);
  if (uri === null) return <MissingPhoto message={hasPlaceholderText ? MISSING_PHOTO_MESSAGE : undefined} />;

  // enforceEarlyResizing decodes to fit inside the image view, so the view takes the photo's shape and overflows the frame.
  const widthScale = photo.width / photo.height / frameAspectRatio;
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center overflow-hidden bg-border">
      <Image
        source={{ uri }}
        recyclingKey={photo.id}
        contentFit="cover"
        cachePolicy="memory"
        enforceEarlyResizing
        transition={ANIMATION_DURATION_MS}
        style={{ width: `${100 * Math.max(1, widthScale)}%`, height: `${100 * Math.max(1, 1 / widthScale)}%` }}
      />
    </View>
  );
});
