import { useState } from 'react';
import { ScrollView } from 'react-native';

import type { SearchProps } from './searchProps';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { formatDateRange, getDatePresets, selectRangeDay, type DateRange } from '../../lib/search/dateRange';
import { Button } from '../ui/Button';
import { CalendarPicker } from '../ui/CalendarPicker';
import { ChipButton } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

export function DateFilterSheet({ search }: SearchProps) {
  const { closeWithAction } = useCurrentOverlay();
  const dateFormatter = useDateFormatter();
  const [selection, setSelection] = useState(search.state.getState().filters.dateRange);
  const applyRange = (dateRange: DateRange | null) => closeWithAction(() => search.updateFilters({ dateRange }));

  return (
    <Sheet
      title="Filter by date"
      description={selection ? formatDateRange(selection, dateFormatter) : 'Tap one day, or a first and a last day.'}
      footer={
        <>
          <Button label="Any date" variant="secondary" className="flex-1" onPress={() => applyRange(null)} />
          <Button
            label="Apply"
            disabled={selection === null}
            className="flex-1"
            onPress={() => applyRange(selection)}
          />
        </>
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -my-1"
        contentContainerClassName="gap-2 px-4"
      >
        {getDatePresets(dateFormatter.getToday()).map(({ label, range }) => (
          <ChipButton
            key={label}
            label={label}
            tone={range.firstDay === selection?.firstDay && range.lastDay === selection.lastDay ? 'accent' : 'card'}
            onPress={() => applyRange(range)}
          />
        ))}
      </ScrollView>
      <CalendarPicker selection={selection} onSelectDay={(day) => setSelection(selectRangeDay(selection, day))} />
    </Sheet>
  );
}
