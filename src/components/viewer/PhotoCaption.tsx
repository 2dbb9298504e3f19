import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';

import type { Photo } from '../../domain/records';
import { useOverlayControls } from '../../hooks/useOverlay';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextSheet } from '../ui/TextSheet';
import { Touchable } from '../ui/Touchable';

type ChangeCaption = (photo: Photo, caption: string | null) => void;

export function CaptionSheet({ photo, onChangeCaption }: { photo: Photo; onChangeCaption: ChangeCaption }) {
  return (
    <TextSheet
      title="Photo caption"
      label="Caption"
      fieldName="caption"
      placeholder="What does this show?"
      initialText={photo.caption ?? ''}
      onSubmit={(text) => onChangeCaption(photo, text || null)}
    />
  );
}

/** Without `onChangeCaption`, the caption is read-only. */
export function PhotoCaption({ photo, onChangeCaption }: { photo: Photo; onChangeCaption?: ChangeCaption }) {
  const { openOverlay } = useOverlayControls();
  if (onChangeCaption === undefined)
    return (
      <Text numberOfLines={4} className="px-4">
        {photo.caption}
      </Text>
    );

  return (
    <Touchable
      aria-label={photo.caption === null ? 'Add a caption' : `Edit caption: ${photo.caption}`}
      className="mx-4 min-h-[52px] flex-row items-center gap-3 rounded-card bg-card px-3.5 py-2"
      onPress={() => openOverlay(<CaptionSheet photo={photo} onChangeCaption={onChangeCaption} />)}
    >
      <Text
        color={photo.caption === null ? 'muted' : 'foreground'}
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {photo.caption ?? 'Add a caption'}
      </Text>
      <Icon icon={PencilEdit02Icon} size={20} color="secondary" />
    </Touchable>
  );
}
