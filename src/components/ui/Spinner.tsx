import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { useColors } from '../../hooks/useColors';

export function Spinner({ label, color = 'accent' }: { label: string; color?: ColorName }) {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} />;
}
