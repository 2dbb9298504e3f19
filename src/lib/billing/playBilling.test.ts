import { createPlayBilling } from './playBilling';
import { PRODUCT_IDS } from './products';
import { DAY_MS } from '../../domain/time';

const yearlyPhase = { formattedPrice: '£17.99', priceAmountMicros: 17_990_000, billingPeriod: 'P1Y' };
const discountPhase = { formattedPrice: '£9.99', priceAmountMicros: 9_990_000, billingPeriod: 'P1Y' };
const monthlyPhase = { formattedPrice: '£2.49', priceAmountMicros: 2_490_000, billingPeriod: 'P1M' };
const freePhase = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P2W' };

const buildOffer = (planId, offerId, pricingPhases) => ({
  productId: PRODUCT_IDS[planId],
  offerId,
  offerToken: `${planId}-${offerId ?? 'base'}`,
  pricingPhases,
});
const yearlyOffer = buildOffer('yearly', null, [yearlyPhase]);
const allOffers = [
  buildOffer('monthly', null, [monthlyPhase]),
  yearlyOffer,
  buildOffer('yearly', 'trial', [freePhase, yearlyPhase]),
];
const purchase = {
  productIds: [PRODUCT_IDS.yearly],
  purchaseToken: 'token',
  state: 'purchased',
  isAcknowledged: false,
};

let play;
let billing;

beforeEach(() => {
  play = {
    getOffers: jest.fn().mockResolvedValue(allOffers),
    getPurchases: jest.fn().mockResolvedValue([purchase]),
    purchaseOffer: jest.fn().mockResolvedValue('completed'),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
  };
  billing = createPlayBilling(play, () => 0);
});

describe('getPlans', () => {
  it('lists the recurring prices and the trial', async () => {
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', price: '£17.99', trialDayCount: 14 },
      { id: 'monthly', price: '£2.49', trialDayCount: null },
    ]);
  });

  it('uses the base plan if no offer is a plain free trial', async () => {
    const discountOffer = buildOffer('yearly', 'discount', [freePhase, discountPhase, yearlyPhase]);
    play.getOffers.mockResolvedValue([discountOffer, yearlyOffer]);

    expect(await billing.getPlans()).toEqual([{ id: 'yearly', price: '£17.99', trialDayCount: null }]);
  });
});

describe('getEntitlement', () => {
  it('is valid for 7 days after the check', async () => {
    expect(await billing.getEntitlement()).toMatchObject({ plan: 'yearly', active: true, expiresAt: 7 * DAY_MS });
  });

  it.each([
    ['a pending purchase', { state: 'pending' }],
    ['an unknown product', { productIds: ['other'] }],
  ])('is inactive for %s', async (_description, overrides) => {
    play.getPurchases.mockResolvedValue([{ ...purchase, ...overrides }]);

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'none', active: false });
  });

  it('acknowledges only completed, unacknowledged purchases', async () => {
    play.getPurchases.mockResolvedValue([
      purchase,
      { ...purchase, purchaseToken: 'pending', state: 'pending' },
      { ...purchase, purchaseToken: 'acknowledged', isAcknowledged: true },
    ]);

    await billing.getEntitlement();

    expect(play.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('is active even if the acknowledgement fails', async () => {
    play.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it('rejects if the query fails', async () => {
    play.getPurchases.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

    await expect(billing.getEntitlement()).rejects.toThrow('SERVICE_UNAVAILABLE');
  });
});

describe('purchase', () => {
  it('buys the trial offer if the account is eligible', async () => {
    await billing.purchase('yearly');

    expect(play.purchaseOffer).toHaveBeenCalledWith('app.benchnote.pro.yearly', 'yearly-trial');
  });

  it('reports the end of the trial that it bought', async () => {
    expect((await billing.purchase('yearly')).entitlement).toMatchObject({ active: true, trialEndsAt: 14 * DAY_MS });
  });

  it('reports no trial for a subscription that was already owned', async () => {
    play.purchaseOffer.mockResolvedValue('alreadyOwned');

    expect((await billing.purchase('yearly')).entitlement).toMatchObject({ active: true, trialEndsAt: null });
  });

  it('reports a cancellation', async () => {
    play.purchaseOffer.mockResolvedValue('cancelled');

    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
  });

  it('reports a pending payment', async () => {
    play.getPurchases.mockResolvedValue([{ ...purchase, state: 'pending' }]);

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('rejects a plan without an offer', async () => {
    play.getOffers.mockResolvedValue([]);

    await expect(billing.purchase('monthly')).rejects.toThrow('no offer for productId "app.benchnote.pro.monthly"');
  });
});

it('restores the subscription that the account owns', async () => {
  expect(await billing.restore()).toMatchObject({ status: 'completed', entitlement: { active: true } });
});
