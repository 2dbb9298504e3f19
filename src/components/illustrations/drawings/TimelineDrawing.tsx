import { Circle, G, Path } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Paper } from '../parts/Paper';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function TimelineDrawing() {
  return (
    <G>
      <Stroke d="M42 62v90" color={ART_COLORS.violetLight} width={3} />
      <Circle cx={42} cy={62} r={7} fill={ART_COLORS.paper} stroke={ART_COLORS.violet} strokeWidth={4} />
      <Circle cx={42} cy={110} r={6} fill={ART_COLORS.violetLight} />
      <Circle cx={42} cy={152} r={6} fill={ART_COLORS.violetLight} />
      <G transform="translate(62 24)">
        <Paper width={132} height={58} />
        <Picture transform="translate(9 9) scale(0.9)" />
        <TextLines x={74} y={18} widths={[44, 36, 22]} />
      </G>
      <G transform="translate(62 94)">
        <Paper width={112} height={32} />
        <Badge kind="check" x={17} y={16} scale={0.54} />
        <TextLines x={34} y={16} widths={[52]} />
      </G>
      <G transform="translate(62 137)">
        <Paper width={84} height={30} />
        <Circle cx={17} cy={15} r={8} fill={ART_COLORS.yellow} />
        <TextLines x={34} y={15} widths={[34]} />
      </G>
      <G transform="translate(192 140) rotate(12)">
        <Stroke d="M0-28v-7M-6-36H6M21-22l3-3" color={ART_COLORS.orange} width={6} />
        <Circle r={26} fill={ART_COLORS.paper} stroke={ART_COLORS.orange} strokeWidth={6} />
        <Path d="M0 0v-18A18 18 0 0 1 15.6 9Z" fill={ART_COLORS.yellow} />
        <Stroke d="M0 0l13 7.5" color={ART_COLORS.violet} width={3} />
        <Circle r={3.5} fill={ART_COLORS.violet} />
      </G>
      <Sparkle x={212} y={22} />
    </G>
  );
}
