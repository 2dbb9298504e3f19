import { screen } from '@testing-library/react-native';

import { launchOnTier, openSettings, queryUpgradeHeading } from '../support/billing';
import { pressButton, pressControl } from '../support/renderApp';

async function openUpgrade(tier = 'free', billingState = {}) {
  const device = await launchOnTier(tier, billingState);
  await openSettings();
  await pressButton('Upgrade');
  return device;
}

describe('plans', () => {
  it('preselects yearly, with its price and trial', async () => {
    await openUpgrade();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Yearly$19.99 a year14-day free trial');
  });

  it.each([
    [/^Yearly/, /^14 days free, then \$19\.99 a year, auto-renewing until you cancel\./],
    [/^Monthly/, /^\$2\.99 a month, auto-renewing until you cancel\./],
  ])('states the renewal terms of %p', async (planName, expectedTerms) => {
    await openUpgrade();

    await pressControl('radio', planName);

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  it('offers no second trial to a lapsed subscriber', async () => {
    await openUpgrade('lapsed');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  it('is busy until the store responds', async () => {
    await openUpgrade('free', { connectionMode: 'unresponsive' });

    expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();
  });

  it('says that the store is unreachable', async () => {
    await openUpgrade('free', { connectionMode: 'unreachable' });

    expect(screen.getByText('Can’t reach the App Store')).toBeOnTheScreen();
  });

  it('loads both plans on Try again', async () => {
    const device = await openUpgrade('free', { connectionMode: 'unreachable' });
    device.billing.state.setState({ connectionMode: 'online' });

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});

describe('a purchase', () => {
  it('shows the end of the trial', async () => {
    await openUpgrade();

    await pressButton('Start free trial');

    expect(screen.getByText('Everything is unlocked. Free trial ends 22 Jan.')).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    await openUpgrade();
    await pressControl('radio', /^Monthly/);

    await pressButton('Subscribe');

    expect(screen.getByText('Everything is unlocked. Monthly, through 7 Feb.')).toBeOnTheScreen();
  });

  it('ignores a second press while it is in progress', async () => {
    const device = await openUpgrade();
    device.billing.state.setState({ connectionMode: 'unresponsive' });
    const purchase = jest.spyOn(device.billing, 'purchase');

    await pressButton('Start free trial');
    await pressButton('Confirming purchase');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no error when it is cancelled', async () => {
    await openUpgrade('free', { purchaseMode: 'cancelled' });

    await pressButton('Start free trial');

    expect(screen.getByRole('button', { name: 'Start free trial' })).not.toBeBusy();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says that it is pending', async () => {
    await openUpgrade('free', { purchaseMode: 'pending' });

    await pressButton('Start free trial');

    expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
  });

  it('says that it failed', async () => {
    await openUpgrade('free', { purchaseMode: 'failed' });

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The purchase didn’t go through/);
  });

  it('can be repeated after a failure', async () => {
    const device = await openUpgrade('free', { purchaseMode: 'failed' });
    await pressButton('Start free trial');
    device.billing.state.setState({ purchaseMode: 'completed' });

    await pressButton('Start free trial');

    expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
  });
});

it('stays open after a restore that finds nothing', async () => {
  await openUpgrade();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent('No active subscription found on the App Store');
  expect(queryUpgradeHeading()).toBeOnTheScreen();
});

it('links from Terms to the standard EULA of the store', async () => {
  const device = await openUpgrade();
  await pressButton('Terms');

  await pressControl('link', 'Apple’s standard EULA');

  expect(device.system.openedUrls).toEqual(['https://www.apple.com/legal/internet-services/itunes/dev/stdeula/']);
});

it('opens Privacy', async () => {
  await openUpgrade();

  await pressButton('Privacy');

  expect(screen.getByText('Benchnote has no analytics, ads, crash reports or remote logging.')).toBeOnTheScreen();
});
