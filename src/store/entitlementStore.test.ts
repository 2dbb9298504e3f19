import { loadAppStores } from './appStores';
import { buildProject, TEST_NOW } from '../../tests/support/builders';
import { createTestDevice } from '../../tests/support/testDevice';
import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { DAY_MS } from '../domain/time';
import { GOOGLE_PLAY } from '../lib/billing/storefronts';

const activeProjects = [1, 2, 3, 4].map((createdAt) => buildProject({ createdAt }));
const archivedProject = buildProject({ status: 'archived' });
let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_NOW });
  device = await createTestDevice({ projects: [...activeProjects, archivedProject] });
});
afterEach(() => jest.useRealTimers());

async function launchStores(tier) {
  device.billing.setTier(tier);
  const stores = await loadAppStores(device);
  const stopChecks = stores.entitlementStore.startEntitlementChecks();
  await jest.advanceTimersByTimeAsync(0);
  return { ...stores, stopChecks, getState: stores.entitlementStore.state.getState };
}

const setConnectionMode = (connectionMode) => device.billing.state.setState({ connectionMode });

describe('checks', () => {
  it.each(['free', 'trial', 'paid', 'lapsed'])('reads the %s tier at launch', async (tier) => {
    expect((await launchStores(tier)).getState().tier).toBe(tier);
  });

  it('applies a change event', async () => {
    const { getState } = await launchStores('paid');

    device.billing.setTier('lapsed');

    expect(getState().isPro).toBe(false);
  });

  it('finds a missed change on foreground', async () => {
    const { getState } = await launchStores('free');
    setConnectionMode('unreachable');
    device.billing.setTier('paid');
    setConnectionMode('online');

    device.system.setAppState('foreground');
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().tier).toBe('paid');
  });

  it('discards a slow check that resolves after a purchase', async () => {
    const slowCheck = new Promise((resolve) => setTimeout(resolve, 5000, FREE_ENTITLEMENT));
    jest.spyOn(device.billing, 'getEntitlement').mockReturnValueOnce(slowCheck);
    const { entitlementStore, getState } = await launchStores('free');

    await entitlementStore.purchasePlan('monthly');
    await jest.advanceTimersByTimeAsync(5000);

    expect(getState().tier).toBe('paid');
  });

  it('reports a subscription that Google Play no longer lists as lapsed', async () => {
    device.billing.storefront = GOOGLE_PLAY;
    const { getState } = await launchStores('paid');

    device.billing.setTier('free');

    expect(getState().tier).toBe('lapsed');
  });

  it('makes no check after it is stopped', async () => {
    const { stopChecks } = await launchStores('trial');
    const getEntitlement = jest.spyOn(device.billing, 'getEntitlement');

    stopChecks();
    device.system.setAppState('foreground');
    await jest.advanceTimersByTimeAsync(15 * DAY_MS);

    expect(getEntitlement).not.toHaveBeenCalled();
  });
});

describe('an unreachable store', () => {
  it.each([
    [13, true],
    [14, false],
  ])('at a launch %d days into a 14-day trial gives isPro %p', async (dayCount, expectedIsPro) => {
    const { storageStore, stopChecks } = await launchStores('trial');
    await storageStore.flushWrites();
    stopChecks();
    setConnectionMode('unreachable');
    jest.setSystemTime(TEST_NOW + dayCount * DAY_MS);

    expect((await launchStores('paid')).getState().isPro).toBe(expectedIsPro);
  });

  it.each([
    [365 * DAY_MS - 1, true],
    [365 * DAY_MS, false],
  ])('%d ms into a yearly period with the app open gives isPro %p', async (elapsedMs, expectedIsPro) => {
    const { getState } = await launchStores('paid');
    setConnectionMode('unreachable');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getState().isPro).toBe(expectedIsPro);
  });

  it('ends on foreground an entitlement that expired while timers were suspended', async () => {
    const { getState } = await launchStores('trial');
    setConnectionMode('unresponsive');
    jest.setSystemTime(TEST_NOW + 14 * DAY_MS);

    device.system.setAppState('foreground');

    expect(getState().isPro).toBe(false);
  });
});

describe('the expiry timer', () => {
  it('does not fire early for a delay above the setTimeout limit', async () => {
    await launchStores('paid');
    const getEntitlement = jest.spyOn(device.billing, 'getEntitlement');

    await jest.advanceTimersByTimeAsync(1000);

    expect(getEntitlement).not.toHaveBeenCalled();
  });

  it('finds a renewal that raised no event', async () => {
    const { getState } = await launchStores('trial');
    const renewal = { ...getState().entitlement, expiresAt: TEST_NOW + 379 * DAY_MS };
    jest.spyOn(device.billing, 'getEntitlement').mockResolvedValue(renewal);

    await jest.advanceTimersByTimeAsync(14 * DAY_MS);

    expect(getState().tier).toBe('paid');
  });
});

describe('purchasePlan', () => {
  it.each([
    ['completed', 'purchased'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['failed', 'failed'],
  ])('maps a %s purchase to "%s"', async (purchaseMode, expectedOutcome) => {
    const { entitlementStore } = await launchStores('free');
    device.billing.state.setState({ purchaseMode });

    expect(await entitlementStore.purchasePlan('yearly')).toBe(expectedOutcome);
  });

  it('fails if a completed purchase has no active entitlement', async () => {
    const { entitlementStore } = await launchStores('free');
    jest.spyOn(device.billing, 'purchase').mockResolvedValue({ status: 'completed', entitlement: FREE_ENTITLEMENT });

    expect(await entitlementStore.purchasePlan('yearly')).toBe('failed');
  });
});

it('keeps the entitlement when a restore fails', async () => {
  const { entitlementStore, getState } = await launchStores('paid');
  setConnectionMode('unreachable');

  await entitlementStore.restorePurchases();

  expect(getState().tier).toBe('paid');
});

describe.each([
  ['free', false],
  ['trial', true],
  ['paid', true],
  ['lapsed', false],
])('with four active projects on the %s tier', (tier, isAllowed) => {
  const verb = isAllowed ? 'allows' : 'refuses';

  it(`${verb} a new project`, async () => {
    const { projectActions } = await launchStores(tier);

    expect(projectActions.addProject({ id: device.createId(), title: 'Tote', category: null })).toBe(isAllowed);
  });

  it(`${verb} an unarchive`, async () => {
    const { projectActions } = await launchStores(tier);

    expect(projectActions.unarchiveProject(archivedProject.id)).toBe(isAllowed);
  });

  it(`${verb} a session in the least recent project`, async () => {
    const { recordingActions } = await launchStores(tier);

    expect(recordingActions.startWork(activeProjects[0].id) !== null).toBe(isAllowed);
  });

  it('allows a session in the third most recent project', async () => {
    const { recordingActions } = await launchStores(tier);

    expect(recordingActions.startWork(activeProjects[1].id)).not.toBeNull();
  });
});
