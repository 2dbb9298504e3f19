const VIOLET = '#5B4CCC';

const GRADIENT = `<linearGradient id="brand" x2="1" y2="1">
  <stop stop-color="${VIOLET}"/><stop offset="0.52" stop-color="#6347C2"/><stop offset="1" stop-color="#8056D1"/>
</linearGradient>`;

const FULL_COLOR = {
  bench: '#FFFFFF',
  pencil: '#FFC562',
  facet: '#F5A93B',
  wood: '#FFE9D2',
  lead: '#2B2650',
  eraser: '#FF9BB8',
};
const MONOCHROME = {
  bench: '#FFFFFF',
  pencil: '#FFFFFF',
  facet: '#FFFFFF',
  wood: '#FFFFFF',
  lead: '#FFFFFF',
  eraser: '#FFFFFF',
};

/** A workbench whose top is a pencil, under two lines of notes. Centered in a 1024 x 1024 viewBox. */
function drawMark(scale: number, colors = FULL_COLOR): string {
  return `<g transform="translate(512 512) scale(${scale})">
    <g fill="none" stroke="${colors.bench}" stroke-linecap="round">
      <path d="M-212-250H190M-212-160H40" stroke-width="46" opacity="0.55"/>
      <path d="M-200 176H180" stroke-width="42"/>
    </g>
    <path d="M-196 78h48l-52 194h-48ZM176 78h-48l52 194h48Z" fill="${colors.bench}" stroke="${colors.bench}" stroke-width="24" stroke-linejoin="round"/>
    <path d="M-262-82h-38a40 40 0 0 0-40 40v52a40 40 0 0 0 40 40h38Z" fill="${colors.eraser}"/>
    <path d="M-248-82H208V50H-248Z" fill="${colors.pencil}"/>
    <path d="M-248 8H208V50H-248Z" fill="${colors.facet}"/>
    <path d="M222-82L352-25q16 9 0 18L222 50Z" fill="${colors.wood}"/>
    <path d="M308-44.3L352-25q16 9 0 18L308 12.3Z" fill="${colors.lead}"/>
  </g>`;
}

const drawBackground = (radius: number) =>
  `${GRADIENT}<rect width="1024" height="1024" rx="${radius}" fill="url(#brand)"/>`;

// Keeps the mark inside Android's safe zone, a centered circle of 66/108 of the icon's width.
const ADAPTIVE_SCALE = 0.72;

export const APP_ICONS = [
  { name: 'icon', size: 1024, markup: drawBackground(0) + drawMark(1.06) },
  { name: 'adaptive-icon', size: 1024, markup: drawMark(ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, markup: drawMark(ADAPTIVE_SCALE, MONOCHROME) },
  // A disc, because Android 12 and later clip the splash icon to a circle.
  { name: 'splash-icon', size: 1024, markup: drawBackground(512) + drawMark(0.95) },
];
