import { Ellipse, G, Path } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Stroke } from '../parts/Stroke';

export function ErrorDrawing() {
  return (
    <G>
      <Path d="M112 140q20-9 48-6t36 11q6 9-16 11t-30 6t-34-2q-26-2-22-10q2-6 18-10Z" fill={ART_COLORS.orange} />
      <Ellipse cx={205} cy={162} rx={8} ry={3.5} fill={ART_COLORS.orange} />
      <Stroke d="M156 142q12 0 20 4" color={ART_COLORS.cream} width={3} />
      <G transform="translate(86 98) rotate(14)">
        <Path d="M38-40H-38a13 40 0 0 0 0 80H38Z" fill={ART_COLORS.paper} stroke={ART_COLORS.violet} strokeWidth={2} />
        <Path d="M20-40H-22a13 40 0 0 0 0 80H20a13 40 0 0 1 0-80Z" fill={ART_COLORS.violet} />
        <Path d="M-1 0q-9-9-16-9a9 9 0 0 0 0 18q7 0 16-9Z" fill={ART_COLORS.paper} />
        <Ellipse cx={38} rx={15} ry={40} fill={ART_COLORS.grayLight} stroke={ART_COLORS.violet} strokeWidth={2} />
        <Ellipse cx={38} rx={10} ry={33} fill={ART_COLORS.orangeDark} />
      </G>
      <Path d="M112 110q18-8 27 6t15 22l-42 8q-8-18 0-36Z" fill={ART_COLORS.orange} />
      <Badge kind="alert" x={180} y={48} scale={1.5} />
    </G>
  );
}
