import type { TextColor } from './Text';

/** A text color and the background class on which it has a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { color: 'foreground', backgroundClass: 'bg-raised' },
  card: { color: 'foreground', backgroundClass: 'bg-card' },
  accent: { color: 'accent', backgroundClass: 'bg-accent-tint' },
  material: { color: 'material', backgroundClass: 'bg-material-tint' },
  issue: { color: 'issue', backgroundClass: 'bg-issue-tint' },
  success: { color: 'success', backgroundClass: 'bg-success-tint' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-tint' },
  primary: { color: 'on-primary', backgroundClass: 'bg-primary' },
  overlay: { color: 'on-primary', backgroundClass: 'bg-scrim' },
} satisfies Record<string, { color: TextColor; backgroundClass: string }>;

export type Tone = keyof typeof TONES;
