import { G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

/** A vertical brush, 112 long. The origin is the end of its handle. */
export function Paintbrush({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-2.5-2a2.5 2.5 0 0 0 5 0Q7-48 5-72H-5Q-7-48-2.5-2Z" fill={ART_COLORS.orange} />
      <Path d="M-4.5-85C-12-95-3-102 1-112C7-103 11-94 4.5-85Z" fill={ART_COLORS.wood} />
      <Path d="M-6.3-98Q-3-104 1-112Q7-103 7.6-96Q3-94 1-97T-6.3-98Z" fill={ART_COLORS.violetLight} />
      <Rect x={-5.5} y={-86} width={11} height={16} rx={2} fill={ART_COLORS.gray} />
    </G>
  );
}
