import { Circle, G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function KnittingMotif() {
  return (
    <G>
      <Stroke d="M22 12l66 96M102 14L24 104" color={ART_COLORS.wood} width={5} />
      <Circle cx={22} cy={12} r={6.5} fill={ART_COLORS.orange} />
      <Circle cx={102} cy={14} r={6.5} fill={ART_COLORS.orange} />
      <Stroke d="M70 96q34 4 36-10t10-10" color={ART_COLORS.violetLight} width={3.5} />
      <Circle cx={58} cy={63} r={37} fill={ART_COLORS.violet} />
      <Stroke
        d="M39 33Q72 50 82 89M51 29Q80 46 89 79M66 29Q86 44 93 65M51 42Q34 48 23 61M60 51Q40 57 26 74M68 61Q46 68 33 86M74 72Q56 78 44 94M78 83Q66 88 59 98"
        color={ART_COLORS.violetLight}
        width={3}
      />
    </G>
  );
}
