import { expect } from '@playwright/test';

import { loadDemoData, pressButton, saveRecords, test } from '../support/browser';
import { buildProject } from '../support/builders';
import { captureScreen } from '../support/captureScreen';

const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

const setTier = (page, tier) => page.evaluate((value) => globalThis.benchnote.fakes.billing.setTier(value), tier);

const setBillingState = (page, state) =>
  page.evaluate((value) => globalThis.benchnote.fakes.billing.state.setState(value), state);

test('settings', async ({ page }) => {
  await loadDemoData(page);
  await openSettings(page);
  await captureScreen(page, 'settings');
  await setTier(page, 'trial');
  await captureScreen(page, 'settings-trial');
  await setBillingState(page, { hasRestorablePurchase: true });
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'settings-restored');
  await saveRecords(page, { projects: [buildProject(), buildProject()] });
  await setTier(page, 'lapsed');
  await setBillingState(page, { connectionMode: 'unresponsive' });
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'settings-lapsed-restoring');
});

test('privacy and terms', async ({ page }) => {
  await openSettings(page);
  await page.getByText(/^Benchnote \d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-scrolled');
  await pressButton(page, /^No analytics/);
  await captureScreen(page, 'privacy');
  await pressButton(page, 'Back');
  await pressButton(page, 'Terms of use');
  await captureScreen(page, 'terms');
});

test('upgrade for a feature', async ({ page }) => {
  await loadDemoData(page);
  await pressButton(page, /^1\/72 Spitfire/);
  await pressButton(page, 'Voice capture, Pro');
  await captureScreen(page, 'upgrade');
  await setBillingState(page, { purchaseMode: 'failed' });
  await pressButton(page, 'Start free trial');
  await captureScreen(page, 'upgrade-failed');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await setBillingState(page, { connectionMode: 'unresponsive' });
  await pressButton(page, 'Subscribe');
  await captureScreen(page, 'upgrade-purchasing');
});

test('upgrade without a store connection', async ({ page }) => {
  await openSettings(page);
  await setBillingState(page, { connectionMode: 'unreachable' });
  await pressButton(page, 'Upgrade');
  await captureScreen(page, 'upgrade-unreachable');
  await setBillingState(page, { connectionMode: 'unresponsive' });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'upgrade-loading');
});

test('pending purchase', async ({ page }) => {
  await loadDemoData(page);
  await openSettings(page);
  await setBillingState(page, { purchaseMode: 'pending' });
  await pressButton(page, 'Upgrade');
  await pressButton(page, 'Start free trial');
  await captureScreen(page, 'upgrade-pending');
  await pressButton(page, 'Dev menu');
  await pressButton(page, 'Approve the pending purchase');
  await page.keyboard.press('Escape');
  await expect(page.getByText('You’re subscribed')).toBeVisible();
  await captureScreen(page, 'upgrade-subscribed');
});
