/** Dimensions of the small widget, in density-independent pixels. */
export const WIDGET_METRICS = { padding: 16, radius: 24, badgeSize: 28, badgeRadius: 9, badgeGap: 6, iconSize: 18 };

/** Above this scale, one line of each text no longer fits the smallest widget, which is 110 high. */
const MAX_FONT_SCALE = 1.4;
const PREFERRED_STEP_LINE_COUNT = 2;

export type WidgetLayout = ReturnType<typeof getWidgetLayout>;

/**
 * Divides `height` so that no line is clipped. One title line and two step lines come first, then the badge, then a
 * second title line, then more step lines.
 */
export function getWidgetLayout(height: number, fontScale: number) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const titleFont = { fontSize: 15 * scale, lineHeight: 20 * scale };
  const labelFont = { fontSize: 11 * scale, lineHeight: 16 * scale };
  const stepFont = { fontSize: 12 * scale, lineHeight: 18 * scale };
  const badgeHeight = WIDGET_METRICS.badgeSize + WIDGET_METRICS.badgeGap;

  const textHeight = titleFont.lineHeight + labelFont.lineHeight + PREFERRED_STEP_LINE_COUNT * stepFont.lineHeight;
  let freeHeight = height - 2 * WIDGET_METRICS.padding - textHeight;

  const hasBadge = freeHeight >= badgeHeight;
  if (hasBadge) freeHeight -= badgeHeight;
  const emptyTitleLineCount = Math.floor((freeHeight + textHeight) / titleFont.lineHeight);

  const titleLineCount = freeHeight >= titleFont.lineHeight ? 2 : 1;
  if (titleLineCount === 2) freeHeight -= titleFont.lineHeight;

  const stepLineCount = Math.max(1, PREFERRED_STEP_LINE_COUNT + Math.floor(freeHeight / stepFont.lineHeight));
  return { titleFont, labelFont, stepFont, hasBadge, titleLineCount, stepLineCount, emptyTitleLineCount };
}
