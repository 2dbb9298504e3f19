import { Circle, G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Badge } from '../parts/Badge';
import { Cloud } from '../parts/Cloud';
import { Phone } from '../parts/Phone';
import { Stroke } from '../parts/Stroke';

export function OfflineDrawing() {
  return (
    <G>
      <Cloud transform="translate(144 58) scale(1.3)" />
      <Stroke d="M119 60a32 32 0 0 1 44 0M129 71a18 18 0 0 1 24 0" color={ART_COLORS.gray} width={5.5} />
      <Circle cx={141} cy={82} r={4} fill={ART_COLORS.gray} />
      <Stroke d="M123 44l38 40" color={ART_COLORS.paper} width={12} />
      <Stroke d="M123 44l38 40" color={ART_COLORS.orange} width={5} />
      <Phone transform="translate(32 76) rotate(-8)" />
      <Badge kind="check" x={96} y={152} />
      <Stroke d="M122 152h5M138 151l5-1M153 145l4-4M163 130l1-5" color={ART_COLORS.violetLight} width={4} />
    </G>
  );
}
