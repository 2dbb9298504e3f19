import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';

import { loadDemoData, pressButton, test } from '../support/browser';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090) + 1;
const BASE_URL = `http://localhost:${PORT}`;
/** Covers a first bundle without a Metro cache. */
const BUNDLE_TIMEOUT_MS = 900_000;

let serverProcess;

test.use({ baseURL: BASE_URL });
test.describe.configure({ mode: 'serial', timeout: BUNDLE_TIMEOUT_MS });

test.beforeAll(async () => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  serverProcess = spawn('npm', ['run', 'dev:app', '--', '--port', String(PORT)], {
    env,
    detached: true,
    stdio: 'ignore',
  });
  await expect(() => fetch(BASE_URL)).toPass();
});

test.afterAll(() => process.kill(-serverProcess.pid));

test('the dev server supplies code that is imported on first use', async ({ page }) => {
  await loadDemoData(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Export backup/);

  await pressButton(page, 'Export');

  await expect(page.getByRole('heading', { name: 'Your backup is ready' })).toBeVisible();
});
