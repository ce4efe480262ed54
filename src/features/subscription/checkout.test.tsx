import {
  MONTHLY_PLAN,
  TRANSACTION,
  acceptReceipts,
  buildSubscriberAccount,
  createBillingMock,
  refuseReceipts,
} from '@tests/billing';
import { buildAccount, buildToken } from '@tests/builders';
import { runQueryIntervals } from '@tests/query-timers';
import { renderApp, waitUntilIdle } from '@tests/render-app';
import { setOnline, stubServer } from '@tests/stub-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BillingError } from '@/services/billing';

const SUCCESS_MESSAGE = /^Polyvane Plus is active/;

let billing;

beforeEach(() => {
  billing = createBillingMock();
  acceptReceipts();
});

async function openPaywall({ isSignedIn = true } = {}) {
  const app = await renderApp('/settings', { isSignedIn, services: { billing } });
  act(() => router.push('/paywall'));
  await screen.findByRole('radio', { name: /^Monthly/ });
  return app;
}

function buyMonthlyPlan() {
  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Subscribe/ }));
}

function restorePurchases() {
  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));
}

function getSentReceipts() {
  return stubServer.getRequests('POST /billing/purchases').map((request) => request.body);
}

async function completeSignIn({ sessionStore }) {
  await screen.findByRole('button', { name: 'Continue with email' });
  await act(() => sessionStore.signIn(buildToken()));
}

describe('a successful purchase', () => {
  let app;

  beforeEach(async () => {
    app = await openPaywall();
    buyMonthlyPlan();
    await screen.findByText(SUCCESS_MESSAGE);
  });

  test('buys the selected plan with the billing token of the account', () => {
    expect(billing.purchase.mock.calls).toEqual([[MONTHLY_PLAN.id, buildAccount().billingAccountToken]]);
  });

  test('sends the receipt to the server once', async () => {
    await waitUntilIdle(app);

    expect(getSentReceipts()).toEqual([{ store: 'app_store', receipt: 'signed-transaction' }]);
  });

  test('finishes the transaction', () => {
    expect(billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION);
  });

  test('returns to the screen of origin', async () => {
    await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  });

  test('shows the subscription in Settings', async () => {
    expect(await screen.findByText('Renews on Mar 15, 2030')).toBeOnTheScreen();
  });
});

test('a purchase that the store also reports as an update is sent once', async () => {
  billing.purchase.mockImplementation(async () => {
    billing.emitTransaction(TRANSACTION);
    return TRANSACTION;
  });
  const app = await openPaywall();

  buyMonthlyPlan();

  await screen.findByText(SUCCESS_MESSAGE);
  await waitUntilIdle(app);
  expect(getSentReceipts()).toHaveLength(1);
});

test.each([
  ['cancelled', /^Purchase cancelled/],
  ['failed', /^The store couldn’t complete the purchase/],
  ['pending', /^Your purchase is waiting for approval/],
  ['storeUnreachable', /^We couldn’t reach the store/],
  ['alreadyOwned', /^The store already has your order/],
])('the store result "%s" is explained and sends no receipt', async (reason, expectedMessage) => {
  billing.purchase.mockRejectedValue(new BillingError(reason, 'test'));
  await openPaywall();

  buyMonthlyPlan();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentReceipts()).toEqual([]);
});

test.each([
  [422, 'invalid_receipt', /^We couldn’t verify this purchase/],
  [409, 'receipt_owned_by_another_account', /^This subscription belongs to another/],
  [503, 'store_unavailable', /^Your purchase is safe/],
])('%d %s is explained and leaves the transaction unfinished', async (status, code, expectedMessage) => {
  refuseReceipts(status, code);
  await openPaywall();

  buyMonthlyPlan();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(billing.finishTransaction).not.toHaveBeenCalled();
});

test('an accepted receipt that grants no access yet is reported as pending', async () => {
  stubServer.setResponse('POST /billing/purchases', { body: buildAccount() });
  await openPaywall();

  buyMonthlyPlan();

  expect(await screen.findByText(/^Your purchase is waiting for approval/)).toBeOnTheScreen();
});

test('an unconfirmed purchase is not offered a second time', async () => {
  refuseReceipts(503, 'store_unavailable');
  await openPaywall();

  buyMonthlyPlan();

  await screen.findByRole('button', { name: 'Done' });
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('an unconfirmed purchase unlocks by itself when the server recovers', async () => {
  refuseReceipts(503, 'store_unavailable');
  const app = await openPaywall();
  buyMonthlyPlan();
  await screen.findByText(/^Your purchase is safe/);
  await waitUntilIdle(app);

  acceptReceipts();
  runQueryIntervals();

  expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
});

describe('the payment sheet does not open', () => {
  test('while the server is unreachable', async () => {
    await openPaywall();
    setOnline(false);

    buyMonthlyPlan();

    await screen.findByText(/^We couldn’t reach Polyvane/);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('when the account has subscribed on another phone', async () => {
    await openPaywall();
    stubServer.setResponse('GET /account', { body: buildSubscriberAccount() });

    buyMonthlyPlan();

    await screen.findByText(SUCCESS_MESSAGE);
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test.each([
    ['an unconfirmed purchase', 503, 'store_unavailable', /^Your purchase is safe/],
    ['the subscription of another account', 409, 'receipt_owned_by_another_account', /belongs to another/],
  ])('when the store account holds %s', async (_description, status, code, expectedMessage) => {
    billing = createBillingMock([TRANSACTION]);
    refuseReceipts(status, code);
    await openPaywall();

    buyMonthlyPlan();

    await screen.findByText(expectedMessage);
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('unlocks with the transaction that the store returns', async () => {
    billing.restore.mockResolvedValue([TRANSACTION]);
    await openPaywall();

    restorePurchases();

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    restorePurchases();

    expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  test('says when the user dismisses the store password prompt', async () => {
    billing.restore.mockRejectedValue(new BillingError('cancelled', 'test'));
    await openPaywall();

    restorePurchases();

    expect(await screen.findByText('Restore cancelled.')).toBeOnTheScreen();
  });
});

describe('a guest', () => {
  test('buys the selected plan after signing in', async () => {
    const app = await openPaywall({ isSignedIn: false });
    buyMonthlyPlan();

    await completeSignIn(app);

    await screen.findByText(SUCCESS_MESSAGE);
    expect(billing.purchase.mock.calls).toEqual([[MONTHLY_PLAN.id, buildAccount().billingAccountToken]]);
  });

  test('whose store account holds a subscription sends its receipt once after signing in', async () => {
    billing = createBillingMock([TRANSACTION]);
    const app = await openPaywall({ isSignedIn: false });
    buyMonthlyPlan();

    await completeSignIn(app);

    await screen.findByText(SUCCESS_MESSAGE);
    await waitUntilIdle(app);
    expect(getSentReceipts()).toHaveLength(1);
  });

  test('restores after signing in', async () => {
    billing.restore.mockResolvedValue([TRANSACTION]);
    const app = await openPaywall({ isSignedIn: false });
    restorePurchases();

    await completeSignIn(app);

    expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  });
});
