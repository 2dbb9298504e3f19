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
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  className?: string;
}

export function Text({ variant = 'body', color = 'foreground', className = '', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'largeTitle' || variant === 'title' ? 1.5 : 2}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
