import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Palette } from '../constants/colors';
import { PaletteContext } from '../context/PaletteContext';

/** Returns token values for props that take no class name, such as SVG fills. */
export function useColors(): Palette {
  const systemPalette = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return useContext(PaletteContext) ?? systemPalette;
}
