import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Upload01Icon from '@hugeicons/core-free-icons/Upload01Icon';
import { View } from 'react-native';

import type { Photo } from '../../domain/records';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useStores } from '../../hooks/useStores';
import type { Undo } from '../../store/journalStore';
import { Icon, type IconData } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

/** Applies the viewer's edits, to the journal or to an unsaved form. */
export interface PhotoEditor {
  setCaption: (photo: Photo, caption: string | null) => void;
  setCover: (photo: Photo) => void;
  removePhoto: (photo: Photo) => Undo;
}

type PhotoActionProps = TouchableProps & { icon: IconData; label: string; color?: 'foreground' | 'accent' };

function PhotoAction({ icon, label, color = 'foreground', ...props }: PhotoActionProps) {
  return (
    <Touchable className="flex-1 items-center gap-1 py-2" {...props}>
      <Icon icon={icon} color={color} />
      <Text variant="meta" color={color} maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoActionBarProps {
  photo: Photo;
  isCover: boolean;
  editor: PhotoEditor | null;
}

export function PhotoActionBar({ photo, isCover, editor }: PhotoActionBarProps) {
  const { services, toastStore } = useStores();
  const uri = usePhotoUri(photo.id);
  const deletePhoto = useSingleTap(() => toastStore.showInfo('Photo deleted', editor?.removePhoto(photo)));

  function sharePhoto() {
    if (uri === null) return;
    services.system
      .shareFile({ uri, fileName: `${photo.id}.jpg`, mimeType: 'image/jpeg' })
      .catch(() => toastStore.showError('That photo couldn’t be shared. Try again.'));
  }

  return (
    <View className="flex-row px-2">
      {editor && (
        <PhotoAction
          icon={isCover ? CheckmarkCircle02Icon : Image01Icon}
          label={isCover ? 'Project cover' : 'Use as cover'}
          color={isCover ? 'accent' : 'foreground'}
          onPress={() => editor.setCover(photo)}
        />
      )}
      <PhotoAction icon={Upload01Icon} label="Share" disabled={uri === null} onPress={sharePhoto} />
      {editor && <PhotoAction icon={Delete02Icon} label="Delete" onPress={deletePhoto} />}
    </View>
  );
}
