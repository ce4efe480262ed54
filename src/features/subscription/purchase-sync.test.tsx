import { TRANSACTION, acceptReceipts, createBillingMock, refuseReceipts } from '@tests/billing';
import { buildToken } from '@tests/builders';
import { runQueryIntervals } from '@tests/query-timers';
import { renderWithProviders, waitUntilIdle } from '@tests/render-app';
import { stubServer } from '@tests/stub-server';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useAccount } from '@/features/account/use-account';
import { BillingError } from '@/services/billing';

import { PurchaseSync } from './purchase-sync';

function TierProbe() {
  return (
    <>
      <PurchaseSync />
      <Text>{useAccount().data?.tier}</Text>
    </>
  );
}

async function launchApp(billing, { isSignedIn = true } = {}) {
  const app = await renderWithProviders(<TierProbe />, { isSignedIn, services: { billing } });
  await waitUntilIdle(app);
  return app;
}

beforeEach(acceptReceipts);

test('a signed-in launch sends the entitlements of the store account', async () => {
  await launchApp(createBillingMock([TRANSACTION]));

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});

test('a guest does not contact the store', async () => {
  const billing = createBillingMock([TRANSACTION]);

  await launchApp(billing, { isSignedIn: false });

  expect(billing.getEntitlement).not.toHaveBeenCalled();
});

test('signing in sends the entitlements', async () => {
  const { sessionStore } = await launchApp(createBillingMock([TRANSACTION]), { isSignedIn: false });

  await act(() => sessionStore.signIn(buildToken()));

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});

test('a transaction that completes later is sent', async () => {
  const billing = createBillingMock();
  await launchApp(billing);

  act(() => billing.emitTransaction(TRANSACTION));

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});

test('a transaction is finished once a retry reaches the server', async () => {
  const billing = createBillingMock([TRANSACTION]);
  refuseReceipts(503, 'store_unavailable');
  await launchApp(billing);
  expect(billing.finishTransaction).not.toHaveBeenCalled();

  acceptReceipts();
  runQueryIntervals();

  await waitFor(() => expect(billing.finishTransaction).toHaveBeenCalledWith(TRANSACTION));
});

test('a refused receipt is not retried', async () => {
  refuseReceipts(409, 'receipt_owned_by_another_account');
  const app = await launchApp(createBillingMock([TRANSACTION]));

  runQueryIntervals();

  await waitUntilIdle(app);
  expect(stubServer.getRequests('POST /billing/purchases')).toHaveLength(1);
});

test('a transaction that fails to finish still unlocks', async () => {
  const billing = createBillingMock([TRANSACTION]);
  billing.finishTransaction.mockRejectedValue(new Error('The store is unavailable'));

  await launchApp(billing);

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});

test('a phone without store billing is not polled', async () => {
  const billing = createBillingMock();
  billing.getEntitlement.mockRejectedValue(new BillingError('failed', 'responseCode=3'));
  const app = await launchApp(billing);

  runQueryIntervals();

  await waitUntilIdle(app);
  expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
});

test('a store that was unreachable is read again', async () => {
  const billing = createBillingMock([TRANSACTION]);
  billing.getEntitlement.mockRejectedValue(new BillingError('storeUnreachable', 'responseCode=12'));
  await launchApp(billing);

  billing.getEntitlement.mockResolvedValue([TRANSACTION]);
  runQueryIntervals();

  expect(await screen.findByText('subscriber')).toBeOnTheScreen();
});
