import { G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function PotteryMotif() {
  return (
    <G>
      <Rect x={50} y={102} width={20} height={13} rx={3} fill={ART_COLORS.violetLight} />
      <Rect x={14} y={95} width={92} height={11} rx={5.5} fill={ART_COLORS.violet} />
      <Stroke d="M46 26C22 18 20 40 32 50M74 26c24-8 26 14 14 24" color={ART_COLORS.orangeDark} width={5.5} />
      <Path d="M44 14h32c-8 20 18 24 18 46q0 20-19 35H45Q26 80 26 60c0-22 26-26 18-46Z" fill={ART_COLORS.orange} />
      <Rect x={39} y={8} width={42} height={9} rx={4.5} fill={ART_COLORS.orangeDark} />
      <Path d="M27.5 52h65q3 9 0 20h-65q-3-11 0-20Z" fill={ART_COLORS.cream} />
      <Stroke d="M32 66l7-8 7 8 7-8 7 8 7-8 7 8 7-8 7 8" color={ART_COLORS.violet} width={3} />
    </G>
  );
}
