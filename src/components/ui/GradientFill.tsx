import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT } from '../../constants/colors';

/** Fills its parent with the primary gradient. The parent clips it with `overflow-hidden`. */
export const GradientFill = memo(function GradientFill() {
  return (
    <LinearGradient
      {...PRIMARY_GRADIENT}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
});
