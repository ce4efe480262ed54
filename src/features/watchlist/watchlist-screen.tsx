import { router } from 'expo-router';

import { useQueryState } from '@/api/query-state';
import { useRefetchOnScreenFocus } from '@/api/use-refetch-on-screen-focus';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useSession } from '@/features/auth/session-context';
import { SignInInvitation } from '@/features/auth/sign-in-invitation';

import { formatWatchlistSummary } from './messages';
import { useWatchlist, WATCHLIST_QUERY_KEY } from './use-watchlist';
import { PausedNotice, PushPermissionNotice } from './watchlist-notices';
import { WatchlistRows } from './watchlist-rows';
import { WatchlistSkeleton } from './watchlist-skeleton';

const TITLE = 'Watchlist';

export function WatchlistScreen() {
  const { userId } = useSession();
  const { query, watchlist } = useWatchlist();
  const { status, offlineSince } = useQueryState(query);
  const { items, limit } = watchlist;
  useRefetchOnScreenFocus(WATCHLIST_QUERY_KEY);

  if (userId === null) {
    return (
      <Screen title={TITLE}>
        <SignInInvitation
          icon="star"
          title="Keep your assets in view."
          message="Sign in to keep a watchlist and see at a glance when the models change direction."
        />
      </Screen>
    );
  }
  if (status === 'loading') {
    return (
      <Screen title={TITLE} subtitle={<Skeleton className="my-[3.5px] h-3.5 w-40" />}>
        <WatchlistSkeleton />
      </Screen>
    );
  }
  if (status === 'error') {
    return (
      <Screen title={TITLE}>
        <ErrorState title="We couldn’t load your watchlist." onRetry={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} subtitle={formatWatchlistSummary(watchlist)} offlineSince={offlineSince}>
      {items.length > 0 ? (
        <WatchlistRows
          items={items}
          header={items.length > limit && <PausedNotice limit={limit} />}
          footer={<PushPermissionNotice />}
          onRefresh={query.refetch}
        />
      ) : (
        <EmptyState
          icon="star"
          title="Star assets to follow them."
          message="You get one alert whenever the models change direction on an asset you follow."
          action={{ label: 'Search assets', onPress: () => router.navigate('/search') }}
        />
      )}
    </Screen>
  );
}
