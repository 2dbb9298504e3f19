import { useIsTimerRunning } from '../../hooks/useRecording';
import { useStores } from '../../hooks/useStores';
import { PauseFilledIcon, PlayFilledIcon } from '../ui/filledIcons';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

export function TimerToggleButton({ sessionId, size }: { sessionId: string } & Pick<IconButtonProps, 'size'>) {
  const { recordingActions } = useStores();
  const isRunning = useIsTimerRunning(sessionId);

  return (
    <IconButton
      icon={isRunning ? PauseFilledIcon : PlayFilledIcon}
      label={isRunning ? 'Pause' : 'Continue'}
      variant={isRunning ? 'raised' : 'primary'}
      size={size}
      onPress={() => recordingActions.toggleTimer(sessionId)}
    />
  );
}
