import { HugeiconsIcon, type IconSvgElement } from '@hugeicons/react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { useColors } from '../../hooks/useColors';

export type IconData = IconSvgElement;

interface IconProps {
  icon: IconData;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({ icon, size = 24, color = 'foreground', strokeWidth }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
