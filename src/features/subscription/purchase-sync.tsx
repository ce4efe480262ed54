import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/features/auth/session-context';

import { submitTransactions } from './purchase-flow';
import { usePurchaseContext } from './use-purchase-context';

export const PURCHASE_SYNC_QUERY_KEY = ['purchaseSync'] as const;

/**
 * Sends the store's transactions to the server for the signed-in account. As a query, it runs at launch, at
 * sign-in and on return to the app, and repeats while it fails. The store is the durable queue.
 */
export function PurchaseSync(): null {
  const context = usePurchaseContext();
  const { billing } = context;
  const isSignedIn = useSession().userId !== null;

  const { refetch } = useQuery({
    queryKey: PURCHASE_SYNC_QUERY_KEY,
    queryFn: async () => {
      const transactions = await billing.getEntitlement();
      const outcome = await submitTransactions(context, transactions);
      if (outcome === 'unconfirmed') {
        throw new Error(`The server did not confirm a transaction: transactionCount=${transactions.length}`);
      }
      return outcome;
    },
    enabled: isSignedIn,
  });

  useEffect(() => {
    if (isSignedIn) return billing.onTransactionUpdate(() => void refetch());
  }, [billing, isSignedIn, refetch]);

  return null;
}
