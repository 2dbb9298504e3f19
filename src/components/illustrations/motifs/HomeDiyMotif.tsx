import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function HomeDiyMotif() {
  return (
    <G>
      <Rect x={22} y={18} width={12} height={24} rx={2} fill={ART_COLORS.orange} />
      <Path d="M16 52L54 18l38 34v46q0 6-6 6H22q-6 0-6-6Z" fill={ART_COLORS.paper} />
      <Path d="M16 52L54 18l6 5v81H22q-6 0-6-6Z" fill={ART_COLORS.yellow} />
      <Stroke d="M16 52v46q0 6 6 6h64q6 0 6-6V52" color={ART_COLORS.violet} />
      <Stroke d="M8 57L54 16l46 41" color={ART_COLORS.violet} width={8} />
      <Path d="M28 104V80a10 10 0 0 1 20 0v24Z" fill={ART_COLORS.violet} />
      <Circle cx={54} cy={46} r={8} fill={ART_COLORS.sky} stroke={ART_COLORS.violet} strokeWidth={2} />
      <Stroke d="M104 72h9v16H86v8" color={ART_COLORS.gray} width={4} />
      <Rect x={60} y={63} width={47} height={18} rx={6} fill={ART_COLORS.orange} />
      <Stroke d="M86 98v14" color={ART_COLORS.violetLight} width={9} />
    </G>
  );
}
