import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-card bg-card p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-11 flex-1 items-center justify-center rounded-photo px-1 ${isSelected ? 'bg-raised' : ''}`}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'foreground'} maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
