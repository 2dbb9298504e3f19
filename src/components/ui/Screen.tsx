import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredMount } from './DeferredMount';
import { ToastStack } from './ToastStack';
import { ScreenLayoutContext } from '../../context/ScreenLayoutContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** A control that floats over the bottom right of the content, beneath any toast. */
  floatingAction?: ReactNode;
  /** The tab bar beneath the screen covers the bottom inset. */
  isTab?: boolean;
  /** The content extends under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, floatingAction, isTab, isEdgeToEdge, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const safeBottom = isTab ? 0 : insets.bottom;
  const footerHeight = footer ? footerSize.height : 0;
  const bottomInset = footer ? 0 : safeBottom;
  const layout = useMemo(() => ({ footerHeight, bottomInset }), [footerHeight, bottomInset]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isEdgeToEdge ? 0 : insets.top }}>
      {header}
      <ScreenLayoutContext value={layout}>
        <View className="flex-1">{children}</View>
      </ScreenLayoutContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: safeBottom }}>
          <View className="bg-background" style={{ paddingBottom: safeBottom }}>
            <View onLayout={handleFooterLayout}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
      <KeyboardStickyView
        offset={{ opened: safeBottom }}
        style={[styles.floatingLayer, { bottom: safeBottom + footerHeight }]}
      >
        {isFocused && (
          <DeferredMount>
            <ToastStack />
          </DeferredMount>
        )}
        {floatingAction ? <View className="mb-4 mr-5 self-end">{floatingAction}</View> : null}
      </KeyboardStickyView>
    </View>
  );
}

/** A row of buttons for the `footer` of a screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-2 border-t border-border px-4 py-3">{children}</View>;
}

const styles = StyleSheet.create({
  floatingLayer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
