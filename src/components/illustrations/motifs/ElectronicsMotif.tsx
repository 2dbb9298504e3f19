import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from '../parts/Stroke';

export function ElectronicsMotif() {
  return (
    <G>
      <Rect x={8} y={18} width={104} height={86} rx={13} fill={ART_COLORS.green} />
      <Stroke
        d="M36 54H24V40M36 70H22M84 70h14v16M52 86v9H30M68 86v9h14M52 38V28H38"
        color={ART_COLORS.greenLight}
        width={2.5}
      />
      <Stroke d="M50 38v48M60 38v48M70 38v48M36 53h48M36 62h48M36 71h48" color={ART_COLORS.paper} width={4} />
      <Rect x={40} y={42} width={40} height={40} rx={7} fill={ART_COLORS.ink} />
      <Path d="M63 49L51 64h8l-2 11 12-15h-8Z" fill={ART_COLORS.yellow} />
      <Circle cx={24} cy={37} r={4} fill={ART_COLORS.yellow} />
      <Circle cx={20} cy={70} r={4} fill={ART_COLORS.yellow} />
      <Circle cx={98} cy={89} r={4} fill={ART_COLORS.yellow} />
      <Circle cx={27} cy={95} r={4} fill={ART_COLORS.yellow} />
      <Stroke d="M92 34v16M100 34v16" color={ART_COLORS.paper} width={2.5} />
      <Path d="M86 31V17a10 10 0 0 1 20 0v14h2v5H84v-5Z" fill={ART_COLORS.red} />
      <Stroke d="M92 24v-7q0-3 2-4" color={ART_COLORS.paper} width={2.5} />
    </G>
  );
}
