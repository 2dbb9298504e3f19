import { G, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Paper } from './Paper';
import { Stroke } from './Stroke';
import { TextLines } from './TextLines';

/** A 54 x 92 phone that shows a project's text. The origin is its top-left corner. */
export function Phone({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Paper width={54} height={92} radius={11} />
      <Stroke d="M22 7h10" color={ART_COLORS.violet} width={3} />
      <Rect x={7} y={17} width={40} height={14} rx={5} fill={ART_COLORS.violetLight} />
      <TextLines x={9} y={42} widths={[36, 30, 20]} />
      <Rect x={7} y={75} width={40} height={10} rx={5} fill={ART_COLORS.violet} />
    </G>
  );
}
