import { createRange, getCyclicItem, getRandom } from '../rendering/math';

const GROUND_BOUNDS = 'x="-4000" y="-4000" width="8000" height="8000"';

function drawNoise(id: string, frequency: string, color: string, opacity: number): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" seed="4"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  2.6 0 0 0 -1"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <rect ${GROUND_BOUNDS} fill="${color}" opacity="${opacity}" filter="url(#${id})"/>`;
}

export function drawPlanks(color: string, grainColor: string, plankWidth: number): string {
  const planks = createRange(60).map(
    (index) => `<rect x="-4000" y="${(index - 30.4) * plankWidth}" width="8000" height="${plankWidth}"
    fill="${grainColor}" fill-opacity="${getRandom(index) * 0.22}" stroke="${grainColor}" stroke-opacity="0.6"/>`,
  );
  return `<rect ${GROUND_BOUNDS} fill="${color}"/>${planks.join('')}
    ${drawNoise('figure', '0.003 0.06', grainColor, 0.5)}${drawNoise('pores', '0.02 0.7', grainColor, 0.4)}`;
}

export function drawLinen(color: string, threadColor: string): string {
  return `<rect ${GROUND_BOUNDS} fill="${color}"/>
    ${drawNoise('warp', '0.05 0.8', threadColor, 0.4)}${drawNoise('weft', '0.8 0.05', threadColor, 0.4)}`;
}

/** A 420 x 260 mat with a centimeter grid and knife marks, on a wooden bench. */
export function drawCuttingMat(color: string): string {
  const drawGridLine = (path: string, index: number) =>
    `<path d="${path}" stroke-width="${index % 5 === 0 ? 0.5 : 0.2}"/>`;
  const columns = createRange(41).map((index) => drawGridLine(`M${index * 10 - 200} -80v240`, index));
  const rows = createRange(25).map((index) => drawGridLine(`M-200 ${index * 10 - 80}h400`, index));
  const labels = createRange(41).map((index) => `<text x="${index * 10 - 200}" y="-83">${index}</text>`);
  const scratches = createRange(90).map((index) => {
    const getOffset = (seed: number, range: number) => (getRandom(index * 4 + seed) - 0.5) * range;
    return `M${getOffset(0, 320)} ${getOffset(1, 130)}l${getOffset(2, 50)} ${getOffset(3, 36)}`;
  });
  return `${drawPlanks('#C48F58', '#6E4120', 110)}
    <rect x="-210" y="-90" width="420" height="260" rx="9" fill="${color}" stroke="#0005" stroke-width="1.2"/>
    <g stroke="#E8F6EA" opacity="0.5" fill="none">${columns.join('')}${rows.join('')}
      <path d="M-200 160L40-80M-40 160L200-80" stroke-width="0.3" stroke-dasharray="2 1.5"/>
      <path d="${scratches.join('')}" stroke-width="0.14" opacity="0.6"/></g>
    <g fill="#F1EFC4" font-size="3.8" text-anchor="middle">${labels.join('')}</g>
    ${drawNoise('wear', '0.02', '#FFFFFF', 0.07)}${drawNoise('grain', '1.6', '#000000', 0.12)}`;
}

/** A sheet of card with airbrush overspray and test strokes in `paintColors`. */
export function drawSprayCard(paintColors: string[]): string {
  const spots = createRange(26).map((index) => {
    const radius = 2 + getRandom(index + 70) ** 3 * 22;
    return `<circle cx="${getRandom(index + 1) * 260 - 130}" cy="${getRandom(index + 40) * 150 - 65}" r="${radius}"
      fill="url(#spray${index % paintColors.length})"/>`;
  });
  const gradients = paintColors.map(
    (color, index) => `<radialGradient id="spray${index}">
    <stop stop-color="${color}" stop-opacity="0.7"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`,
  );
  return `${drawPlanks('#B9824E', '#633818', 110)}${gradients.join('')}
    <g transform="rotate(-6)"><rect x="-148" y="-88" width="297" height="210" fill="#F3EFE6" stroke="#0003" stroke-width="0.6"/>
      ${spots.join('')}
      <path d="M-100 50q8-22 12 0t12 0t12 0t12 0" fill="none" stroke="${getCyclicItem(paintColors, 0)}" opacity="0.6" style="filter: blur(0.7px)"/></g>`;
}

/** A 105 x 74 index card with one handwritten line per item. */
export function drawNoteCard(transform: string, lines: string[]): string {
  const rows = lines.map((line, index) => `<text x="8" y="${17 + index * 14}">${line}</text>`);
  return `<g transform="${transform}"><rect x="0.8" y="0.8" width="105" height="74" fill="#0004"/><rect width="105" height="74" fill="#F8F4E8"/>
    <path d="M0 20h105M0 34h105M0 48h105M0 62h105" stroke="#9DB8D8" stroke-width="0.4"/>
    <g font-family="Z003, cursive" font-size="10" fill="#2D3560">${rows.join('')}</g></g>`;
}

/** Scattered dust or crumbs within `radius` of the origin. */
export function drawDust(color: string, radius: number): string {
  return createRange(500)
    .map(
      (index) => `<ellipse cx="${radius * Math.sqrt(getRandom(index))}" rx="${radius * 0.006 * getRandom(index + 900)}"
    ry="${radius * 0.002}" transform="rotate(${getRandom(index + 2000) * 360})" fill="${color}" opacity="0.6"/>`,
    )
    .join('');
}
