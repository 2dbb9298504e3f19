import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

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

  return (
    <NavigationContainer ref={navigation} initialState={initialState} theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootNavigator />
        <LinkHandler navigation={navigation} />
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
