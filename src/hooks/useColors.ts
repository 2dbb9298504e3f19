import { useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Palette } from '../constants/colors';
import { PaletteContext } from '../context/PaletteContext';

/** Returns token values for props that take no class name, such as SVG fills. */
export function useColors(): Palette {
  return useContext(PaletteContext);
}

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Returns the palette of the system color scheme. Only the root calls it; components call `useColors`. */
export function useSystemPalette(): Palette {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS,
  );
}
