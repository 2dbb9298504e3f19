const FIXED_COLORS = {
  /** Text and icons on the primary gradient and on photos. */
  'on-primary': '#FFFFFF',
  primary: '#5B4CCC',
  'danger-fill': '#B93636',
  scrim: '#0000008C',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FBFCFD',
  card: '#F0F3F7',
  raised: '#FFFFFF',
  sheet: '#FFFFFF',
  border: '#E0E5EB',
  foreground: '#000000',
  secondary: '#454545',
  muted: '#606060',
  accent: '#5B4CCC',
  'accent-soft': '#C3BEEA',
  'accent-tint': '#E9E7FA',
  material: '#335EB3',
  'material-tint': '#E8F0FF',
  issue: '#A84B10',
  'issue-tint': '#FFEFE5',
  success: '#137A43',
  'success-tint': '#E8F9ED',
  danger: '#B93636',
  'danger-tint': '#FDE6E6',
};

export type Palette = typeof LIGHT_COLORS;
export type ColorName = keyof Palette;

export const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#000000',
  card: '#1A1A1A',
  raised: '#2A2A2A',
  sheet: '#101010',
  border: '#333333',
  foreground: '#FFFFFF',
  secondary: '#BBBBBB',
  muted: '#919191',
  accent: '#9486FB',
  'accent-soft': '#453F69',
  'accent-tint': '#282446',
  material: '#6D9EFF',
  'material-tint': '#101F40',
  issue: '#F09A5E',
  'issue-tint': '#3A1E11',
  success: '#2DC77B',
  'success-tint': '#122E25',
  danger: '#F29999',
  'danger-tint': '#420A0A',
};

export const PRIMARY_GRADIENT = {
  colors: ['#5B4CCC', '#6347C2', '#8056D1'],
  locations: [0, 0.52, 1],
} as const;

/** Returns the CSS variables behind the Tailwind color classes, such as `--color-card` for `bg-card`. */
export function getColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));
}

/** For surfaces that float over content: menus and toasts. */
export const FLOATING_SHADOW = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.16)' };
export const PRIMARY_SHADOW = { boxShadow: '0 8px 20px rgba(91, 76, 204, 0.4)' };
