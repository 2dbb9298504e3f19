import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AlertText } from './AlertText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { FLOATING_SHADOW } from '../../constants/colors';
import { useColors } from '../../hooks/useColors';
import { useStores } from '../../hooks/useStores';
import type { Toast } from '../../store/toastStore';

const BORDER_ALPHA_HEX = '66';
const TOAST_ICONS = { success: CheckmarkCircle02Icon, danger: AlertCircleIcon, accent: InformationCircleIcon };

interface ToastCardProps extends Pick<Toast, 'tone' | 'message'> {
  /** Without it, the action is a dismiss button. */
  actionLabel?: string;
  onAction: () => void;
}

function ToastCard({ tone, message, actionLabel, onAction }: ToastCardProps) {
  const { color, backgroundClass } = TONES[tone];
  const colors = useColors();
  return (
    <SlideIn>
      <View
        className={`mx-4 mb-2 flex-row items-center gap-3 rounded-card border py-1.5 pl-2.5 pr-1 ${backgroundClass}`}
        style={{ ...FLOATING_SHADOW, borderColor: colors[color] + BORDER_ALPHA_HEX }}
      >
        <View className="h-9 w-9 items-center justify-center rounded-photo bg-sheet">
          <Icon icon={TOAST_ICONS[tone]} size={20} color={color} />
        </View>
        <AlertText variant="label" maxFontSizeMultiplier={1.5} className="flex-1 py-1">
          {message}
        </AlertText>
        {actionLabel === undefined ? (
          <IconButton icon={Cancel01Icon} label="Dismiss" color="secondary" onPress={onAction} />
        ) : (
          <Touchable className="min-h-11 justify-center px-3" onPress={onAction}>
            <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </SlideIn>
  );
}

/** The current toast, beneath any storage warning. Warnings stay until they are resolved. */
export function ToastStack() {
  const { toastStore, storageStore } = useStores();
  const { toast } = useStore(toastStore.state);
  const { hasWriteFailed, hasCorruptValues } = useStore(storageStore.state);
  // "Saved" would contradict the warning that the write failed.
  const isToastVisible = toast !== null && !(hasWriteFailed && toast.tone === 'success');

  return (
    <>
      {hasCorruptValues && (
        <ToastCard
          tone="danger"
          message="Part of your journal was damaged and has been set aside. A backup or sync can bring it back."
          onAction={storageStore.dismissCorruptionNotice}
        />
      )}
      {hasWriteFailed && (
        <ToastCard
          tone="danger"
          message="Your latest changes aren’t saved yet. Your phone may be out of space."
          actionLabel="Retry"
          onAction={storageStore.flushWrites}
        />
      )}
      {isToastVisible && (
        <ToastCard
          key={toast.id}
          tone={toast.tone}
          message={toast.message}
          actionLabel={toast.undo && 'Undo'}
          onAction={toast.undo ? toastStore.runUndo : toastStore.dismissToast}
        />
      )}
    </>
  );
}
