import { noop, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePostSignInAction } from '@/features/auth/post-sign-in-action';

import { getWatchlistQueryOptions } from './use-watchlist';
import type { WatchlistActions } from './watchlist-actions';

/** Continues a guest's star. Call it above the screens: the user may leave the asset before it has reloaded. */
export function useStarAfterSignIn(addAsset: WatchlistActions['addAsset']): void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  usePostSignInAction('star', async ({ asset }) => {
    // The account's list decides whether this star is past the limit. Without it, the server decides.
    await queryClient.query(getWatchlistQueryOptions(apiClient)).catch(noop);
    addAsset(asset);
  });
}
