import fc from 'fast-check';

import { getWidgetLayout, WIDGET_METRICS } from './widgetLayout';

it.each([
  [110, 1, { hasBadge: false, titleLineCount: 1, stepLineCount: 2 }],
  [158, 1, { hasBadge: true, titleLineCount: 2, stepLineCount: 2 }],
  [200, 1, { hasBadge: true, titleLineCount: 2, stepLineCount: 4 }],
  [150, 2, { hasBadge: false, titleLineCount: 1, stepLineCount: 2 }],
])('divides height %d at fontScale %d', (height, fontScale, expectedLayout) => {
  expect(getWidgetLayout(height, fontScale)).toMatchObject(expectedLayout);
});

it('gives the title of the empty state all the height beneath the badge', () => {
  expect(getWidgetLayout(158, 1).emptyTitleLineCount).toBe(4);
});

it('fits its content in any height from the minimum of 110, at any fontScale', () => {
  const { padding, badgeSize, badgeGap } = WIDGET_METRICS;

  fc.assert(
    fc.property(fc.integer({ min: 110, max: 600 }), fc.integer({ min: 80, max: 200 }), (height, fontPercent) => {
      const layout = getWidgetLayout(height, fontPercent / 100);
      const contentHeight =
        (layout.hasBadge ? badgeSize + badgeGap : 0) +
        layout.titleLineCount * layout.titleFont.lineHeight +
        layout.labelFont.lineHeight +
        layout.stepLineCount * layout.stepFont.lineHeight;

      expect(Math.round(contentHeight) + 2 * padding).toBeLessThanOrEqual(height);
    }),
  );
});
