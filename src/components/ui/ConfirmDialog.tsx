import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { ScrollView, View } from 'react-native';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import type { IconData } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useCurrentOverlay, useOverlayControls } from '../../hooks/useOverlay';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconData;
  tone?: 'danger' | 'accent';
  onConfirm: () => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = Delete02Icon,
  tone = 'danger',
  onConfirm,
}: ConfirmOptions) {
  const { closeOverlay, closeWithAction } = useCurrentOverlay();

  return (
    <Backdrop onDismiss={closeOverlay}>
      <View
        role="alertdialog"
        aria-label={title}
        className="m-auto max-h-[80%] w-[90%] max-w-[400px] gap-5 rounded-sheet border border-border bg-sheet p-5"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
          <IconTile icon={icon} tone={tone} size="dialog" />
          <Text role="heading" variant="title" className="pt-2">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button label={cancelLabel} variant="outline" className="min-w-[45%] grow" onPress={closeOverlay} />
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            className="min-w-[45%] grow"
            onPress={() => closeWithAction(onConfirm)}
          />
        </View>
      </View>
    </Backdrop>
  );
}

export function useConfirm(): (options: ConfirmOptions) => void {
  const { openOverlay } = useOverlayControls();
  return (options) => openOverlay(<ConfirmDialog {...options} />);
}

export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const confirmAction = useConfirm();
  return (onDiscard) =>
    confirmAction({
      icon: Alert02Icon,
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onConfirm: onDiscard,
    });
}
