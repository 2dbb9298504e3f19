/** Text limits, in Unicode code points. */
export const MAX_LENGTH = {
  title: 80,
  category: 40,
  nextStep: 500,
  notes: 2000,
  caption: 300,
  materialName: 120,
  unit: 24,
  issue: 500,
} as const;

export const MAX_DURATION_SEC = 86_400;
export const MAX_QUANTITY = 1_000_000_000;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_FREE_ACTIVE_PROJECTS = 3;
