import { Circle, G } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';
import { Stroke } from './Stroke';

/** A magnifying glass with an opaque lens of radius 33. The origin is the center of the lens. */
export function Magnifier({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Stroke d="M25 25l12 12" color={ART_COLORS.gray} width={8} />
      <Stroke d="M37 37l20 20" color={ART_COLORS.orange} width={14} />
      <Circle r={36} fill={ART_COLORS.sky} stroke={ART_COLORS.violet} strokeWidth={7} />
      <Stroke d="M-26-7A27 27 0 0 1-11-24.5" color={ART_COLORS.paper} width={3.5} />
    </G>
  );
}
