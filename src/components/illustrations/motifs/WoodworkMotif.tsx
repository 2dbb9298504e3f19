import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function WoodworkMotif() {
  return (
    <G>
      <Rect x={4} y={84} width={112} height={22} rx={5} fill={ART_COLORS.wood} />
      <Stroke d="M12 92h34q10 0 16 3t18 0t28-3M20 99h26M88 100h16" color={ART_COLORS.woodDark} width={1.8} />
      <Path d="M16 70q10-14 4-28q-8-3-4-8q14-5 20 6q2 16 10 30Z" fill={ART_COLORS.orange} />
      <Stroke d="M97 70V60" color={ART_COLORS.orange} width={7} />
      <Circle cx={97} cy={56} r={8.5} fill={ART_COLORS.orange} />
      <Stroke d="M70 68L46 32" color={ART_COLORS.gray} width={7} />
      <Stroke d="M60 45l5-4" color={ART_COLORS.yellowDark} width={6} />
      <Path d="M10 84v-9q0-6 7-6h18c14 0 14-15 27-15s14 15 28 15h14q7 0 7 7v8Z" fill={ART_COLORS.violet} />
      <Circle cx={62} cy={68} r={5} fill={ART_COLORS.paper} />
      <Stroke d="M77 54C70 36 76 16 92 16c17 0 17 23 2 23c-9 0-9-12-1-12" color={ART_COLORS.wood} width={5} />
    </G>
  );
}
