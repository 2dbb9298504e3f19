import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Paper } from '../parts/Paper';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { TextLines } from '../parts/TextLines';

export function VoiceDrawing() {
  return (
    <G>
      <G transform="translate(128 26) rotate(5)">
        <Paper width={90} height={66} radius={14} />
        <TextLines x={16} y={18} widths={[58, 42]} />
        <Badge kind="check" x={20} y={47} scale={0.5} />
        <TextLines x={35} y={47} widths={[34]} />
      </G>
      <Stroke d="M42 88a36 36 0 0 0 72 0M78 125v28M58 156h40" color={ART_COLORS.violetLight} width={7} />
      <Rect x={54} y={22} width={48} height={90} rx={24} fill={ART_COLORS.violet} />
      <Path d="M55 70V46a23 23 0 0 1 46 0v24Z" fill={ART_COLORS.paper} stroke={ART_COLORS.violet} strokeWidth={2} />
      <Stroke d="M71 38h14M66 48h24M66 58h24" color={ART_COLORS.grayLight} width={4.5} />
      <Circle cx={78} cy={88} r={6} fill={ART_COLORS.pink} />
      <Stroke d="M136 131v6M160 116v36M184 121v26M208 131v6" color={ART_COLORS.orange} width={6} />
      <Stroke d="M148 124v20M172 127v14M196 127v14" color={ART_COLORS.yellow} width={6} />
      <Sparkle x={32} y={24} scale={0.8} />
    </G>
  );
}
