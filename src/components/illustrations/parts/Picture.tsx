import { Circle, G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

/** A 60 x 44 photo of a model sailboat. The origin is its top-left corner. */
export function Picture({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect width={60} height={44} rx={6} fill={ART_COLORS.sky} />
      <Circle cx={49} cy={11} r={5} fill={ART_COLORS.yellow} />
      <Path d="M29 5v23H13Z" fill={ART_COLORS.violet} />
      <Path d="M32 11l11 17H32Z" fill={ART_COLORS.paper} />
      <Path d="M13 30h33l-6 8H19Z" fill={ART_COLORS.orange} />
      <Path d="M0 37q7.5-3 15 0t15 0t15 0t15 0v1a6 6 0 0 1-6 6H6a6 6 0 0 1-6-6Z" fill={ART_COLORS.blue} />
    </G>
  );
}
