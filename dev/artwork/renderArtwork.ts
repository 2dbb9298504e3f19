// Renders the app icons and the demo pictures. Run from the repository root:
//   npx tsx dev/artwork/renderArtwork.ts [name pattern]
import { chromium, type Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { APP_ICONS } from './appIcons';
import { findChromium } from '../findChromium';
import { drawScene, type Scene } from './rendering/drawScene';
import { MUG_SCENES } from './scenes/mugScenes';
import { PEDAL_SCENES } from './scenes/pedalScenes';
import { SCARF_SCENES } from './scenes/scarfScenes';
import { SPITFIRE_SCENES } from './scenes/spitfireScenes';
import { TABLE_SCENES } from './scenes/tableScenes';

const ICON_DIRECTORY = 'assets';
const PICTURE_DIRECTORY = 'dev/demo/pictures';
const JPEG_QUALITY = 60;
const RENDER_TIMEOUT_MS = 180_000;

const SCENES = { ...SPITFIRE_SCENES, ...TABLE_SCENES, ...SCARF_SCENES, ...MUG_SCENES, ...PEDAL_SCENES };

async function renderIcon(page: Page, { name, size, markup }: (typeof APP_ICONS)[number]): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="0 0 1024 1024" style="position: fixed; inset: 0">${markup}</svg>`);
  await page.screenshot({ path: path.join(ICON_DIRECTORY, `${name}.png`), omitBackground: true });
}

async function renderPicture(page: Page, name: string, scene: Scene): Promise<void> {
  const { html, width, height } = drawScene(scene);
  await page.setViewportSize({ width, height });
  // Load from a file: setContent fails when html exceeds the DevTools protocol's message size limit.
  const htmlPath = path.join(tmpdir(), `benchnote-${name}.html`);
  await writeFile(htmlPath, html);
  await page.goto(pathToFileURL(htmlPath).href).finally(() => rm(htmlPath));
  await page.screenshot({ path: path.join(PICTURE_DIRECTORY, `${name}.jpg`), quality: JPEG_QUALITY });
}

async function renderArtwork(namePattern: RegExp): Promise<void> {
  const jobs = [
    ...APP_ICONS.map((icon) => ({ name: icon.name, renderImage: (page: Page) => renderIcon(page, icon) })),
    ...Object.entries(SCENES).map(([name, scene]) => ({
      name,
      renderImage: (page: Page) => renderPicture(page, name, scene),
    })),
  ];
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const job of jobs.filter(({ name }) => namePattern.test(name))) {
      const page = await browser.newPage();
      page.setDefaultTimeout(RENDER_TIMEOUT_MS);
      await job.renderImage(page);
      await page.close();
      console.log(`Rendered ${job.name}`);
    }
  } finally {
    await browser.close();
  }
}

void renderArtwork(new RegExp(process.argv[2] ?? ''));
