import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

export function ScaleModelMotif() {
  return (
    <G transform="translate(60 60) rotate(40)">
      <Path d="M0-25C30-25 60-19 60-10C60 0 28 9 0 9S-60 0-60-10C-60-19-30-25 0-25Z" fill={ART_COLORS.violet} />
      <Ellipse cy={47} rx={23} ry={7.5} fill={ART_COLORS.violet} />
      <Circle cx={-37} cy={-10} r={8} fill={ART_COLORS.paper} />
      <Circle cx={-37} cy={-10} r={4} fill={ART_COLORS.red} />
      <Circle cx={37} cy={-10} r={8} fill={ART_COLORS.paper} />
      <Circle cx={37} cy={-10} r={4} fill={ART_COLORS.red} />
      <Path d="M-7-44H7Q14-14 3 52Q0 62-3 52Q-14-14-7-44Z" fill={ART_COLORS.violetLight} />
      <Path d="M-7 24H7l-1 7H-6Z" fill={ART_COLORS.paper} />
      <Ellipse cy={-5} rx={5.5} ry={12} fill={ART_COLORS.sky} />
      <Ellipse cx={-14} cy={-47} rx={13} ry={3} fill={ART_COLORS.yellow} />
      <Ellipse cx={14} cy={-47} rx={13} ry={3} fill={ART_COLORS.yellow} />
      <Path d="M-7-44Q-6-54 0-58Q6-54 7-44Z" fill={ART_COLORS.orange} />
    </G>
  );
}
