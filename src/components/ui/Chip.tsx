import { View } from 'react-native';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconData;
}

export function Chip({ label, tone, icon }: ChipProps) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A 36 pt chip inside a 44 pt touch target. */
export function ChipButton({ label, tone, icon, ...props }: ChipProps & Omit<TouchableProps, 'children'>) {
  const { color, backgroundClass } = TONES[tone];
  return (
    <Touchable className="max-w-[280px] py-1" {...props}>
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${backgroundClass}`}>
        {icon && <Icon icon={icon} size={14} color={color} strokeWidth={2} />}
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
