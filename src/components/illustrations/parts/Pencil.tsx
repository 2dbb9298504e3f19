import { G, Path, Rect } from 'react-native-svg';

import { ART_COLORS } from '../illustrationColors';

/** A vertical pencil, 104 long. The origin is its tip. */
export function Pencil({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M0 0l-6.5-17h13Z" fill={ART_COLORS.cream} />
      <Path d="M0 1l-2.7-7h5.4Z" fill={ART_COLORS.slate} />
      <Rect x={-6.5} y={-104} width={13} height={20} rx={4} fill={ART_COLORS.pink} />
      <Rect x={-6.5} y={-90} width={13} height={73} fill={ART_COLORS.yellow} />
      <Rect x={2} y={-90} width={4.5} height={73} fill={ART_COLORS.yellowDark} />
      <Rect x={-6.5} y={-93} width={13} height={6} fill={ART_COLORS.grayLight} />
    </G>
  );
}
