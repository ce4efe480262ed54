import { createContext, use } from 'react';

import type { RatedAsset } from '@/api/types';

export interface WatchlistActions {
  /** Adds `asset`, or explains the limit when the list is full. */
  addAsset: (asset: RatedAsset) => void;
  /** Removes the asset and offers Undo. */
  removeAsset: (assetId: string) => void;
  /** Moves the asset by `offset` rows; a negative offset moves it up. */
  moveAsset: (assetId: string, offset: number) => void;
  setAlert: (assetId: string, alertOn: boolean) => void;
}

export const WatchlistActionsContext = createContext<WatchlistActions | null>(null);

export function useWatchlistActions(): WatchlistActions {
  const actions = use(WatchlistActionsContext);
  if (!actions) throw new Error('useWatchlistActions requires a WatchlistProvider ancestor.');
  return actions;
}
