import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { splitIntoChunks } from '../../domain/collections';
import { DAY_MS, getMonthStart, getWeekStart, type LocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useStores';

/** Six weeks hold any month, and a constant row count keeps the height stable. */
const GRID_DAY_COUNT = 42;

interface CalendarPickerProps {
  /** Midnight of the first and last selected day, which are equal for a single day. */
  selection: { firstDay: LocalTime; lastDay: LocalTime } | null;
  onSelectDay: (day: LocalTime) => void;
}

function DayCell({ day, selection, onSelectDay }: CalendarPickerProps & { day: LocalTime }) {
  const { formatFullDate, getToday } = useDateFormatter();
  const isEndpoint = day === selection?.firstDay || day === selection?.lastDay;
  const isInRange = selection !== null && day > selection.firstDay && day < selection.lastDay;
  const rangeClass = isInRange ? 'bg-accent-tint' : '';

  return (
    <Touchable
      role="checkbox"
      aria-label={formatFullDate(day)}
      aria-checked={isEndpoint || isInRange}
      disabled={day > getToday()}
      className="h-11 flex-1 items-center justify-center"
      onPress={() => onSelectDay(day)}
    >
      <View
        className={`h-9 w-9 items-center justify-center overflow-hidden rounded-full ${isEndpoint ? 'bg-primary' : rangeClass}`}
      >
        <Text color={isEndpoint ? 'on-primary' : 'foreground'} maxFontSizeMultiplier={1.4}>
          {new Date(day).getUTCDate()}
        </Text>
      </View>
    </Touchable>
  );
}

/** A month grid in the phone's locale. Future days are disabled. */
export function CalendarPicker(props: CalendarPickerProps) {
  const { firstWeekday } = useServices().locale;
  const { formatMonth, formatWeekday, getToday } = useDateFormatter();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(props.selection?.lastDay ?? getToday()));
  const nextMonthStart = getMonthStart(monthStart + 31 * DAY_MS);
  const gridStart = getWeekStart(monthStart, firstWeekday);
  const days = Array.from({ length: GRID_DAY_COUNT }, (_, index) => gridStart + index * DAY_MS);

  return (
    <View className="-mx-2.5">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ArrowLeft01Icon}
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(monthStart - 1))}
        />
        <Text variant="heading" className="shrink text-center">
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon={ArrowRight01Icon}
          label="Next month"
          disabled={nextMonthStart > getToday()}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="meta" color="muted" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
      {splitIntoChunks(days, 7).map((week) => (
        <View key={week[0]} className="h-11 flex-row">
          {week.map((day) =>
            day >= monthStart && day < nextMonthStart ? (
              <DayCell key={day} day={day} {...props} />
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
