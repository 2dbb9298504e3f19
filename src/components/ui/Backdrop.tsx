import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBackPress } from '../../hooks/useBackPress';
import { useCurrentOverlay } from '../../hooks/useOverlay';

interface BackdropProps {
  /** Called for a press on the backdrop, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  isTransparent?: boolean;
  /** Content that fades with the backdrop. */
  children?: ReactNode;
}

export function Backdrop({ onDismiss, isTransparent, children }: BackdropProps) {
  const { progress } = useCurrentOverlay();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackPress(onDismiss);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} onAccessibilityEscape={onDismiss}>
      <Pressable
        role="button"
        aria-label="Close"
        className={`absolute inset-0 ${isTransparent ? '' : 'bg-scrim'}`}
        onPress={onDismiss}
      />
      {children}
    </Animated.View>
  );
}
