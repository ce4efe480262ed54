import { createFakeBilling } from './billing.fake';

const PLAN_ID = 'polyvane.plus.monthly';

test('a purchase has the receipt format that the dev server accepts', async () => {
  const { receipt } = await createFakeBilling().purchase(PLAN_ID, 'account-token');

  expect(receipt).toMatch(/^demo:polyvane\.plus\.monthly:\w+$/);
});

test('a purchase can be restored after a restart', async () => {
  const transaction = await createFakeBilling().purchase(PLAN_ID, 'account-token');

  expect(await createFakeBilling().restore()).toEqual([transaction]);
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['pending', 'pending'],
  ['unreachable', 'storeUnreachable'],
])('the outcome %s rejects a purchase with the reason %s', async (outcome, reason) => {
  const billing = createFakeBilling();
  await billing.setOutcome(outcome);

  await expect(billing.purchase(PLAN_ID, 'account-token')).rejects.toMatchObject({ reason });
});

test('changing the outcome to succeed approves a pending purchase', async () => {
  const billing = createFakeBilling();
  const listener = jest.fn();
  billing.onTransactionUpdate(listener);
  await billing.setOutcome('pending');
  await billing.purchase(PLAN_ID, 'account-token').catch(() => {});

  await billing.setOutcome('succeed');

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await billing.getEntitlement()).toHaveLength(1);
});
