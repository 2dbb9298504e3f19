import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../constants/layout';

const SLIDE_DISTANCE = 12;

/** Fades and slides its children in on mount. Reanimated skips the animation under Reduce Motion. */
export function SlideIn(props: Omit<ViewProps, 'style'>) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS })), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return <Animated.View style={style} {...props} />;
}
