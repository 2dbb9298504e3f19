import { View } from 'react-native';

import { Snippet } from './Snippet';
import { useContextLabel } from './useContextLabel';
import { useResultNavigation } from './useResultNavigation';
import type { Photo } from '../../domain/records';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Entry } from '../../lib/search/searchIndex';
import { PhotoImage } from '../photos/PhotoImage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_ASPECT_RATIO = 1.3;

function PhotoGridCell({ entry, terms }: { entry: Entry<Photo>; terms: readonly string[] }) {
  const { openPhoto } = useResultNavigation();
  const { formatDate } = useDateFormatter();
  const contextLabel = useContextLabel(entry);
  const { record: photo, text: caption, context } = entry;

  return (
    <Touchable
      aria-label={caption === '' ? `Photo, ${contextLabel}` : `Photo: ${caption}, ${contextLabel}`}
      className="w-1/3 px-1"
      onPress={() => openPhoto(photo)}
    >
      <View
        className="mb-1 items-start justify-end overflow-hidden rounded-photo"
        style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
      >
        <PhotoImage photo={photo} frameAspectRatio={THUMBNAIL_ASPECT_RATIO} />
        <View className="m-1 rounded-full bg-scrim px-1.5">
          <Text variant="meta" color="on-primary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {formatDate(context.localTime)}
          </Text>
        </View>
      </View>
      {caption !== '' && <Snippet text={caption} terms={terms} size="thumbnail" />}
      <Text variant="meta" color="muted" numberOfLines={1}>
        {context.project.title}
      </Text>
    </Touchable>
  );
}

export function PhotoGridRow({ entries, terms }: { entries: Entry<Photo>[]; terms: readonly string[] }) {
  return (
    <View className="flex-row px-3 pb-2">
      {entries.map((entry, columnIndex) => (
        <PhotoGridCell key={columnIndex} entry={entry} terms={terms} />
      ))}
    </View>
  );
}
