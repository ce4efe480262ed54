import { selectionAsync } from 'expo-haptics';

import type { RatedAsset } from '@/api/types';
import { IconButton } from '@/components/ui/icon-button';
import { useSession } from '@/features/auth/session-context';
import { useRequestSignIn } from '@/features/auth/use-request-sign-in';

import { useIsWatched } from './use-is-watched';
import { useWatchlistActions } from './watchlist-actions';

export function StarButton({ asset }: { asset: RatedAsset }) {
  const { userId } = useSession();
  const requestSignIn = useRequestSignIn();
  const { addAsset, removeAsset } = useWatchlistActions();
  const isWatched = useIsWatched(asset.id);

  function toggleStar(): void {
    if (userId === null) return requestSignIn({ type: 'star', asset });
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
