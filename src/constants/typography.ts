export const FONT_FAMILIES = {
  display: 'DMSans_700Bold',
  heading: 'DMSans_600SemiBold',
  regular: 'Poppins_400Regular',
  label: 'Poppins_500Medium',
} as const;

/** Font size and line height by role. */
export const FONT_SIZES: Record<string, [string, string]> = {
  'large-title': ['28px', '34px'],
  title: ['20px', '26px'],
  heading: ['16px', '22px'],
  body: ['14px', '21px'],
  meta: ['12px', '18px'],
};

export const INPUT_FONT_SIZE = '14px';
