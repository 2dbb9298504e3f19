import './global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from './constants/fonts';
import { PaletteContext } from './context/PaletteContext';
import { StoresContext } from './context/StoresContext';
import { useSystemPalette } from './hooks/useColors';
import { useLaunch } from './hooks/useLaunch';
import { AppNavigation } from './navigation/AppNavigation';
import { LaunchErrorScreen } from './screens/LaunchErrorScreen';
import type { Services } from './services/Services';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above the screens, with access to the stores, navigation and overlays. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const palette = useSystemPalette();
  const { launch, retryLaunch } = useLaunch(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = launch.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaletteContext value={palette}>
            <StatusBar style="auto" />
            {isReady && launch.status === 'failed' && <LaunchErrorScreen error={launch.error} onRetry={retryLaunch} />}
            {isReady && launch.status === 'ready' && (
              <StoresContext value={launch.stores}>
                <AppNavigation>{children}</AppNavigation>
              </StoresContext>
            )}
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
