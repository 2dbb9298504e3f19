import { getContentHeightPt, LENGTHS_PT, TEXT_STYLES, type TextStyle } from './pageMetrics';
import { LIGHT_COLORS as colors, PRIMARY_GRADIENT } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/typography';
import type { PaperSize } from '../../services/ReportServices';

const { pageMargin, headingHeight, blockGap, lineGap, photoGap, chipPaddingX, chipPaddingY } = LENGTHS_PT;
const { issueBadgeWidth, tableRowPadding, tableColumnWidth } = LENGTHS_PT;
const { heading, body, small } = TEXT_STYLES;

export function renderFont(role: keyof typeof FONT_FAMILIES, { fontSizePt, lineHeightPt }: TextStyle): string {
  return `font: ${fontSizePt}pt/${lineHeightPt}pt ${FONT_FAMILIES[role]}, system-ui, sans-serif;`;
}

/** With `font-display: swap`, a font that has not loaded at print time gives fallback text, not invisible text. */
export function renderFontFace(family: string, base64: string): string {
  return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * Margins are padding, because iOS ignores `@page` margins and Android ignores the `margins` option.
 * A page is as wide as the paper, because WebKit scales the document's width to the paper's. It is shorter than the
 * paper, because a rounding error in a full-height element prints a blank page.
 */
export function renderStyleSheet(paper: PaperSize): string {
  return `
@page { size: ${paper.widthPt}pt ${paper.heightPt}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
.page { width: ${paper.widthPt}pt; color: ${colors.foreground}; overflow-wrap: anywhere; ${renderFont('regular', body)} }
.page + .page { page-break-before: always; }
main { min-height: ${pageMargin + getContentHeightPt(paper)}pt; padding: ${pageMargin}pt ${pageMargin}pt 0; }
footer { display: flex; padding: 18pt ${pageMargin}pt 0; color: ${colors.muted}; ${renderFont('regular', small)} }
footer p { flex: 1; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; text-align: left; }
footer span { margin-left: 24pt; color: ${colors.accent}; ${renderFont('label', small)} }

.cover { display: flex; flex-direction: column; height: ${paper.heightPt - pageMargin / 2}pt; }
.cover-panel { position: relative; display: flex; flex: none; align-items: center; justify-content: center; }
.cover-panel { background: linear-gradient(to right, ${PRIMARY_GRADIENT.colors.join(', ')}); }
.cover-panel .frame { position: relative; border-radius: 0; object-fit: cover; }
.cover-panel svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.cover-panel path { fill: none; stroke: ${colors['on-primary']}; stroke-opacity: 0.16; }
.cover-details { margin: auto 0; padding: 0 ${pageMargin}pt; text-align: center; }
.category { color: ${colors.accent}; ${renderFont('label', { fontSizePt: 12, lineHeightPt: 18 })} }
h1 { margin: 6pt 0 8pt; }
.date-range { color: ${colors.secondary}; ${renderFont('regular', { fontSizePt: 12, lineHeightPt: 18 })} }
.totals { display: flex; justify-content: center; margin-top: 38pt; color: ${colors.muted}; }
.totals p { padding: 0 28pt; white-space: nowrap; }
.totals p + p { border-left: 1pt solid ${colors.border}; }
.totals b { display: block; color: ${colors.accent}; ${renderFont('heading', { fontSizePt: 24, lineHeightPt: 30 })} }

.heading { display: flex; align-items: baseline; height: ${headingHeight}pt; border-bottom: 1.5pt solid ${colors.accent}; }
.heading h2 { ${renderFont('display', heading)} }
.heading p { flex: 1; margin-left: ${blockGap}pt; color: ${colors.muted}; text-align: left; }
.heading span { color: ${colors.accent}; ${renderFont('label', body)} }

.materials, .issue, .photos, .materialTotal { display: flex; align-items: flex-start; page-break-inside: avoid; }
.chip { padding: ${chipPaddingY}pt ${chipPaddingX}pt; border-radius: 10pt; ${renderFont('label', small)} }
.chip + .chip { margin-left: ${lineGap}pt; }
.materials .chip { color: ${colors.material}; background: ${colors['material-tint']}; }
.issue .chip { flex: none; width: ${issueBadgeWidth}pt; text-align: center; }
.issue .open { color: ${colors.issue}; background: ${colors['issue-tint']}; }
.issue .resolved { color: ${colors.success}; background: ${colors['success-tint']}; }
.issue p { margin: ${chipPaddingY / 2}pt 0 0 ${blockGap}pt; }

figure { flex: none; }
figure + figure { margin-left: ${photoGap}pt; }
figcaption { margin-top: ${lineGap}pt; color: ${colors.secondary}; ${renderFont('regular', small)} }
.frame { display: block; border-radius: 7pt; object-fit: contain; }
.placeholder { display: flex; align-items: center; justify-content: center; text-align: center; }
.placeholder { color: ${colors.muted}; background: ${colors.card}; ${renderFont('regular', small)} }
.centered { justify-content: center; text-align: center; }
.centered .frame { margin: 0 auto; }

.materialTotal { padding: ${tableRowPadding}pt 0 ${tableRowPadding - 0.75}pt; border-bottom: 0.75pt solid ${colors.border}; }
.materialTotal p { flex: 1; text-align: left; }
.materialTotal span, .materialTotal b { width: ${tableColumnWidth}pt; text-align: right; }
.materialTotal span { color: ${colors.muted}; }
.materialTotal b { ${renderFont('label', body)} }
`;
}
