import { G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Cloud } from '../parts/Cloud';
import { Phone } from '../parts/Phone';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function SyncDrawing() {
  return (
    <G>
      <Phone transform="translate(26 80) rotate(-7)" />
      <Phone transform="translate(161 73) rotate(7)" />
      <Cloud transform="translate(120 44)" />
      <Stroke d="M100 116q20-16 40 0M140 106v10h-10" color={ART_COLORS.violetLight} width={4.5} />
      <Stroke d="M140 136q-20 16-40 0M100 146v-10h10" color={ART_COLORS.orange} width={4.5} />
      <Sparkle x={186} y={22} />
      <Sparkle x={56} y={26} scale={0.6} />
    </G>
  );
}
