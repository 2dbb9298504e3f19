import { G, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Paper } from '../parts/Paper';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { TextLines } from '../parts/TextLines';

export function BackupDrawing() {
  return (
    <G>
      <Rect x={62} y={86} width={116} height={24} rx={6} fill={ART_COLORS.violetDark} />
      <G transform="translate(64 36) rotate(-10)">
        <Paper width={62} height={80} radius={8} />
        <TextLines x={12} y={16} widths={[34, 26, 30, 20]} />
      </G>
      <G transform="translate(112 28) rotate(9)">
        <Paper width={70} height={80} radius={8} />
        <Picture transform="translate(7 7) scale(0.93)" />
      </G>
      <Rect x={61} y={104} width={124} height={66} rx={12} fill={ART_COLORS.shadow} />
      <Rect x={58} y={98} width={124} height={67} rx={12} fill={ART_COLORS.violet} />
      <Rect x={58} y={104} width={124} height={12} fill={ART_COLORS.violetDark} />
      <Rect x={51} y={92} width={138} height={19} rx={7} fill={ART_COLORS.violetLight} />
      <Rect x={97} y={127} width={46} height={22} rx={6} fill={ART_COLORS.paper} />
      <TextLines x={108} y={138} widths={[24]} />
      <Sparkle x={204} y={26} />
      <Sparkle x={42} y={26} scale={0.6} />
    </G>
  );
}
