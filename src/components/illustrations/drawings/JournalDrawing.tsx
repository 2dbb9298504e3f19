import { G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Paintbrush } from '../parts/Paintbrush';
import { Paper } from '../parts/Paper';
import { Pencil } from '../parts/Pencil';
import { Picture } from '../parts/Picture';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function JournalDrawing() {
  return (
    <G>
      <G transform="translate(68 32) rotate(-7)">
        <Rect x={-5} y={3} width={106} height={132} rx={13} fill={ART_COLORS.violet} />
        <Path d="M66 124h13v24l-6.5-5-6.5 5Z" fill={ART_COLORS.pink} />
        <Paper width={96} height={128} />
        <Stroke d="M-8 22H6M-8 43H6M-8 64H6M-8 85H6M-8 106H6" color={ART_COLORS.violetLight} width={5} />
        <Picture transform="translate(18 17) scale(1.1)" />
        <Rect x={37} y={9} width={30} height={11} rx={1.5} fill={ART_COLORS.yellow} transform="rotate(3)" />
        <TextLines x={21} y={79} widths={[60, 40]} />
        <Badge kind="check" x={26} y={109} scale={0.54} />
        <TextLines x={42} y={109} widths={[36]} />
      </G>
      <Pencil transform="translate(188 160) rotate(15)" />
      <Paintbrush transform="translate(53 164) rotate(-14) scale(0.9)" />
      <Sparkle x={188} y={24} />
      <Sparkle x={203} y={13} scale={0.55} />
    </G>
  );
}
