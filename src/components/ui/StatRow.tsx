import { View } from 'react-native';

import { Text } from './Text';

interface StatRowProps {
  stats: { label: string; value: string }[];
  isCentered?: boolean;
}

export function StatRow({ stats, isCentered }: StatRowProps) {
  return (
    <View className={`flex-row flex-wrap gap-x-4 gap-y-2 ${isCentered ? 'justify-around' : 'justify-between'}`}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible className={isCentered ? 'items-center' : ''}>
          <Text variant="title">{value}</Text>
          <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
