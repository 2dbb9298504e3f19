import { G, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Paper } from '../parts/Paper';
import { Pencil } from '../parts/Pencil';
import { Picture } from '../parts/Picture';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function GeneralMotif() {
  return (
    <G>
      <G transform="translate(20 16) rotate(-6)">
        <Rect x={-4} y={2} width={75} height={95} rx={11} fill={ART_COLORS.violet} />
        <Paper width={68} height={92} radius={8} />
        <Stroke d="M-6 18H4M-6 37H4M-6 56H4M-6 75H4" color={ART_COLORS.violetLight} width={4.5} />
        <Picture transform="translate(12 11) scale(0.8)" />
        <TextLines x={15} y={59} widths={[42]} />
        <Badge kind="check" x={19} y={76} scale={0.44} />
        <TextLines x={32} y={76} widths={[22]} />
      </G>
      <Pencil transform="translate(90 110) rotate(15) scale(0.8)" />
    </G>
  );
}
