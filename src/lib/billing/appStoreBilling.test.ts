import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAppStoreBilling } from './appStoreBilling';
import { PRODUCT_IDS } from './products';

const NOW_MS = 1000;
const yearlyProduct = {
  id: PRODUCT_IDS.yearly,
  displayPrice: '22,99 €',
  freeTrialPeriod: 'P2W',
  isEligibleForIntroOffer: true,
};
const monthlyProduct = { ...yearlyProduct, id: PRODUCT_IDS.monthly, displayPrice: '3,49 €', freeTrialPeriod: null };
const transaction = {
  productId: PRODUCT_IDS.yearly,
  expiresAt: 5000,
  gracePeriodExpiresAt: null,
  isIntroductoryOffer: false,
};

function createBilling({ products = [], transactions = [], purchasedProductIds = [], ...overrides }) {
  const storeKit = {
    getProducts: async () => products,
    getCurrentEntitlements: async () => transactions,
    getPurchasedProductIds: async () => purchasedProductIds,
    ...overrides,
  };
  return createAppStoreBilling(storeKit, () => NOW_MS);
}

describe('getPlans', () => {
  it('lists yearly first, with the prices and the trial of the store', async () => {
    expect(await createBilling({ products: [monthlyProduct, yearlyProduct] }).getPlans()).toEqual([
      { id: 'yearly', price: '22,99 €', trialDayCount: 14 },
      { id: 'monthly', price: '3,49 €', trialDayCount: null },
    ]);
  });

  it('omits the trial for an ineligible account', async () => {
    const billing = createBilling({ products: [{ ...yearlyProduct, isEligibleForIntroOffer: false }] });

    expect(await billing.getPlans()).toEqual([{ id: 'yearly', price: '22,99 €', trialDayCount: null }]);
  });
});

describe('getEntitlement', () => {
  it.each([
    ['a paid period', {}, { plan: 'yearly', active: true, trialEndsAt: null, expiresAt: 5000, checkedAt: 1000 }],
    ['a trial', { isIntroductoryOffer: true }, { active: true, trialEndsAt: 5000 }],
    ['a grace period', { expiresAt: 500, gracePeriodExpiresAt: 3000 }, { active: true, expiresAt: 3000 }],
    ['an unknown product', { productId: 'other' }, { plan: 'none', active: false }],
  ])('maps %s', async (_description, overrides, expectedEntitlement) => {
    const billing = createBilling({ transactions: [{ ...transaction, ...overrides }] });

    expect(await billing.getEntitlement()).toMatchObject(expectedEntitlement);
  });

  it('reports the plan of an ended subscription as inactive', async () => {
    const billing = createBilling({ purchasedProductIds: [PRODUCT_IDS.monthly] });

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'monthly', active: false });
  });

  it('prefers an unexpired transaction', async () => {
    const transactions = [
      { ...transaction, expiresAt: 500 },
      { ...transaction, productId: PRODUCT_IDS.monthly },
    ];

    expect(await createBilling({ transactions }).getEntitlement()).toMatchObject({ plan: 'monthly', active: true });
  });

  it('rejects if a listed transaction has expired and its renewal is unknown', async () => {
    const billing = createBilling({ transactions: [{ ...transaction, expiresAt: 500 }] });

    await expect(billing.getEntitlement()).rejects.toThrow('expire before checkedAt 1000');
  });
});

describe('purchase', () => {
  it('buys the product of the plan', async () => {
    const purchaseProduct = jest.fn().mockResolvedValue('cancelled');

    await createBilling({ purchaseProduct }).purchase('monthly');

    expect(purchaseProduct).toHaveBeenCalledWith('app.benchnote.pro.monthly');
  });

  it('returns the entitlement of a completed purchase', async () => {
    const billing = createBilling({ transactions: [transaction], purchaseProduct: async () => 'completed' });

    expect(await billing.purchase('yearly')).toMatchObject({ status: 'completed', entitlement: { active: true } });
  });

  it.each(['pending', 'cancelled'])('returns no entitlement for a %s purchase', async (status) => {
    expect(await createBilling({ purchaseProduct: async () => status }).purchase('yearly')).toEqual({ status });
  });
});

describe('restore', () => {
  it('returns the entitlement after syncing', async () => {
    const billing = createBilling({ transactions: [transaction], syncTransactions: async () => 'completed' });

    expect(await billing.restore()).toMatchObject({ status: 'completed', entitlement: { active: true } });
  });

  it('reports a cancelled sign-in', async () => {
    const billing = createBilling({ syncTransactions: async () => 'cancelled' });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('a transaction update', () => {
  async function emitUpdate(options) {
    const addListener = jest.fn();
    const listener = jest.fn();
    createBilling({ ...options, addListener }).onEntitlementChange(listener);
    const [, nativeListener] = addListener.mock.lastCall;
    nativeListener();
    await flushPromises();
    return listener;
  }

  it('reports the new entitlement', async () => {
    const listener = await emitUpdate({ transactions: [transaction] });

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ active: true }));
  });

  it('reports nothing if the query fails', async () => {
    const listener = await emitUpdate({ getCurrentEntitlements: () => Promise.reject(new Error('networkError')) });

    expect(listener).not.toHaveBeenCalled();
  });
});
