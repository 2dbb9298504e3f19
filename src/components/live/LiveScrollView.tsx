import { createContext, useCallback, useContext, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ITEM_MARGIN = 12;

type ViewRef = ComponentRef<typeof View>;

const ScrollToItemContext = createContext<((item: ViewRef) => void) | null>(null);

/** Scrolls into view if it is added to a `LiveScrollView` that is already shown. */
export function LiveItem(props: ViewProps) {
  const itemRef = useRef<ViewRef>(null);
  const scrollToItem = useContext(ScrollToItemContext);
  useEffect(() => {
    if (itemRef.current) scrollToItem?.(itemRef.current);
  }, [scrollToItem]);
  return <View ref={itemRef} collapsable={false} {...props} />;
}

interface LiveScrollViewProps {
  onOffsetChange: (offset: number) => void;
  children: ReactNode;
}

/** Ends above the composer, with or without the keyboard. */
export function LiveScrollView({ onOffsetChange, children }: LiveScrollViewProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewRef>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const isMounted = useRef(false);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  // Runs after the effects of the initial items, which therefore do not scroll.
  useEffect(() => {
    isMounted.current = true;
  }, []);

  const scrollToItem = useCallback(
    (item: ViewRef) => {
      const content = contentRef.current;
      if (!isMounted.current || content === null) return;
      item.measureLayout(content, (_left, top, _width, height) => {
        const minOffset = top + height + ITEM_MARGIN - viewport.current.height;
        const y = Math.min(top - ITEM_MARGIN, Math.max(minOffset, viewport.current.offset));
        // The native scroll view clamps y to its content size, which includes the item only after the next frame.
        requestAnimationFrame(() => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }));
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      style={{ marginBottom: Math.max(0, keyboardHeight - insets.bottom) }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
        onOffsetChange(nativeEvent.contentOffset.y);
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-3 pt-1">
        <ScrollToItemContext value={scrollToItem}>{children}</ScrollToItemContext>
      </View>
    </ScrollView>
  );
}
