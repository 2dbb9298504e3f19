import { G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../../hooks/useColors';

const GRID_PATH =
  'M36 44v134M64 44v134M92 44v134M120 44v134M148 44v134M176 44v134M204 44v134M8 70h224M8 97h224M8 124h224M8 151h224';

/** The themed background that all drawings share. */
export function CuttingMat() {
  const colors = useColors();
  return (
    <G>
      <Rect x={8} y={44} width={224} height={134} rx={20} fill={colors['accent-tint']} />
      <Path d={GRID_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.14} />
    </G>
  );
}
