import { createContext } from 'react';

import { LIGHT_COLORS } from '../constants/colors';

export const PaletteContext = createContext(LIGHT_COLORS);
