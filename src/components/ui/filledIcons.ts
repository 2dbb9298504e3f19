import type { IconData } from './Icon';

// The free Hugeicons set has stroke icons only.

export const PlayFilledIcon: IconData = [
  [
    'path',
    { d: 'M7 7.1c0-1.9 2-3 3.6-2.1l8.1 4.9c1.6 1 1.6 3.2 0 4.2L10.6 19C9 19.9 7 18.8 7 16.9z', fill: 'currentColor' },
  ],
];

export const PauseFilledIcon: IconData = [
  ['rect', { x: 4.5, y: 4.5, width: 6, height: 15, rx: 2, fill: 'currentColor' }],
  ['rect', { x: 13.5, y: 4.5, width: 6, height: 15, rx: 2, fill: 'currentColor' }],
];

export const DotFilledIcon: IconData = [['circle', { cx: 12, cy: 12, r: 5, fill: 'currentColor' }]];

export const StopFilledIcon: IconData = [['rect', { x: 3, y: 3, width: 18, height: 18, rx: 5, fill: 'currentColor' }]];
