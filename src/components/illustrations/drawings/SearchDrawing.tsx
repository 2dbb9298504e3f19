import { G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Magnifier } from '../parts/Magnifier';
import { Paper } from '../parts/Paper';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function SearchDrawing() {
  return (
    <G>
      <G transform="translate(44 32) rotate(-6)">
        <Paper width={100} height={128} />
        <Picture transform="translate(12 13) scale(0.8)" />
        <TextLines x={70} y={18} widths={[16, 12]} />
        <TextLines x={15} y={64} widths={[66, 54, 62, 68, 40]} />
        <Stroke d="M30 86h24" color={ART_COLORS.yellow} width={7} />
      </G>
      <Magnifier transform="translate(150 94)" />
      <Stroke d="M139 80h28M133 110h24" color={ART_COLORS.paper} width={6} />
      <Stroke d="M132 95h36" color={ART_COLORS.yellowDark} width={11} />
      <Sparkle x={188} y={26} />
      <Sparkle x={204} y={15} scale={0.55} />
    </G>
  );
}
