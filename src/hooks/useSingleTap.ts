import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores the second press of a double tap, for a control whose target is replaced by the first press. */
export function useSingleTap<Arguments extends unknown[]>(
  onPress: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const lastPressAt = useRef(-Infinity);
  return (...args) => {
    const pressAt = performance.now();
    if (pressAt - lastPressAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressAt.current = pressAt;
    onPress(...args);
  };
}
