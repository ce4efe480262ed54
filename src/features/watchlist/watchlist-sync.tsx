import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApiClient } from '@/api/api-client-context';
import { useIsOnline } from '@/api/connectivity';
import { retryUntilSuccess } from '@/api/retry';
import { useToast } from '@/components/ui/toast';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';
import { useStoredValueHandle } from '@/storage/stored-value';

import type { WatchlistEdit } from './edits';
import { canRaiseLimit } from './limits';
import { formatRefusal } from './messages';
import { getRefusalCode, saveEdit } from './save-edit';
import { EDIT_QUEUE, useWatchlist, WATCHLIST_QUERY_KEY } from './use-watchlist';

/**
 * Sends the queued edits in order, one per request. So a refusal identifies its edit, and after a lost
 * response only one edit is repeated: each edit is idempotent, but a sequence of moves is not.
 */
export function WatchlistSync() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const editQueue = useStoredValueHandle(EDIT_QUEUE);
  const { showToast } = useToast();
  const openPaywall = useOpenPaywall();
  const { query, edits, watchlist } = useWatchlist();
  const isServerReachable = useIsOnline() && query.isSuccess;
  const nextEdit = edits.at(0);

  const explainRefusal = useEffectEvent((edit: WatchlistEdit, errorCode: string) => {
    const isUpgradeOffered = errorCode === 'watchlist_limit' && canRaiseLimit(watchlist.limit);
    showToast({
      message: formatRefusal(edit, errorCode),
      action: isUpgradeOffered
        ? { label: 'See Plus', onPress: () => openPaywall('watchlist_limit') }
        : undefined,
    });
  });

  useEffect(() => {
    if (!nextEdit || !isServerReachable) return;
    return retryUntilSuccess(async (signal) => {
      try {
        await saveEdit(nextEdit, { apiClient, queryClient, signal });
      } catch (error) {
        if (signal.aborted) return;
        // This reloads a changed limit or, during an outage, fails and shows the offline banner.
        void queryClient.invalidateQueries({ queryKey: WATCHLIST_QUERY_KEY }, { cancelRefetch: false });
        const refusalCode = getRefusalCode(error);
        if (!refusalCode) throw error;
        explainRefusal(nextEdit, refusalCode);
      }
      void editQueue.set((queuedEdits) => queuedEdits.filter((edit) => edit !== nextEdit));
    });
  }, [nextEdit, isServerReachable, apiClient, queryClient, editQueue]);

  return null;
}
