import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function SewingMotif() {
  return (
    <G>
      <Rect x={22} y={24} width={48} height={68} fill={ART_COLORS.violet} />
      <Stroke d="M23 40l46-7M23 51l46-7M23 62l46-7M23 73l46-7M23 84l46-7" color={ART_COLORS.violetLight} width={2.5} />
      <Rect x={13} y={14} width={66} height={14} rx={6} fill={ART_COLORS.wood} />
      <Rect x={13} y={89} width={66} height={14} rx={6} fill={ART_COLORS.wood} />
      <Path d="M86 82L98 16c2-9 13-7 11 2ZM102 17l-2 11 2 0.5 4-11Z" fill={ART_COLORS.gray} fillRule="evenodd" />
      <Stroke d="M70 55C90 52 78 22 102 22q14 2 11 22" color={ART_COLORS.violetLight} width={2.5} />
      <Circle cx={88} cy={94} r={18} fill={ART_COLORS.orange} />
      <Circle cx={88} cy={94} r={13} fill={ART_COLORS.yellow} />
      <Stroke d="M84 90l8 8M92 90l-8 8" color={ART_COLORS.orangeDark} width={3} />
    </G>
  );
}
