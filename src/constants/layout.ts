export const GUTTER = 16;
export const ANIMATION_DURATION_MS = 250;
