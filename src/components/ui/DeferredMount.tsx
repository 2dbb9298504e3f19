import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, which React interrupts for input. Later updates are not deferred. */
export function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
