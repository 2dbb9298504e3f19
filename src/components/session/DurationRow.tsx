import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';

import { parseDuration, type DurationInput } from '../../domain/duration';
import { NumberField, NumberFieldRow } from '../ui/NumberFieldRow';
import { Text } from '../ui/Text';

interface DurationRowProps {
  input: DurationInput;
  onChange: (input: DurationInput) => void;
}

export function DurationRow({ input, onChange }: DurationRowProps) {
  const { error } = parseDuration(input);
  return (
    <NumberFieldRow icon={Clock01Icon} title="Duration" error={error}>
      <NumberField
        label="Hours"
        value={input.hoursText}
        isInvalid={error !== undefined}
        onChangeText={(hoursText) => onChange({ ...input, hoursText })}
      />
      <Text>h</Text>
      <NumberField
        label="Minutes"
        value={input.minutesText}
        isInvalid={error !== undefined}
        onChangeText={(minutesText) => onChange({ ...input, minutesText })}
      />
      <Text>min</Text>
    </NumberFieldRow>
  );
}
