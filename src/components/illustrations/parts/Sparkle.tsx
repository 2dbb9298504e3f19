import { Path } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

export function Sparkle({ x, y, scale = 1 }: { x: number; y: number; scale?: number }) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-8Q1.4-1.4 8 0Q1.4 1.4 0 8Q-1.4 1.4-8 0Q-1.4-1.4 0-8Z"
      fill={ART_COLORS.yellow}
    />
  );
}
