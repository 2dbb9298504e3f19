import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Paper } from '../parts/Paper';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function ReportDrawing() {
  return (
    <G>
      <G transform="translate(44 44) rotate(-11)">
        <Paper width={88} height={120} radius={8} />
        <TextLines x={13} y={20} widths={[40, 32, 40]} />
        <Rect x={11} y={56} width={50} height={40} rx={6} fill={ART_COLORS.cream} />
      </G>
      <G transform="translate(84 16) rotate(4)">
        <Paper width={104} height={144} radius={8} />
        <Stroke d="M15 17h44" color={ART_COLORS.violet} width={6} />
        <Picture transform="translate(12 28) scale(1.33)" />
        <TextLines x={15} y={98} widths={[44]} />
        <Stroke d="M17 130v-8M31 130v-17M45 130v-11" color={ART_COLORS.violetLight} width={8} />
        <Stroke d="M59 130v-20" color={ART_COLORS.violet} width={8} />
      </G>
      <G transform="translate(184 128)">
        <Path d="M-14 10l-6 30 11-4 7 8 4-30ZM14 10l7 29-11-3-6 8-6-30Z" fill={ART_COLORS.orange} />
        <Circle r={21} fill={ART_COLORS.yellow} />
        <Path d="M0-12l3.6 7.5 8.2 1.1-6 5.7 1.5 8.2L0 6.6l-7.3 3.9 1.5-8.2-6-5.7 8.2-1.1Z" fill={ART_COLORS.paper} />
      </G>
      <Sparkle x={210} y={24} />
    </G>
  );
}
