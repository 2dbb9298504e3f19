import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The default viewport and color scheme come last, so that the page is left in them. */
const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const LAYOUT_DELAY_MS = 400;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[aria-label="Dev menu"]')
    // Both rules concern keyboard focus in a browser, which has no counterpart on a phone.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Writes `screenshots/<name>-<scheme>-<width>.png` for each scheme and width, and scans each scheme with axe. */
export async function captureScreen(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${name}-${colorScheme}-${viewport.width}.png`,
        style: '[aria-label="Dev menu"] { display: none !important }',
      });
      if (viewport === VIEWPORTS.at(-1))
        expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
