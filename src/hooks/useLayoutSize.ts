import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns the measured size of a view, and the `onLayout` handler to give it. */
export function useLayoutSize(initialSize: Size = { width: 0, height: 0 }): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another can report an empty layout.
    if (layout.width === 0) return;
    setSize((current) => (current.width === layout.width && current.height === layout.height ? current : layout));
  }, []);
  return [size, handleLayout];
}
