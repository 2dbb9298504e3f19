import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { View } from 'react-native';

import type { Project } from '../../domain/records';
import { useProjectAccess } from '../../hooks/useProjectAccess';
import { useRecordingSessionId } from '../../hooks/useRecording';
import { useStartWork } from '../../hooks/useStartWork';
import { PlayFilledIcon } from '../ui/filledIcons';
import { Icon } from '../ui/Icon';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

export function StartWorkButton({
  project,
  ...props
}: { project: Project } & Pick<IconButtonProps, 'variant' | 'size'>) {
  const startWork = useStartWork();
  const access = useProjectAccess(project);
  const isRecording = useRecordingSessionId(project.id) !== undefined;

  if (!isRecording && access === 'archived') return null;
  if (!isRecording && access === 'readOnly') {
    return (
      <View accessible role="img" aria-label="Read-only" className="h-11 w-11 items-center justify-center">
        <Icon icon={SquareLock02Icon} size={20} color="muted" />
      </View>
    );
  }

  const label = `${isRecording ? 'Continue' : 'Start'} session on ${project.title}`;
  return <IconButton icon={PlayFilledIcon} label={label} onPress={() => startWork(project.id)} {...props} />;
}
