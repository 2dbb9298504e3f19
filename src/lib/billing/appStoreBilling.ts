import { parsePeriodDayCount, PLAN_IDS, PRODUCT_IDS } from './products';
import { APP_STORE } from './storefronts';
import { subscribeToEntitlement } from './subscribeToEntitlement';
import type { StoreKitModule, StoreKitProduct, StoreKitTransaction } from '../../../modules/store-billing/types';
import { FREE_ENTITLEMENT, isEntitlementActive, type Entitlement, type PlanId } from '../../domain/entitlement';
import type { Billing, Plan } from '../../services/Billing';

function createPlan(id: PlanId, { displayPrice, freeTrialPeriod, isEligibleForIntroOffer }: StoreKitProduct): Plan {
  const trialDayCount = freeTrialPeriod && isEligibleForIntroOffer ? parsePeriodDayCount(freeTrialPeriod) : null;
  return { id, price: displayPrice, trialDayCount };
}

function createEntitlement(plan: PlanId, transaction: StoreKitTransaction, checkedAt: number): Entitlement {
  return {
    plan,
    active: true,
    trialEndsAt: transaction.isIntroductoryOffer ? transaction.expiresAt : null,
    expiresAt: Math.max(transaction.expiresAt, transaction.gracePeriodExpiresAt ?? 0),
    checkedAt,
  };
}

export function createAppStoreBilling(storeKit: StoreKitModule, getCurrentTime: () => number): Billing {
  async function getEndedPlan(): Promise<Entitlement['plan']> {
    const productIds = await storeKit.getPurchasedProductIds(Object.values(PRODUCT_IDS));
    return PLAN_IDS.find((planId) => productIds.includes(PRODUCT_IDS[planId])) ?? 'none';
  }

  async function getEntitlement(): Promise<Entitlement> {
    const transactions = await storeKit.getCurrentEntitlements();
    const checkedAt = getCurrentTime();
    const entitlements = PLAN_IDS.flatMap((planId) =>
      transactions
        .filter(({ productId }) => productId === PRODUCT_IDS[planId])
        .map((transaction) => createEntitlement(planId, transaction, checkedAt)),
    );
    if (entitlements.length === 0) return { ...FREE_ENTITLEMENT, plan: await getEndedPlan(), checkedAt };

    const activeEntitlement = entitlements.find((entitlement) => isEntitlementActive(entitlement, checkedAt));
    if (activeEntitlement !== undefined) return activeEntitlement;
    // StoreKit still lists the subscription but has not fetched its renewal or grace period: unknown, not inactive.
    throw new Error(`All current StoreKit transactions expire before checkedAt ${checkedAt}`);
  }

  return {
    storefront: APP_STORE,
    async getPlans() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return PLAN_IDS.flatMap((planId) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
        return product === undefined ? [] : createPlan(planId, product);
      });
    },
    async purchase(planId) {
      const status = await storeKit.purchaseProduct(PRODUCT_IDS[planId]);
      return status === 'completed' ? { status, entitlement: await getEntitlement() } : { status };
    },
    async restore() {
      const status = await storeKit.syncTransactions();
      return status === 'completed' ? { status, entitlement: await getEntitlement() } : { status };
    },
    getEntitlement,
    onEntitlementChange: (listener) => subscribeToEntitlement(storeKit, getEntitlement, listener),
  };
}
