import type { Plan, StoreTransaction } from '@/services/billing';

import { buildAccount } from './builders';
import { stubServer } from './stub-server';

export const MONTHLY_PLAN: Plan = {
  id: 'polyvane.plus.monthly',
  period: 'month',
  displayPrice: '$9.99',
  priceMicros: 9_990_000,
  currencyCode: 'USD',
};
export const YEARLY_PLAN: Plan = {
  id: 'polyvane.plus.yearly',
  period: 'year',
  displayPrice: '$79.99',
  priceMicros: 79_990_000,
  currencyCode: 'USD',
};
export const TRANSACTION: StoreTransaction = {
  id: '2001',
  store: 'app_store',
  receipt: 'signed-transaction',
};

export function buildSubscriberAccount(subscriptionOverrides = {}) {
  return buildAccount({
    tier: 'subscriber',
    subscription: {
      store: 'app_store',
      productId: YEARLY_PLAN.id,
      expiresAt: '2030-03-15T11:00:00Z',
      willRenew: true,
      ...subscriptionOverrides,
    },
  });
}

/** A store whose account holds `initialTransactions` and in which every purchase succeeds. */
export function createBillingMock(initialTransactions: StoreTransaction[] = []) {
  const transactions = [...initialTransactions];
  const listeners = new Set<() => void>();
  return {
    getPlans: jest.fn(async () => [MONTHLY_PLAN, YEARLY_PLAN]),
    purchase: jest.fn(async () => {
      transactions.push(TRANSACTION);
      return TRANSACTION;
    }),
    restore: jest.fn(async () => [...transactions]),
    getEntitlement: jest.fn(async () => [...transactions]),
    finishTransaction: jest.fn(async () => {}),
    onTransactionUpdate(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Completes a transaction outside a purchase call, as an approval or a renewal does. */
    emitTransaction(transaction: StoreTransaction) {
      transactions.push(transaction);
      listeners.forEach((listener) => listener());
    },
  };
}

/** Makes the stub server accept any receipt and report a subscriber from then on. */
export function acceptReceipts() {
  stubServer.setResponse('POST /billing/purchases', () => {
    stubServer.setResponse('GET /account', { body: buildSubscriberAccount() });
    return { body: buildSubscriberAccount() };
  });
}

export function refuseReceipts(status: number, code: string) {
  stubServer.setResponse('POST /billing/purchases', {
    status,
    body: { code, detail: 'Refused by the stub.' },
  });
}
