import { Circle, G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Magnifier } from '../parts/Magnifier';
import { Paper } from '../parts/Paper';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function NoResultsDrawing() {
  return (
    <G>
      <G transform="translate(36 50) rotate(-11)">
        <Paper width={80} height={108} />
        <TextLines x={14} y={20} widths={[40, 30, 36]} />
      </G>
      <G transform="translate(70 22) rotate(4)">
        <Paper width={92} height={124} />
        <TextLines x={15} y={20} widths={[56, 32]} />
      </G>
      <Magnifier transform="translate(146 100)" />
      <Stroke d="M136 92a10.5 10.5 0 1 1 16 9q-5.5 3-5.5 7" color={ART_COLORS.violet} width={6} />
      <Circle cx={146.5} cy={119} r={3.8} fill={ART_COLORS.violet} />
    </G>
  );
}
