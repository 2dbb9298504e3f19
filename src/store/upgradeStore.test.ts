import { createUpgradeStore } from './upgradeStore';
import { createTestStores } from '../../tests/support/testDevice';

describe('with a store that never answers', () => {
  let stores;

  beforeEach(async () => {
    jest.useFakeTimers();
    stores = await createTestStores();
    stores.services.billing.state.setState({ connectionMode: 'unresponsive' });
  });
  afterEach(() => jest.useRealTimers());

  it('stops loading the plans after 20 seconds', async () => {
    const upgradeStore = createUpgradeStore(stores);

    void upgradeStore.loadPlans();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(upgradeStore.state.getState()).toMatchObject({ isLoading: false, plans: [] });
  });

  it('fails a restore after two minutes', async () => {
    const outcome = stores.entitlementStore.restorePurchases();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toBe('failed');
  });
});
