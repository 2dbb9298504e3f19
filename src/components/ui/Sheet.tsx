import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Backdrop } from './Backdrop';
import { useConfirmDiscard } from './ConfirmDialog';
import { DeferredMount } from './DeferredMount';
import { Text } from './Text';
import { GUTTER } from '../../constants/layout';
import { useCurrentOverlay } from '../../hooks/useOverlay';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  description?: string;
  /** Dismissing the sheet, or following a link, then asks first. */
  hasUnsavedChanges?: boolean;
  /** Called when the user dismisses the sheet, and not when its content closes it. With it, a link leaves the sheet open. */
  onDismiss?: () => void;
  /** Stays visible beneath the scrolling content. */
  footer?: ReactNode;
  /** `children` is a virtualized list, which does its own scrolling. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Render it in a component passed to `openOverlay`. */
export function Sheet({ title, description, hasUnsavedChanges, onDismiss, footer, hasList, children }: SheetProps) {
  const { progress, closeOverlay, setStatus } = useCurrentOverlay();
  const confirmDiscard = useConfirmDiscard();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const dragOffset = useSharedValue(0);

  const uneditedStatus = onDismiss ? 'prompt' : 'default';
  const status = hasUnsavedChanges ? 'unsaved' : uneditedStatus;
  useEffect(() => setStatus(status), [status, setStatus]);

  function dismissSheet() {
    closeOverlay();
    onDismiss?.();
  }
  const requestDismiss = () => (hasUnsavedChanges ? confirmDiscard(dismissSheet) : dismissSheet());

  const panGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(requestDismiss);
      dragOffset.set(withTiming(0));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));
  // keyboardOffset is the negated keyboard height.
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(insets.bottom, -keyboardOffset.get()) }));

  return (
    <>
      <Backdrop onDismiss={requestDismiss} />
      <Animated.View style={[styles.container, { top: insets.top + GUTTER }, slideStyle]}>
        <View
          role="dialog"
          aria-label={title}
          className="shrink rounded-t-sheet border-t border-border bg-sheet"
          onAccessibilityEscape={requestDismiss}
        >
          <GestureDetector gesture={panGesture}>
            <View collapsable={false} className="items-center gap-3 px-4 pb-3 pt-2.5">
              <View className="h-1 w-11 rounded-full bg-border" />
              <Text role="heading" variant="title" className="text-center">
                {title}
              </Text>
            </View>
          </GestureDetector>
          {hasList ? (
            <View className="shrink" style={{ height: windowHeight * 0.6 }}>
              <DeferredMount>{children}</DeferredMount>
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName={`gap-3 px-4 ${footer ? '' : 'pb-3'}`}
            >
              {description ? (
                <Text color="secondary" className="text-center">
                  {description}
                </Text>
              ) : null}
              <DeferredMount>{children}</DeferredMount>
            </ScrollView>
          )}
          {footer ? <View className="flex-row gap-2 px-4 py-3">{footer}</View> : null}
          <Animated.View style={spacerStyle} />
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
