import { createAppStoreBilling } from './app-store-billing';

const PRODUCT = {
  id: 'polyvane.plus.yearly',
  displayPrice: '79,99 €',
  price: 79.99,
  currencyCode: 'EUR',
  billingPeriod: 'P1Y',
};
const ACTIVE = { id: '18446744073709551615', jwsRepresentation: 'active-jws' };
const EXPIRED = { id: '1001', jwsRepresentation: 'expired-jws' };

let storeKit;
let billing;

beforeEach(() => {
  storeKit = {
    getProducts: jest.fn(async () => [PRODUCT]),
    purchase: jest.fn(async () => ({ status: 'success', transaction: ACTIVE })),
    sync: jest.fn(async () => {}),
    getCurrentEntitlements: jest.fn(async () => [ACTIVE]),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
  };
  billing = createAppStoreBilling(storeKit);
});

test('a product becomes a plan with the price text of the store', async () => {
  expect(await billing.getPlans()).toEqual([
    { id: PRODUCT.id, period: 'year', displayPrice: '79,99 €', priceMicros: 79_990_000, currencyCode: 'EUR' },
  ]);
});

test('a product with another billing period is not offered', async () => {
  storeKit.getProducts.mockResolvedValue([{ ...PRODUCT, billingPeriod: 'P6M' }]);

  expect(await billing.getPlans()).toEqual([]);
});

test('a purchase carries the billing account token', async () => {
  await billing.purchase(PRODUCT.id, 'account-token');

  expect(storeKit.purchase).toHaveBeenCalledWith(PRODUCT.id, 'account-token');
});

test('the receipt of a purchase is its signed transaction', async () => {
  const transaction = await billing.purchase(PRODUCT.id, 'account-token');

  expect(transaction).toEqual({ id: ACTIVE.id, store: 'app_store', receipt: 'active-jws' });
});

test('a purchase stays unfinished until the caller finishes it', async () => {
  const transaction = await billing.purchase(PRODUCT.id, 'account-token');
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();

  await billing.finishTransaction(transaction);

  expect(storeKit.finishTransaction).toHaveBeenCalledWith(ACTIVE.id);
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
  ['unknown', 'failed'],
])('the purchase status %s has the reason %s', async (status, reason) => {
  storeKit.purchase.mockResolvedValue({ status });

  await expect(billing.purchase(PRODUCT.id, 'account-token')).rejects.toMatchObject({ reason });
});

test.each([
  ['ERR_USER_CANCELLED', 'cancelled'],
  ['ERR_NETWORK', 'storeUnreachable'],
  ['ERR_UNEXPECTED', 'failed'],
])('the native error %s has the reason %s', async (code, reason) => {
  storeKit.sync.mockRejectedValue(Object.assign(new Error('Native failure'), { code }));

  await expect(billing.restore()).rejects.toMatchObject({ reason });
});

test('the entitlement lists each active or unfinished transaction once', async () => {
  storeKit.getUnfinishedTransactions.mockResolvedValue([EXPIRED, ACTIVE]);

  const transactions = await billing.getEntitlement();

  expect(transactions.map(({ receipt }) => receipt)).toEqual(['expired-jws', 'active-jws']);
});

test('reading the entitlement does not prompt for the store password', async () => {
  await billing.getEntitlement();

  expect(storeKit.sync).not.toHaveBeenCalled();
});
