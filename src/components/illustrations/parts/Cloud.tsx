import { G, Path } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

/** A 104 x 62 cloud. The origin is its center. */
export function Cloud({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M-32 30a20 20 0 0 1-3-39.8A29 29 0 0 1 20-15A23 23 0 1 1 30 30Z"
        fill={ART_COLORS.paper}
        stroke={ART_COLORS.violet}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
