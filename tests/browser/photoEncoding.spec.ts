import { expect } from '@playwright/test';

import { chooseFiles, pressButton, saveRecords, test } from '../support/browser';
import { buildProject } from '../support/builders';

/** 4032×3024 pixels with EXIF orientation 6 and a GPS position. */
const ROTATED_PHOTO_PATH = 'tests/browser/images/rotated-with-gps.jpg';
const SMALL_PHOTO_PATH = 'tests/browser/images/800x600.png';

test.beforeEach(async ({ page }) => {
  await saveRecords(page, { projects: [buildProject()] });
  await pressButton(page, /^Start session on/);
});

async function importPhoto(page, path) {
  await chooseFiles(page, 'Library', [path]);
  return page
    .getByRole('button', { name: 'Photo 1' })
    .locator('img')
    .evaluate(async (image) => {
      const blob = await (await fetch(image.src)).blob();
      const { width, height } = await createImageBitmap(blob);
      return { width, height, type: blob.type, hasExif: (await blob.text()).includes('Exif') };
    });
}

test('a rotated camera photo is stored upright at 2048 px, without its metadata', async ({ page }) => {
  expect(await importPhoto(page, ROTATED_PHOTO_PATH)).toEqual({
    width: 1536,
    height: 2048,
    type: 'image/jpeg',
    hasExif: false,
  });
});

test('a small image in another format is stored as a JPEG of the same size', async ({ page }) => {
  expect(await importPhoto(page, SMALL_PHOTO_PATH)).toMatchObject({ width: 800, height: 600, type: 'image/jpeg' });
});

test('an unreadable image gets a message', async ({ page }) => {
  await chooseFiles(page, 'Library', [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
  ]);

  await expect(page.getByRole('alert')).toHaveText('That photo couldn’t be read. Try another one.');
});
