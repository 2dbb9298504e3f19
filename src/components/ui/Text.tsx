import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  largeTitle: 'font-display text-large-title',
  title: 'font-heading text-title',
  heading: 'font-heading text-heading',
  button: 'font-label text-heading',
  body: 'font-regular text-body',
  label: 'font-label text-body',
  meta: 'font-regular text-meta',
  chip: 'font-label text-meta',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Large faces scale less, and keep their order of size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { largeTitle: 1.5, title: 1.5, heading: 1.75 };

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  muted: 'text-muted',
  background: 'text-background',
  accent: 'text-accent',
  material: 'text-material',
  issue: 'text-issue',
  success: 'text-success',
  danger: 'text-danger',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  className?: string;
}

export function Text({ variant = 'body', color = 'foreground', className = '', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
