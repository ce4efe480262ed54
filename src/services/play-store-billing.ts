import type {
  PlayStoreModule,
  PlayStoreOffer,
  PlayStorePurchase,
  PlayStorePurchasesResult,
} from '../../modules/store-billing';

import {
  BillingError,
  PLAN_PERIODS,
  PRODUCT_IDS,
  type Billing,
  type BillingErrorReason,
  type Plan,
  type StoreTransaction,
} from './billing';

/** The values of `BillingClient.BillingResponseCode` that the app distinguishes. */
const RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCancelled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
} as const;

const REASON_BY_RESPONSE_CODE: Partial<Record<number, BillingErrorReason>> = {
  [RESPONSE_CODES.userCancelled]: 'cancelled',
  [RESPONSE_CODES.itemAlreadyOwned]: 'alreadyOwned',
  [RESPONSE_CODES.serviceDisconnected]: 'storeUnreachable',
  [RESPONSE_CODES.serviceUnavailable]: 'storeUnreachable',
  [RESPONSE_CODES.networkError]: 'storeUnreachable',
};

function assertOk(responseCode: number): void {
  if (responseCode === RESPONSE_CODES.ok) return;
  throw new BillingError(REASON_BY_RESPONSE_CODE[responseCode] ?? 'failed', `responseCode=${responseCode}`);
}

function convertOffer(offer: PlayStoreOffer): Plan[] {
  const period = PLAN_PERIODS[offer.billingPeriod];
  if (!period) return [];
  return [
    {
      id: offer.productId,
      period,
      displayPrice: offer.formattedPrice,
      priceMicros: offer.priceAmountMicros,
      currencyCode: offer.priceCurrencyCode,
    },
  ];
}

function convertPurchase({ purchaseToken }: PlayStorePurchase): StoreTransaction {
  return { id: purchaseToken, store: 'play_store', receipt: purchaseToken };
}

export function createPlayStoreBilling(playBilling: PlayStoreModule): Billing {
  // Discount offers are left out, because the Paywall states one recurring price per plan.
  async function queryBasePlans(productIds: string[]): Promise<PlayStoreOffer[]> {
    const { responseCode, offers } = await playBilling.queryOffers(productIds);
    assertOk(responseCode);
    return offers.filter((offer) => offer.isBasePlan);
  }

  /** Opens the payment sheet and resolves with the next result that Play reports. */
  async function runBillingFlow(offer: PlayStoreOffer, accountId: string): Promise<PlayStorePurchasesResult> {
    let subscription: { remove(): void } | undefined;
    const nextResult = new Promise<PlayStorePurchasesResult>((resolve) => {
      subscription = playBilling.addListener('onPurchasesUpdated', resolve);
    });
    try {
      assertOk(await playBilling.launchBillingFlow(offer.productId, offer.offerToken, accountId));
      return await nextResult;
    } finally {
      subscription?.remove();
    }
  }

  async function getEntitlement(): Promise<StoreTransaction[]> {
    const { responseCode, purchases } = await playBilling.queryPurchases();
    assertOk(responseCode);
    return purchases.filter((purchase) => purchase.isPurchased).map(convertPurchase);
  }

  return {
    async getPlans() {
      return (await queryBasePlans(Object.values(PRODUCT_IDS))).flatMap(convertOffer);
    },
    async purchase(planId, billingAccountToken) {
      const [basePlan] = await queryBasePlans([planId]);
      if (!basePlan) throw new BillingError('failed', `no base plan for planId=${planId}`);

      const { responseCode, purchases } = await runBillingFlow(basePlan, billingAccountToken);
      assertOk(responseCode);
      const purchase = purchases.find(({ productIds }) => productIds.includes(planId));
      if (!purchase?.isPurchased) throw new BillingError('pending', `planId=${planId}`);
      return convertPurchase(purchase);
    },
    // Play has no separate restore step.
    restore: getEntitlement,
    getEntitlement,
    // The server acknowledges a Play purchase when it accepts the token.
    finishTransaction: () => Promise.resolve(),
    onTransactionUpdate(listener) {
      const subscription = playBilling.addListener('onPurchasesUpdated', ({ responseCode }) => {
        if (responseCode === RESPONSE_CODES.ok) listener();
      });
      return () => subscription.remove();
    },
  };
}
