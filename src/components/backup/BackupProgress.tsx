import { View } from 'react-native';

import { BackupHeading } from './BackupHeading';
import type { Progress } from '../../lib/tasks/taskContext';
import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

interface BackupProgressProps {
  title: string;
  progress: Progress;
  /** Absent once the work can no longer be cancelled. */
  onCancel?: () => void;
}

/** Cancel is not in the footer, where the second press of a double tap on Export or Restore would land on it. */
export function BackupProgress({ title, progress, onCancel }: BackupProgressProps) {
  return (
    <View className="grow justify-center gap-3 px-4 pb-16">
      <BackupHeading
        graphic={<Illustration name="backup" width={200} />}
        title={title}
        message="Keep Benchnote open until it’s done."
      />
      <ProgressBar {...progress} />
      <Button
        label="Cancel"
        variant="outline"
        disabled={onCancel === undefined}
        className="mt-3 min-w-[180px] self-center"
        onPress={onCancel}
      />
    </View>
  );
}
