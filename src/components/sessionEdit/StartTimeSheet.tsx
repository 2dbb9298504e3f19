import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import { useState } from 'react';

import { getClockTimeInput, parseClockTime } from '../../domain/clockTime';
import { hasChangedFields } from '../../domain/records';
import { DAY_MS, getDayNumber, type LocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { CalendarPicker } from '../ui/CalendarPicker';
import { ListGroup } from '../ui/ListGroup';
import { NumberField, NumberFieldRow } from '../ui/NumberFieldRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface StartTimeSheetProps {
  initialTime: LocalTime;
  /** Called only if the user changed the date or the time. */
  onChange: (localTime: LocalTime) => void;
}

export function StartTimeSheet({ initialTime, onChange }: StartTimeSheetProps) {
  const { closeOverlay } = useCurrentOverlay();
  const { getToday } = useDateFormatter();
  const initialDay = getDayNumber(initialTime) * DAY_MS;
  const initialClock = getClockTimeInput(initialTime, useServices().locale.uses24HourClock);
  const [day, setDay] = useState(initialDay);
  const [clock, setClock] = useState(initialClock);

  const isEdited = day !== initialDay || hasChangedFields(initialClock, clock);
  const { value: timeOfDayMs = 0, error: clockError } = parseClockTime(clock);
  const isInFuture = day + timeOfDayMs > Math.max(getToday(), initialTime);
  const error = clockError ?? (isInFuture ? 'That time hasn’t happened yet.' : undefined);

  function submitTime() {
    if (error !== undefined) return;
    closeOverlay();
    if (isEdited) onChange(day + timeOfDayMs);
  }

  return (
    <Sheet
      title="When did you start?"
      hasUnsavedChanges={isEdited}
      footer={<Button label="Set date and time" className="flex-1" onPress={submitTime} />}
    >
      <ListGroup>
        <NumberFieldRow icon={Clock01Icon} title="Time" error={error}>
          <NumberField
            label="Hour"
            value={clock.hourText}
            onChangeText={(hourText) => setClock({ ...clock, hourText })}
          />
          <Text variant="label">:</Text>
          <NumberField
            label="Minute"
            value={clock.minuteText}
            onChangeText={(minuteText) => setClock({ ...clock, minuteText })}
          />
          {clock.period !== null && (
            <Button
              label={clock.period}
              accessibilityHint="Switches between AM and PM"
              variant="raised"
              isCompact
              onPress={() => setClock({ ...clock, period: clock.period === 'AM' ? 'PM' : 'AM' })}
            />
          )}
        </NumberFieldRow>
      </ListGroup>
      <CalendarPicker selection={{ firstDay: day, lastDay: day }} onSelectDay={setDay} />
    </Sheet>
  );
}
