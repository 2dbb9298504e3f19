import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Image02Icon from '@hugeicons/core-free-icons/Image02Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Photo } from '../../domain/records';
import { MAX_VOICE_PHOTO_COUNT } from '../../domain/voiceLimits';
import { useOverlayControls } from '../../hooks/useOverlay';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import type { VoiceReviewStore } from '../../store/voiceReviewStore';
import { PhotoTile } from '../photos/PhotoTile';
import { AddPhotoTile, PendingPhotoTile, PhotoTileGrid } from '../photos/PhotoTileGrid';
import { usePhotoSource } from '../photos/usePhotoSource';
import { FormPhotoViewer } from '../sessionEdit/FormPhotoViewer';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

function RemovePhotoButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} className="absolute right-0 top-0 h-11 w-11 items-end p-1.5" onPress={onPress}>
      <View className="rounded-full bg-scrim p-1.5">
        <Icon icon={Cancel01Icon} size={14} color="on-primary" strokeWidth={2} />
      </View>
    </Touchable>
  );
}

export function ReviewPhotos({ review }: { review: VoiceReviewStore }) {
  const { form } = review;
  const { toastStore } = useStores();
  const { openOverlay } = useOverlayControls();
  const { takePhoto, pickFromLibrary } = usePhotoSource();
  const photos = useStore(form.state, ({ values }) => values.photos);
  const pendingPhotos = useStore(form.state, (state) => state.pendingPhotos);

  const removePhoto = useSingleTap((photo: Photo) =>
    toastStore.showInfo('Photo removed', form.removeItem('photos', photo)),
  );
  const openViewer = ({ id }: Photo) =>
    openOverlay(<FormPhotoViewer form={form} isReadOnly={false} title="Voice capture" initialPhotoId={id} />);

  return (
    <Section title="Photos" detail={`${photos.length + pendingPhotos.length} of ${MAX_VOICE_PHOTO_COUNT}`}>
      <PhotoTileGrid>
        {photos.map((photo, index) => (
          <View key={photo.id} className="flex-1">
            <PhotoTile
              photo={photo}
              label={`Photo ${index + 1}`}
              className="flex-1"
              onPress={() => openViewer(photo)}
            />
            <RemovePhotoButton label={`Remove photo ${index + 1}`} onPress={() => removePhoto(photo)} />
          </View>
        ))}
        {pendingPhotos.map((photo) => (
          <PendingPhotoTile key={photo.id} photo={photo} />
        ))}
        <AddPhotoTile icon={Camera01Icon} label="Camera" onPress={() => review.addPhotos(takePhoto)} />
        <AddPhotoTile icon={Image02Icon} label="Library" onPress={() => review.addPhotos(pickFromLibrary)} />
      </PhotoTileGrid>
    </Section>
  );
}
