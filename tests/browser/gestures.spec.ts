import { expect } from '@playwright/test';

import { loadDemoData, pressButton, test } from '../support/browser';

const STEP_COUNT = 30;
const STEP_INTERVAL_SEC = 0.016;

/** Moves one finger along each `[startX, startY, endX, endY]`. Explicit timestamps make the velocity independent of load. */
async function dragFingers(page, ...paths) {
  const devToolsSession = await page.context().newCDPSession(page);
  const startSec = Date.now() / 1000;
  const sendEvent = (type, step, touchPoints) =>
    devToolsSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: startSec + step * STEP_INTERVAL_SEC,
    });

  for (let step = 0; step <= STEP_COUNT; step++) {
    // A finger accelerates from rest, which gives the gesture several samples before it activates.
    const interpolateValue = (start, end) => start + (end - start) * (step / STEP_COUNT) ** 2;
    const touchPoints = paths.map(([startX, startY, endX, endY], id) => ({
      id,
      x: interpolateValue(startX, endX),
      y: interpolateValue(startY, endY),
    }));
    await sendEvent(step === 0 ? 'touchStart' : 'touchMove', step, touchPoints);
  }
  await sendEvent('touchEnd', STEP_COUNT, []);
}

test.use({ hasTouch: true });
test.beforeEach(({ page }) => loadDemoData(page));

test('a sheet closes on a downward swipe', async ({ page }) => {
  await pressButton(page, 'New project');
  const heading = page.getByRole('heading', { name: 'Three projects on the go' });
  await heading.hover();
  const { y } = await heading.boundingBox();

  await dragFingers(page, [195, y, 195, y + 200]);

  await expect(heading).toBeHidden();
});

test.describe('the photo viewer', () => {
  const getViewer = (page) => page.getByRole('dialog', { name: 'Photo viewer' });
  const getPhotoWidth = async (page) =>
    (await page.getByRole('img', { name: 'On her own wheels at last' }).boundingBox()).width;

  test.beforeEach(async ({ page }) => {
    await pressButton(page, /^1\/72 Spitfire/);
    await pressButton(page, 'Timeline');
    await pressButton(page, /^Photo 2/);
    await expect(getViewer(page)).toContainText('18 of 19');
    // The gallery attaches its gestures a few frames after it mounts, which is before the fade ends.
    await expect(getViewer(page).locator('..')).toHaveCSS('opacity', '1');
    await getViewer(page).hover();
  });

  test('shows the previous photo on a swipe to the right', async ({ page }) => {
    await dragFingers(page, [30, 350, 370, 350]);

    await expect(getViewer(page)).toContainText('17 of 19');
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 350);

    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(780);
  });

  test('zooms on a pinch', async ({ page }) => {
    await dragFingers(page, [170, 350, 40, 350], [220, 350, 350, 350]);

    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(780);
  });

  test('closes on a downward drag', async ({ page }) => {
    await dragFingers(page, [195, 250, 195, 550]);

    await expect(getViewer(page)).toBeHidden();
  });
});
