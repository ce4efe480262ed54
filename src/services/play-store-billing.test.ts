import { createPlayStoreBilling } from './play-store-billing';

const PRODUCT_ID = 'polyvane.plus.yearly';
const BASE_PLAN = {
  productId: PRODUCT_ID,
  isBasePlan: true,
  offerToken: 'base-plan-token',
  formattedPrice: '₩119,000',
  priceAmountMicros: 119_000_000_000,
  priceCurrencyCode: 'KRW',
  billingPeriod: 'P1Y',
};
const DISCOUNT = { ...BASE_PLAN, isBasePlan: false, offerToken: 'discount-token' };
const PURCHASED = { purchaseToken: 'purchase-token', productIds: [PRODUCT_ID], isPurchased: true };
const PENDING = { ...PURCHASED, purchaseToken: 'pending-token', isPurchased: false };

let listeners;
let playBilling;
let billing;

function emitUpdate(responseCode, purchases = []) {
  listeners.forEach((listener) => listener({ responseCode, purchases }));
}

function purchaseWithResult(responseCode, purchases = []) {
  playBilling.launchBillingFlow.mockImplementation(async () => {
    setImmediate(() => emitUpdate(responseCode, purchases));
    return 0;
  });
  return billing.purchase(PRODUCT_ID, 'account-token');
}

beforeEach(() => {
  listeners = new Set();
  playBilling = {
    queryOffers: jest.fn(async () => ({ responseCode: 0, offers: [DISCOUNT, BASE_PLAN] })),
    queryPurchases: jest.fn(async () => ({ responseCode: 0, purchases: [PENDING, PURCHASED] })),
    launchBillingFlow: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  billing = createPlayStoreBilling(playBilling);
});

test('only a base plan becomes a plan', async () => {
  expect(await billing.getPlans()).toEqual([
    { id: PRODUCT_ID, period: 'year', displayPrice: '₩119,000', priceMicros: 119e9, currencyCode: 'KRW' },
  ]);
});

test('a purchase launches the base plan with the billing account token', async () => {
  await purchaseWithResult(0, [PURCHASED]);

  expect(playBilling.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'base-plan-token', 'account-token');
});

test('the receipt of a purchase is its purchase token', async () => {
  expect(await purchaseWithResult(0, [PURCHASED])).toMatchObject({
    store: 'play_store',
    receipt: 'purchase-token',
  });
});

test('an unpaid purchase has the reason pending', async () => {
  await expect(purchaseWithResult(0, [PENDING])).rejects.toMatchObject({ reason: 'pending' });
});

test.each([
  [1, 'cancelled'],
  [7, 'alreadyOwned'],
  [-1, 'storeUnreachable'],
  [2, 'storeUnreachable'],
  [12, 'storeUnreachable'],
  [3, 'failed'],
])('the response code %d has the reason %s', async (responseCode, reason) => {
  await expect(purchaseWithResult(responseCode)).rejects.toMatchObject({ reason });
});

test('a payment sheet that fails to open rejects without leaving a listener', async () => {
  playBilling.launchBillingFlow.mockResolvedValue(5);

  await expect(billing.purchase(PRODUCT_ID, 'account-token')).rejects.toMatchObject({ reason: 'failed' });
  expect(listeners.size).toBe(0);
});

test('a product without a base plan cannot be bought', async () => {
  playBilling.queryOffers.mockResolvedValue({ responseCode: 0, offers: [] });

  await expect(billing.purchase(PRODUCT_ID, 'account-token')).rejects.toMatchObject({ reason: 'failed' });
});

test('the entitlement omits unpaid purchases', async () => {
  const transactions = await billing.getEntitlement();

  expect(transactions.map(({ receipt }) => receipt)).toEqual(['purchase-token']);
});

test('a failed query is an error rather than an empty entitlement', async () => {
  playBilling.queryPurchases.mockResolvedValue({ responseCode: 2, purchases: [] });

  await expect(billing.restore()).rejects.toMatchObject({ reason: 'storeUnreachable' });
});

test('only a successful update is reported', () => {
  const listener = jest.fn();
  billing.onTransactionUpdate(listener);

  emitUpdate(1);
  emitUpdate(0, [PURCHASED]);

  expect(listener).toHaveBeenCalledTimes(1);
});
