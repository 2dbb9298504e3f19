import { View } from 'react-native';

import { formatInteger } from '../../domain/text';
import { StatRow } from '../ui/StatRow';

interface BackupStatsProps {
  projectCount: number;
  sessionCount: number;
  photoFileCount: number;
}

const createStat = (count: number, noun: string) => ({
  value: formatInteger(count),
  label: count === 1 ? noun : `${noun}s`,
});

export function BackupStats({ projectCount, sessionCount, photoFileCount }: BackupStatsProps) {
  const stats = [
    createStat(projectCount, 'Project'),
    createStat(sessionCount, 'Session'),
    createStat(photoFileCount, 'Photo'),
  ];
  return (
    <View className="rounded-card bg-card p-3.5">
      <StatRow stats={stats} isCentered />
    </View>
  );
}
