import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkHandler } from './LinkHandler';
import { RootNavigator } from './RootNavigator';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useColors } from '../hooks/useColors';

export function AppNavigation({ children }: { children: ReactNode }) {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <RootNavigator />
        <LinkHandler />
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
