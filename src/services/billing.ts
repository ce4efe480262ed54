import type { PurchaseSubmission } from '@/api/types';

/** The subscription products, as named in App Store Connect, the Play Console and the server's configuration. */
export const PRODUCT_IDS = { month: 'polyvane.plus.monthly', year: 'polyvane.plus.yearly' } as const;

/** The plan period for each supported ISO 8601 billing period. */
export const PLAN_PERIODS: Partial<Record<string, Plan['period']>> = { P1M: 'month', P1Y: 'year' };

export interface Plan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** The billed amount, formatted by the store. */
  displayPrice: string;
  /** The billed amount in millionths of the currency unit. */
  priceMicros: number;
  currencyCode: string;
}

export interface StoreTransaction extends PurchaseSubmission {
  id: string;
}

/** `pending`: the payment awaits approval. If it completes, `onTransactionUpdate` reports it. */
export type BillingErrorReason = 'cancelled' | 'pending' | 'alreadyOwned' | 'storeUnreachable' | 'failed';

export class BillingError extends Error {
  constructor(
    readonly reason: BillingErrorReason,
    detail: string,
  ) {
    super(`Store request did not complete: reason=${reason}, ${detail}`);
  }
}

/** The app store's billing. A transaction grants nothing until the server has verified it. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Opens the store's payment sheet. Rejects with `BillingError` unless the user has paid. */
  purchase(planId: string, billingAccountToken: string): Promise<StoreTransaction>;
  /** Like `getEntitlement`, but may prompt for the store password, so call it only in response to a tap. */
  restore(): Promise<StoreTransaction[]>;
  /** Returns the store account's active and unfinished transactions without prompting. */
  getEntitlement(): Promise<StoreTransaction[]>;
  /** Tells the store that the server has accepted `transaction`. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
  /** Calls `listener` when the store reports a change, such as a renewal. Returns the unsubscribe function. */
  onTransactionUpdate(listener: () => void): () => void;
}
