import { createContext } from 'react';

import type { Palette } from '../constants/colors';

/** Overrides the system color scheme for a subtree; `null` follows the system. */
export const PaletteContext = createContext<Palette | null>(null);
