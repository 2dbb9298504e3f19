import Coffee02Icon from '@hugeicons/core-free-icons/Coffee02Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalTime } from '../../domain/time';
import { formatBreak } from '../../domain/timeline';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BREAK_DOT_COUNT = 4;

interface RailRowProps {
  /** `null` continues the rail of the row above, for a further session on the same day. */
  day: LocalTime | null;
  children: ReactNode;
}

export function RailRow({ day, children }: RailRowProps) {
  const { formatWeekday } = useDateFormatter();
  return (
    <View className="flex-row gap-2 px-4">
      <View aria-hidden className="w-9 items-center">
        {day !== null && (
          <View className="items-center pb-1.5 pt-2">
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {new Date(day).getUTCDate()}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {formatWeekday(day)}
            </Text>
          </View>
        )}
        <View className="w-0.5 flex-1 bg-border" />
      </View>
      <View className="flex-1 pb-3">{children}</View>
    </View>
  );
}

export function BreakRow({ dayCount }: { dayCount: number }) {
  return (
    <View className="flex-row items-center gap-2 px-4">
      <View className="w-9 items-center gap-1.5 py-2">
        {Array.from({ length: BREAK_DOT_COUNT }, (_, index) => (
          <View key={index} className="h-[3px] w-[3px] rounded-full bg-muted opacity-50" />
        ))}
      </View>
      <View className="flex-1 flex-row items-center gap-2 pb-3 pl-3">
        <Icon icon={Coffee02Icon} size={16} color="muted" />
        <Text variant="chip" color="muted" className="shrink">
          {formatBreak(dayCount)}
        </Text>
      </View>
    </View>
  );
}
