import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';

import { DeferredMount } from '../components/ui/DeferredMount';

/**
 * Lets a screen's transition start in the frame of the tap, and renders the screen while it runs. The screens of the
 * launch mount at once: they replace the splash screen, and a restored form must be able to refuse the launch link.
 */
export function DeferredScreen({ children }: { children: ReactNode }) {
  const container = useContext(NavigationContainerRefContext);
  const [isAfterLaunch] = useState(() => container?.isReady());
  return isAfterLaunch ? <DeferredMount>{children}</DeferredMount> : children;
}
