import { View } from 'react-native';

import { GradientFill } from './GradientFill';
import { Text } from './Text';

interface ProgressBarProps {
  /** A count such as "Photo 41 of 300". */
  label: string;
  /** In [0, 1]. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2 self-stretch"
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 overflow-hidden rounded-full" style={{ width: `${percentage}%` }}>
          <GradientFill />
        </View>
      </View>
      <Text variant="meta" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
