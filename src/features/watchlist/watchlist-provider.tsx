import { useState, type ReactNode } from 'react';

import type { RatedAsset } from '@/api/types';
import { Dialog } from '@/components/ui/dialog';
import { useToast } from '@/components/ui/toast';
import { usePushPermissionPrompt } from '@/features/alerts/push-permission-prompt';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';
import { useStoredValueHandle } from '@/storage/stored-value';

import { createWatchlistItem, type WatchlistEdit } from './edits';
import { canRaiseLimit } from './limits';
import { useStarAfterSignIn } from './use-star-after-sign-in';
import { EDIT_QUEUE, useWatchlistReader } from './use-watchlist';
import { WatchlistActionsContext, type WatchlistActions } from './watchlist-actions';
import { WatchlistSync } from './watchlist-sync';

/** Provides the watchlist's actions and syncs their edits. It does not re-render when the list changes. */
export function WatchlistProvider({ children }: { children: ReactNode }) {
  const editQueue = useStoredValueHandle(EDIT_QUEUE);
  const readWatchlist = useWatchlistReader();
  const openPaywall = useOpenPaywall();
  const { showToast } = useToast();
  const { offerPushPermission, pushPermissionDialog } = usePushPermissionPrompt();
  const [assetToRemove, setAssetToRemove] = useState<RatedAsset | null>(null);

  function enqueueEdit(edit: WatchlistEdit): void {
    void editQueue.set((edits) => [...edits, edit]);
  }

  function addWithinLimit(edit: Extract<WatchlistEdit, { type: 'add' }>): boolean {
    const { items, limit } = readWatchlist();
    if (items.some((item) => item.assetId === edit.item.assetId)) return true;
    const hasCapacity = items.length < limit;
    if (hasCapacity) enqueueEdit(edit);
    else if (canRaiseLimit(limit)) openPaywall('watchlist_limit');
    else showToast({ message: `Your watchlist is full at ${limit} assets. Remove one to add another.` });
    return hasCapacity;
  }

  const actions: WatchlistActions = {
    addAsset(asset) {
      if (addWithinLimit({ type: 'add', item: createWatchlistItem(asset) })) offerPushPermission();
    },
    removeAsset(assetId) {
      const { items, limit } = readWatchlist();
      const index = items.findIndex((item) => item.assetId === assetId);
      if (index === -1) return;
      const item = items[index];
      // Over the limit the server refuses every addition, including an Undo, so this asks first.
      if (items.length > limit) return setAssetToRemove(item.asset);
      enqueueEdit({ type: 'remove', assetId });
      showToast({
        message: `${item.asset.title} removed from your watchlist`,
        action: { label: 'Undo', onPress: () => addWithinLimit({ type: 'add', item, index }) },
      });
    },
    moveAsset(assetId, offset) {
      const index = readWatchlist().items.findIndex((item) => item.assetId === assetId);
      if (offset !== 0) enqueueEdit({ type: 'move', assetId, index: Math.max(0, index + offset) });
    },
    setAlert: (assetId, alertOn) => enqueueEdit({ type: 'setAlert', assetId, alertOn }),
  };
  useStarAfterSignIn(actions.addAsset);

  return (
    <WatchlistActionsContext value={actions}>
      {children}
      <WatchlistSync />
      {pushPermissionDialog}
      {assetToRemove && (
        <Dialog
          isVisible
          isDestructive
          title={`Remove ${assetToRemove.title}?`}
          message="Your watchlist is over the free limit, so you can’t add it back until you make room or get Polyvane Plus."
          confirmLabel="Remove"
          onConfirm={() => {
            enqueueEdit({ type: 'remove', assetId: assetToRemove.id });
            setAssetToRemove(null);
          }}
          onCancel={() => setAssetToRemove(null)}
        />
      )}
    </WatchlistActionsContext>
  );
}
