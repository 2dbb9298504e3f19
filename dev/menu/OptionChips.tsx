import { View } from 'react-native';

import { ChipButton } from '../../src/components/ui/Chip';
import { Text } from '../../src/components/ui/Text';

interface OptionChipsProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Selects the mode of a fake. */
export function OptionChips<Value extends string>({ label, options, value, onChange }: OptionChipsProps<Value>) {
  return (
    <View>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <ChipButton
            key={option}
            role="radio"
            aria-checked={option === value}
            label={option}
            tone={option === value ? 'accent' : 'card'}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
