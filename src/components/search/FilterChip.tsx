import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { View } from 'react-native';

import { useIsPro } from '../../hooks/useIsPro';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FilterChipProps {
  name: string;
  /** Replaces `name` on the chip. */
  valueLabel?: string | null;
  isActive: boolean;
  /** The chip switches its filter instead of opening a sheet. */
  isToggle?: boolean;
  /** Called on the paid tier only. */
  onPress: () => void;
}

export function FilterChip({ name, valueLabel, isActive, isToggle, onPress }: FilterChipProps) {
  const isPro = useIsPro();
  const requirePro = useUpgradeGate();
  const isCheckbox = isPro && isToggle;
  const color = isActive ? 'accent' : 'secondary';
  const surfaceClass = isActive ? 'border-accent-soft bg-accent-tint' : 'border-border bg-background';
  const unlockedLabel = valueLabel ? `${name}: ${valueLabel}` : name;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isActive : undefined}
      aria-label={isPro ? unlockedLabel : `${name}, locked`}
      className="max-w-[280px] py-1"
      onPress={() => requirePro('advancedSearch', onPress)}
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${surfaceClass}`}>
        {!isPro && <Icon icon={SquareLock02Icon} size={14} color={color} />}
        {isCheckbox && isActive && <Icon icon={Tick02Icon} size={14} color={color} strokeWidth={2} />}
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5} className="shrink">
          {valueLabel ?? name}
        </Text>
        {isPro && !isToggle && <Icon icon={ArrowDown01Icon} size={14} color={color} strokeWidth={2} />}
      </View>
    </Touchable>
  );
}
