import { View } from 'react-native';

import { BackupHeading } from './BackupHeading';
import type { Progress } from '../../lib/backup/backupTask';
import { Illustration } from '../illustrations/Illustration';
import { ProgressBar } from '../ui/ProgressBar';

export function BackupProgress({ title, progress }: { title: string; progress: Progress }) {
  return (
    <View className="grow justify-center gap-3 px-4 pb-6">
      <BackupHeading
        graphic={<Illustration name="backup" />}
        title={title}
        message="Keep Benchnote open until it’s done."
      />
      <ProgressBar {...progress} />
    </View>
  );
}
