import { parsePeriodDayCount, PLAN_IDS, PRODUCT_IDS } from './products';
import { GOOGLE_PLAY } from './storefronts';
import { subscribeToEntitlement } from './subscribeToEntitlement';
import type { PlayBillingModule, PlayOffer, PlayPurchase } from '../../../modules/store-billing/types';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '../../domain/entitlement';
import { DAY_MS } from '../../domain/time';
import type { Billing, Plan, PurchaseResult } from '../../services/Billing';

/** Play Billing gives the client no expiry date, so each successful check is valid for this long. */
const CHECK_VALIDITY_MS = 7 * DAY_MS;

function getTrialDayCount({ pricingPhases }: PlayOffer): number | null {
  const [firstPhase] = pricingPhases;
  // An offer with a third, discounted phase would contradict the renewal terms that Upgrade displays.
  const isFreeTrial = pricingPhases.length === 2 && firstPhase?.priceAmountMicros === 0;
  return isFreeTrial ? parsePeriodDayCount(firstPhase.billingPeriod) : null;
}

/** Selects the free trial, which Play lists only for an eligible account, or else the base plan. */
function selectOffer(offers: PlayOffer[], planId: PlanId): { plan: Plan; offerToken: string } | null {
  const productOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[planId]);
  const trialOffer = productOffers.find((offer) => getTrialDayCount(offer) !== null);
  const offer = trialOffer ?? productOffers.find(({ offerId }) => !offerId);
  const recurringPhase = offer?.pricingPhases.at(-1);
  if (offer === undefined || recurringPhase === undefined) return null;
  return {
    plan: { id: planId, price: recurringPhase.formattedPrice, trialDayCount: getTrialDayCount(offer) },
    offerToken: offer.offerToken,
  };
}

function createEntitlement(purchases: PlayPurchase[], checkedAt: number): Entitlement {
  const ownedProductIds = purchases
    .filter(({ state }) => state === 'purchased')
    .flatMap(({ productIds }) => productIds);
  const plan = PLAN_IDS.find((planId) => ownedProductIds.includes(PRODUCT_IDS[planId]));
  if (plan === undefined) return { ...FREE_ENTITLEMENT, checkedAt };
  return { plan, active: true, trialEndsAt: null, expiresAt: checkedAt + CHECK_VALIDITY_MS, checkedAt };
}

export function createPlayBilling(play: PlayBillingModule, getCurrentTime: () => number): Billing {
  /** Play refunds a purchase that is not acknowledged within 3 days, so every query retries the acknowledgement. */
  async function queryAndAcknowledgePurchases(): Promise<PlayPurchase[]> {
    const purchases = await play.getPurchases();
    const newPurchases = purchases.filter(({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged);
    void Promise.allSettled(newPurchases.map(({ purchaseToken }) => play.acknowledgePurchase(purchaseToken)));
    return purchases;
  }

  const getEntitlement = async () => createEntitlement(await queryAndAcknowledgePurchases(), getCurrentTime());

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    const productId = PRODUCT_IDS[planId];
    const offer = selectOffer(await play.getOffers([productId]), planId);
    if (offer === null) throw new Error(`Google Play has no offer for productId "${productId}"`);

    const status = await play.purchaseOffer(productId, offer.offerToken);
    if (status === 'cancelled') return { status };

    const purchases = await queryAndAcknowledgePurchases();
    const entitlement = createEntitlement(purchases, getCurrentTime());
    if (!entitlement.active && purchases.some(({ state }) => state === 'pending')) return { status: 'pending' };

    // A Play purchase does not name its offer, so this is the only time at which the trial is known.
    const trialDayCount = status === 'alreadyOwned' ? null : offer.plan.trialDayCount;
    const trialEndsAt = trialDayCount === null ? null : entitlement.checkedAt + trialDayCount * DAY_MS;
    return { status: 'completed', entitlement: { ...entitlement, trialEndsAt } };
  }

  return {
    storefront: GOOGLE_PLAY,
    async getPlans() {
      const offers = await play.getOffers(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap((planId) => selectOffer(offers, planId)?.plan ?? []);
    },
    purchase: purchasePlan,
    restore: async () => ({ status: 'completed', entitlement: await getEntitlement() }),
    getEntitlement,
    onEntitlementChange: (listener) => subscribeToEntitlement(play, getEntitlement, listener),
  };
}
