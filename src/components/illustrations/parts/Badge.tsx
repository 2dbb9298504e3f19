import { Circle, G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from './Stroke';

const BADGE_STYLES = {
  check: { color: ART_COLORS.green, path: 'M-6 0.5l4 4 8-9' },
  alert: { color: ART_COLORS.red, path: 'M0-7v8M0 7v0.1' },
};

interface BadgeProps {
  kind: keyof typeof BADGE_STYLES;
  x: number;
  y: number;
  scale?: number;
}

export function Badge({ kind, x, y, scale = 1 }: BadgeProps) {
  const { color, path } = BADGE_STYLES[kind];
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={15} fill={color} />
      <Stroke d={path} color={ART_COLORS.paper} width={3.4} />
    </G>
  );
}
