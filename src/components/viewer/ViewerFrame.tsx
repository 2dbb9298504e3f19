import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS, getColorVariables } from '../../constants/colors';
import { PaletteContext } from '../../context/PaletteContext';
import { useBackPress } from '../../hooks/useBackPress';
import { useCurrentOverlay } from '../../hooks/useOverlay';
import { DeferredMount } from '../ui/DeferredMount';

const DARK_VARIABLES = vars(getColorVariables(DARK_COLORS));

/** A full-screen overlay that is dark in both color schemes. */
export function ViewerFrame({ children }: { children: ReactNode }) {
  const { progress, closeOverlay } = useCurrentOverlay();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackPress(closeOverlay);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]} onAccessibilityEscape={closeOverlay}>
      <StatusBar style="light" />
      <PaletteContext value={DARK_COLORS}>
        <View role="dialog" aria-label="Photo viewer" className="flex-1" style={DARK_VARIABLES}>
          <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <DeferredMount>{children}</DeferredMount>
          </View>
        </View>
      </PaletteContext>
    </Animated.View>
  );
}
