import { useQueryClient } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import { useApiClient } from '@/api/api-client-context';
import type { RatedAsset } from '@/api/types';
import { IconButton } from '@/components/ui/icon-button';
import { useSession } from '@/features/auth/session-context';
import { usePostSignInAction, useRequestSignIn } from '@/features/auth/use-request-sign-in';

import { useIsWatched } from './use-is-watched';
import { getWatchlistQueryOptions } from './use-watchlist';
import { useWatchlistActions } from './watchlist-actions';

export function StarButton({ asset }: { asset: RatedAsset }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const requestSignIn = useRequestSignIn();
  const { addAsset, removeAsset } = useWatchlistActions();
  const isWatched = useIsWatched(asset.id);

  usePostSignInAction('star', async ({ assetId }) => {
    if (assetId !== asset.id) return;
    // The account's list decides whether this star is past the limit.
    await queryClient.prefetchQuery(getWatchlistQueryOptions(apiClient));
    addAsset(asset);
  });

  function toggleStar(): void {
    if (userId === null) return requestSignIn({ type: 'star', assetId: asset.id });
    void selectionAsync();
    if (isWatched) removeAsset(asset.id);
    else addAsset(asset);
  }

  return (
    <IconButton
      icon={isWatched ? 'starFilled' : 'star'}
      color={isWatched ? 'warning' : 'textPrimary'}
      label={isWatched ? 'Remove from watchlist' : 'Add to watchlist'}
      onPress={toggleStar}
    />
  );
}
