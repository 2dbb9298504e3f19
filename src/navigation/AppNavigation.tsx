import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { getInitialState } from './getInitialState';
import { LinkHandler } from './LinkHandler';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useColors } from '../hooks/useColors';
import { useStores } from '../hooks/useStores';

export function AppNavigation({ children }: { children: ReactNode }) {
  const navigation = useNavigationContainerRef<StackParamList>();
  const stores = useStores();
  const [initialState] = useState(() => getInitialState(stores));
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const routeCount = useRef(initialState.routes.length);

  function dismissUndoOnPush(state: NavigationState | undefined) {
    const newRouteCount = state?.routes.length ?? 0;
    if (newRouteCount > routeCount.current) stores.toastStore.dismissUndo();
    routeCount.current = newRouteCount;
  }

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={dismissUndoOnPush}
    >
      <OverlayHost>
        <RootNavigator />
        <LinkHandler navigation={navigation} />
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
