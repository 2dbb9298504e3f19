import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  fullyParallel: true,
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: { command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`, port },
});
