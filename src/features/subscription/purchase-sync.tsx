import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { BACKGROUND_TASK_META } from '@/api/background-task';
import { useSession } from '@/features/auth/session-context';

import { syncPurchases } from './purchase-flow';
import { usePurchaseContext } from './use-purchase-context';

const PURCHASE_SYNC_QUERY_KEY = ['purchaseSync'] as const;

/** Uses a reset, because a refetch would join a first run that read the store before the change. */
export function restartPurchaseSync(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY });
}

/**
 * Sends the store's transactions to the server for the signed-in account. As a query, it runs at launch, at
 * sign-in, on reconnect and on foreground, and repeats during an outage. The store is the durable queue.
 */
export function PurchaseSync(): null {
  const context = usePurchaseContext();
  const { billing } = context;
  const queryClient = useQueryClient();
  const { userId } = useSession();

  useQuery({
    queryKey: PURCHASE_SYNC_QUERY_KEY,
    queryFn: async () => {
      const outcome = await syncPurchases(context);
      if (outcome === 'unconfirmed' || outcome === 'storeUnreachable') {
        throw new Error(`The purchase sync must be repeated: outcome=${outcome}`);
      }
      return outcome;
    },
    enabled: userId !== null,
    // The user may have just subscribed or cancelled in the store's own app.
    staleTime: 0,
    meta: BACKGROUND_TASK_META,
  });

  useEffect(
    () => billing.onTransactionUpdate(() => restartPurchaseSync(queryClient)),
    [billing, queryClient],
  );

  return null;
}
