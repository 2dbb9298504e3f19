import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_COLORS, getColorVariables, LIGHT_COLORS } from './src/constants/colors';
import { FONT_FAMILIES, FONT_SIZES, INPUT_FONT_SIZE } from './src/constants/typography';

export default {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--color-${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: { ...FONT_SIZES, input: INPUT_FONT_SIZE },
    extend: { borderRadius: { photo: '12px', card: '16px', feature: '24px', sheet: '28px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': getColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': getColorVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
