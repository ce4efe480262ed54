import type { AppStoreModule, AppStoreProduct, AppStoreTransaction } from '../../modules/store-billing';

import {
  BillingError,
  PLAN_PERIODS,
  PRODUCT_IDS,
  type Billing,
  type BillingErrorReason,
  type Plan,
  type StoreTransaction,
} from './billing';

const REASON_BY_ERROR_CODE: Partial<Record<string, BillingErrorReason>> = {
  ERR_USER_CANCELLED: 'cancelled',
  ERR_NETWORK: 'storeUnreachable',
};
const REASON_BY_STATUS = { pending: 'pending', userCancelled: 'cancelled', unknown: 'failed' } as const;

function throwBillingError({ code = '', message }: Error & { code?: string }): never {
  throw new BillingError(REASON_BY_ERROR_CODE[code] ?? 'failed', `code=${code}, message=${message}`);
}

function convertProduct({ id, displayPrice, price, currencyCode, billingPeriod }: AppStoreProduct): Plan[] {
  const period = PLAN_PERIODS[billingPeriod];
  return period ? [{ id, period, displayPrice, priceMicros: Math.round(price * 1e6), currencyCode }] : [];
}

function convertTransaction({ id, jwsRepresentation }: AppStoreTransaction): StoreTransaction {
  return { id, store: 'app_store', receipt: jwsRepresentation };
}

export function createAppStoreBilling(storeKit: AppStoreModule): Billing {
  async function getEntitlement(): Promise<StoreTransaction[]> {
    const transactions = [
      ...(await storeKit.getUnfinishedTransactions()),
      ...(await storeKit.getCurrentEntitlements()),
    ];
    // An active transaction that is also unfinished appears in both lists.
    const transactionById = new Map(transactions.map((transaction) => [transaction.id, transaction]));
    return [...transactionById.values()].map(convertTransaction);
  }

  return {
    async getPlans() {
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS)).catch(throwBillingError);
      return products.flatMap(convertProduct);
    },
    async purchase(planId, billingAccountToken) {
      const result = await storeKit.purchase(planId, billingAccountToken).catch(throwBillingError);
      if (result.status === 'success') return convertTransaction(result.transaction);
      throw new BillingError(REASON_BY_STATUS[result.status], `planId=${planId}, status=${result.status}`);
    },
    async restore() {
      await storeKit.sync().catch(throwBillingError);
      return getEntitlement();
    },
    getEntitlement,
    finishTransaction: (transaction) => storeKit.finishTransaction(transaction.id),
    onTransactionUpdate(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
