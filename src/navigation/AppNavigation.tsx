import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkHandler } from './LinkHandler';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useColors } from '../hooks/useColors';

export function AppNavigation({ children }: { children: ReactNode }) {
  const navigation = useNavigationContainerRef<StackParamList>();
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootNavigator />
        <LinkHandler navigation={navigation} />
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
