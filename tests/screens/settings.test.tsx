import { screen } from '@testing-library/react-native';

import { GOOGLE_PLAY } from '../../src/lib/billing/storefronts';
import { launchOnTier, openSettings } from '../support/billing';
import { buildProject } from '../support/builders';
import { launchApp, pressButton } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));

const buildProjects = (count) => Array.from({ length: count }, () => buildProject());

async function launchSettings(tier, options) {
  const device = await launchOnTier(tier, options);
  await openSettings();
  return device;
}

describe('the plan card', () => {
  it.each([
    ['free', 2, 'Free plan', '2 of 3 active projects'],
    ['free', 4, 'Free plan', '1 project is read-only'],
    ['trial', 0, 'Benchnote Pro', 'Free trial ends 22 Jan'],
    ['paid', 0, 'Benchnote Pro', 'Yearly, through 8 Jan 2028'],
    ['lapsed', 5, 'Pro has ended', 'Everything is kept 2 projects are read-only'],
  ])('describes the %s tier with %d projects', async (tier, projectCount, expectedTitle, expectedDetail) => {
    await launchSettings(tier, { records: { projects: buildProjects(projectCount) } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it('does not display the offline deadline of Google Play as a date', async () => {
    const device = await createTestDevice();
    device.billing.storefront = GOOGLE_PLAY;
    device.billing.setTier('paid');
    await launchApp(device);

    await openSettings();

    expect(screen.getByText('Yearly plan')).toBeOnTheScreen();
  });

  it('opens the subscriptions page of the store on Manage', async () => {
    const device = await launchSettings('paid');

    await pressButton('Manage subscription');

    expect(device.system.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
  });

  it('reports a page that cannot be opened', async () => {
    const device = await launchSettings('paid');
    jest.spyOn(device.system, 'openUrl').mockRejectedValue(new Error('No activity found'));

    await pressButton('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent('That page couldn’t be opened on this phone.');
  });
});

describe('Restore purchases', () => {
  it.each([
    [{ hasRestorablePurchase: true }, 'Benchnote Pro is restored'],
    [{ hasRestorablePurchase: false }, 'No active subscription found on the App Store'],
    [{ connectionMode: 'unreachable' }, 'Can’t reach the App Store. Check your connection and try again.'],
  ])('shows its result for %j', async (billingState, expectedMessage) => {
    await launchSettings('free', billingState);

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no result if the user cancels the store sign-in', async () => {
    const device = await launchSettings('free');
    jest.spyOn(device.billing, 'restore').mockResolvedValue({ status: 'cancelled' });

    await pressButton('Restore purchases');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('ignores a second press while it is in progress', async () => {
    const device = await launchSettings('free', { connectionMode: 'unresponsive' });
    const restore = jest.spyOn(device.billing, 'restore');

    await pressButton('Restore purchases');
    await pressButton(/^Restore purchases/);

    expect(restore).toHaveBeenCalledTimes(1);
  });
});

it('opens the privacy note', async () => {
  await launchSettings('free');

  await pressButton(/^No analytics, no tracking/);

  expect(screen.getByText(/^Text you delete is erased from Firebase after 30 days/)).toBeOnTheScreen();
});

it('opens the terms', async () => {
  await launchSettings('free');

  await pressButton('Terms of use');

  expect(screen.getByRole('heading', { name: 'Payment and renewal' })).toBeOnTheScreen();
});

it('shows the version of the app config', async () => {
  await launchSettings('free');

  expect(screen.getByText('Benchnote 2.3.4')).toBeOnTheScreen();
});
