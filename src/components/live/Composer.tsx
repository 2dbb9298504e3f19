import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import PaintBucketIcon from '@hugeicons/core-free-icons/PaintBucketIcon';
import { View } from 'react-native';

import { NoteField } from './NoteField';
import { useEntrySheets } from './useEntrySheets';
import { useRecordingValue } from '../../hooks/useRecording';
import { useStores } from '../../hooks/useStores';
import { usePhotoSource } from '../photos/usePhotoSource';
import { DotFilledIcon } from '../ui/filledIcons';
import { GradientFill } from '../ui/GradientFill';
import { Icon, type IconData } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

interface ComposerTileProps {
  icon: IconData;
  label: string;
  tone: 'primary' | 'material' | 'issue' | 'accent';
  /** Its sheet holds text that is typed but not yet added. */
  hasTypedText?: boolean;
  onPress: () => void;
}

function ComposerTile({ icon, label, tone, hasTypedText, onPress }: ComposerTileProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <Touchable
      aria-label={hasTypedText ? `${label}, not added yet` : label}
      className={`min-h-[72px] flex-1 items-center justify-center gap-1 overflow-hidden rounded-card py-2 ${backgroundClass}`}
      onPress={onPress}
    >
      {tone === 'primary' && <GradientFill />}
      <Icon icon={icon} size={26} color={color} />
      <Text variant="chip" color={color} maxFontSizeMultiplier={1.1} className="text-center">
        {label}
      </Text>
      {hasTypedText && (
        <View className="absolute right-1 top-1">
          <Icon icon={DotFilledIcon} size={18} color={color} />
        </View>
      )}
    </Touchable>
  );
}

interface ComposerProps {
  sessionId: string;
  projectId: string;
  /** Hides the tiles, which leaves room for the entries above the keyboard. */
  isCompact: boolean;
}

export function Composer({ sessionId, projectId, isCompact }: ComposerProps) {
  const { photoImportStore } = useStores();
  const { takePhoto } = usePhotoSource();
  const openEntrySheet = useEntrySheets(sessionId, projectId);
  const hasTypedMaterial = useRecordingValue(sessionId, ({ materialInput }) => materialInput.name.trim() !== '');
  const hasTypedIssue = useRecordingValue(sessionId, ({ issueText }) => issueText.trim() !== '');

  return (
    <View className="gap-2 border-t border-border px-4 py-3">
      {!isCompact && (
        <View className="flex-row gap-2">
          <ComposerTile
            icon={Camera01Icon}
            label="Photo"
            tone="primary"
            onPress={() => photoImportStore.importPhotos(sessionId, takePhoto)}
          />
          <ComposerTile
            icon={PaintBucketIcon}
            label="Material"
            tone="material"
            hasTypedText={hasTypedMaterial}
            onPress={() => openEntrySheet('material')}
          />
          <ComposerTile
            icon={Alert02Icon}
            label="Issue"
            tone="issue"
            hasTypedText={hasTypedIssue}
            onPress={() => openEntrySheet('issue')}
          />
          <ComposerTile icon={Flag02Icon} label="Next step" tone="accent" onPress={() => openEntrySheet('nextStep')} />
        </View>
      )}
      <NoteField sessionId={sessionId} />
    </View>
  );
}
