import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';

import { parseDuration, type DurationInput } from '../../domain/duration';
import { NumberField, NumberFieldRow } from '../ui/NumberFieldRow';
import { Text } from '../ui/Text';

interface DurationRowProps {
  input: DurationInput;
  isReadOnly?: boolean;
  onChange: (input: DurationInput) => void;
}

export function DurationRow({ input, isReadOnly, onChange }: DurationRowProps) {
  return (
    <NumberFieldRow icon={Clock01Icon} title="Duration" error={parseDuration(input).error}>
      <NumberField
        label="Hours"
        value={input.hoursText}
        readOnly={isReadOnly}
        onChangeText={(hoursText) => onChange({ ...input, hoursText })}
      />
      <Text>h</Text>
      <NumberField
        label="Minutes"
        value={input.minutesText}
        readOnly={isReadOnly}
        onChangeText={(minutesText) => onChange({ ...input, minutesText })}
      />
      <Text>min</Text>
    </NumberFieldRow>
  );
}
