import { G, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

interface PaperProps {
  width: number;
  height: number;
  radius?: number;
}

/** An outlined sheet with a flat shadow. The origin is its top-left corner. */
export function Paper({ width, height, radius = 10 }: PaperProps) {
  return (
    <G>
      <Rect x={3} y={5} width={width} height={height} rx={radius} fill={ART_COLORS.shadow} />
      <Rect
        width={width}
        height={height}
        rx={radius}
        fill={ART_COLORS.paper}
        stroke={ART_COLORS.violet}
        strokeWidth={2}
      />
    </G>
  );
}
