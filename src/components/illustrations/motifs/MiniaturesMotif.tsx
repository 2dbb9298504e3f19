import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function MiniaturesMotif() {
  return (
    <G>
      <Path d="M24 101v6a36 10 0 0 0 72 0v-6Z" fill={ART_COLORS.slate} />
      <Ellipse cx={60} cy={101} rx={36} ry={10} fill={ART_COLORS.green} />
      <Path d="M46 46h28l10 46H36Z" fill={ART_COLORS.red} />
      <Stroke d="M53 78l-3 20M67 78l3 20" color={ART_COLORS.gray} width={10} />
      <Stroke d="M46 52l-9 12-11-1" color={ART_COLORS.gray} width={9} />
      <Rect x={44} y={44} width={32} height={40} rx={9} fill={ART_COLORS.violet} />
      <Rect x={44} y={68} width={32} height={5} fill={ART_COLORS.yellow} />
      <Path d="M21 54V17l4-8 4 8v37Z" fill={ART_COLORS.gray} />
      <Stroke d="M16 55h18M25 55v16" color={ART_COLORS.yellowDark} width={4.5} />
      <Path d="M57 18C55 0 80 0 83 16Q72 10 65 19Z" fill={ART_COLORS.red} />
      <Path d="M46 30a14 14 0 0 1 28 0v13q-14 8-28 0Z" fill={ART_COLORS.gray} />
      <Stroke d="M52 31h16M60 31v9" color={ART_COLORS.ink} width={3.5} />
      <Path
        d="M70 52l16-5 16 5v14q0 14-16 21q-16-7-16-21Z"
        fill={ART_COLORS.paper}
        stroke={ART_COLORS.yellowDark}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d="M86 55l8 11-8 11-8-11Z" fill={ART_COLORS.violet} />
    </G>
  );
}
