import { useWatchlist } from './use-watchlist';

export function useIsWatched(assetId: string): boolean {
  return useWatchlist().watchlist.items.some((item) => item.assetId === assetId);
}
