import type { AxiosInstance } from 'axios';

import { getErrorCode } from '@/api/errors';
import type { AccountResponse } from '@/api/types';
import {
  BillingError,
  type Billing,
  type BillingErrorReason,
  type StoreTransaction,
} from '@/services/billing';

/** Ordered by precedence: the outcome of several transactions is the first one that any of them has. */
const SUBMISSION_OUTCOMES = [
  'subscribed',
  'unconfirmed',
  'ownedByAnotherAccount',
  'invalid',
  'inactive',
] as const;

/** `unconfirmed`: the server gave no verdict, so the transaction must be sent again. */
type SubmissionOutcome = (typeof SUBMISSION_OUTCOMES)[number];
export type PurchaseOutcome = SubmissionOutcome | BillingErrorReason | 'serverUnreachable';

export interface PurchaseContext {
  billing: Billing;
  apiClient: AxiosInstance;
  /** Posts the transaction's receipt and resolves with the account that the server returns. */
  sendReceipt: (transaction: StoreTransaction) => Promise<AccountResponse>;
  /** Receives each account that the server returns. */
  storeAccount: (account: AccountResponse) => Promise<void>;
}

function getSubmissionFailure(error: unknown): SubmissionOutcome {
  const errorCode = getErrorCode(error);
  if (errorCode === 'receipt_owned_by_another_account') return 'ownedByAnotherAccount';
  return errorCode === 'invalid_receipt' ? 'invalid' : 'unconfirmed';
}

function getBillingFailure(error: unknown): BillingErrorReason {
  return error instanceof BillingError ? error.reason : 'failed';
}

async function submitTransaction(
  { billing, sendReceipt, storeAccount }: PurchaseContext,
  transaction: StoreTransaction,
): Promise<SubmissionOutcome> {
  try {
    const account = await sendReceipt(transaction);
    await storeAccount(account);
    // The store keeps reporting a transaction that failed to finish, so the next sync finishes it.
    await billing.finishTransaction(transaction).catch(() => {});
    return account.tier === 'subscriber' ? 'subscribed' : 'inactive';
  } catch (error) {
    return getSubmissionFailure(error);
  }
}

/** Sends each transaction to the server and finishes those that it accepts. */
async function submitTransactions(
  context: PurchaseContext,
  transactions: StoreTransaction[],
): Promise<SubmissionOutcome> {
  const outcomes = new Set<SubmissionOutcome>();
  for (const transaction of transactions) outcomes.add(await submitTransaction(context, transaction));
  return SUBMISSION_OUTCOMES.find((outcome) => outcomes.has(outcome)) ?? 'inactive';
}

/** Buys `planId`, unless the account or the store account already has a subscription. */
export async function purchasePlan(context: PurchaseContext, planId: string): Promise<PurchaseOutcome> {
  const { billing, apiClient, storeAccount } = context;

  // The cached account is not enough: nobody should pay while the server is down or on a second phone.
  const response = await apiClient.get<AccountResponse>('/account').catch(() => null);
  if (!response) return 'serverUnreachable';
  await storeAccount(response.data);
  if (response.data.tier === 'subscriber') return 'subscribed';

  // Play would bill the monthly and the yearly product side by side.
  const existingOutcome = await syncPurchases(context);
  if (existingOutcome !== 'inactive' && existingOutcome !== 'invalid') return existingOutcome;

  try {
    const transaction = await billing.purchase(planId, response.data.billingAccountToken);
    const outcome = await submitTransaction(context, transaction);
    return outcome === 'inactive' ? 'pending' : outcome;
  } catch (error) {
    return getBillingFailure(error);
  }
}

export async function restorePurchases(context: PurchaseContext): Promise<PurchaseOutcome> {
  try {
    return await submitTransactions(context, await context.billing.restore());
  } catch (error) {
    return getBillingFailure(error);
  }
}

/** Sends the store account's transactions without prompting the user. */
export async function syncPurchases(context: PurchaseContext): Promise<PurchaseOutcome> {
  try {
    return await submitTransactions(context, await context.billing.getEntitlement());
  } catch (error) {
    return getBillingFailure(error);
  }
}
