import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Paper } from '../parts/Paper';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { TextLines } from '../parts/TextLines';

export function PhotosDrawing() {
  return (
    <G>
      <G transform="translate(28 52) rotate(-13)">
        <Paper width={84} height={88} radius={8} />
        <Rect x={8} y={8} width={68} height={54} rx={6} fill={ART_COLORS.cream} />
        <Path d="M26 18h16q-4 8 4 15q8 12-4 22H26q-12-10-4-22q8-7 4-15Z" fill={ART_COLORS.orange} />
        <TextLines x={12} y={75} widths={[36]} />
      </G>
      <G transform="translate(98 16) rotate(8)">
        <Paper width={98} height={96} radius={8} />
        <Picture transform="translate(8 8) scale(1.37)" />
        <TextLines x={12} y={82} widths={[44]} />
      </G>
      <G transform="translate(112 110)">
        <Rect x={3} y={5} width={94} height={60} rx={13} fill={ART_COLORS.shadow} />
        <Rect x={10} y={-5} width={13} height={9} rx={3} fill={ART_COLORS.orange} />
        <Rect x={30} y={-10} width={34} height={24} rx={8} fill={ART_COLORS.violet} />
        <Rect width={94} height={60} rx={13} fill={ART_COLORS.violet} />
        <Rect y={20} width={94} height={22} fill={ART_COLORS.violetLight} />
        <Circle cx={47} cy={30} r={22} fill={ART_COLORS.paper} />
        <Circle cx={47} cy={30} r={16} fill={ART_COLORS.ink} />
        <Circle cx={47} cy={30} r={9} fill={ART_COLORS.blue} />
        <Circle cx={42} cy={25} r={3.5} fill={ART_COLORS.paper} />
        <Circle cx={81} cy={11} r={4} fill={ART_COLORS.yellow} />
      </G>
      <Sparkle x={212} y={98} />
      <Sparkle x={74} y={20} scale={0.7} />
    </G>
  );
}
