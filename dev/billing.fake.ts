import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  BillingError,
  PRODUCT_IDS,
  type Billing,
  type Plan,
  type StoreTransaction,
} from '@/services/billing';

export type FakeBillingOutcome = 'succeed' | 'cancel' | 'fail' | 'pending' | 'unreachable';

export interface FakeBilling extends Billing {
  getOutcome(): FakeBillingOutcome;
  /** Sets how the store answers. Changing to `succeed` also approves a pending purchase. */
  setOutcome(outcome: FakeBillingOutcome): Promise<void>;
  /** Empties the store account, so that another user can buy on this phone. */
  clearPurchase(): Promise<void>;
}

const RECEIPT_STORAGE_KEY = 'fakeBillingReceipt';
const PLANS: Plan[] = [
  {
    id: PRODUCT_IDS.month,
    period: 'month',
    displayPrice: '$9.99',
    priceMicros: 9_990_000,
    currencyCode: 'USD',
  },
  {
    id: PRODUCT_IDS.year,
    period: 'year',
    displayPrice: '$79.99',
    priceMicros: 79_990_000,
    currencyCode: 'USD',
  },
];
const REASON_BY_OUTCOME = {
  cancel: 'cancelled',
  fail: 'failed',
  pending: 'pending',
  unreachable: 'storeUnreachable',
} as const;

function buildTransaction(receipt: string): StoreTransaction {
  return { id: receipt, store: 'app_store', receipt };
}

/** Creates a receipt that only the dev server accepts. Like a store account, it survives a restart. */
async function recordPurchase(planId: string): Promise<StoreTransaction> {
  const receipt = `demo:${planId}:${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
  return buildTransaction(receipt);
}

async function getEntitlement(): Promise<StoreTransaction[]> {
  const receipt = await AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
  return receipt === null ? [] : [buildTransaction(receipt)];
}

export function createFakeBilling(): FakeBilling {
  let outcome: FakeBillingOutcome = 'succeed';
  let pendingPlanId: string | null = null;
  const listeners = new Set<() => void>();

  function assertReachable() {
    if (outcome === 'unreachable') throw new BillingError('storeUnreachable', `outcome=${outcome}`);
  }

  return {
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(planId) {
      if (outcome === 'succeed') return recordPurchase(planId);
      if (outcome === 'pending') pendingPlanId = planId;
      throw new BillingError(REASON_BY_OUTCOME[outcome], `outcome=${outcome}`);
    },
    async restore() {
      assertReachable();
      return getEntitlement();
    },
    getEntitlement,
    finishTransaction: () => Promise.resolve(),
    onTransactionUpdate(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getOutcome: () => outcome,
    async setOutcome(nextOutcome) {
      outcome = nextOutcome;
      if (outcome !== 'succeed' || pendingPlanId === null) return;
      await recordPurchase(pendingPlanId);
      pendingPlanId = null;
      listeners.forEach((listener) => listener());
    },
    async clearPurchase() {
      pendingPlanId = null;
      await AsyncStorage.removeItem(RECEIPT_STORAGE_KEY);
    },
  };
}
