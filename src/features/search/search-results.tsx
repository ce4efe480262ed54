import { useQueryState } from '@/api/query-state';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';

import { AssetList, AssetListSkeleton } from './asset-list';
import { useSearch } from './use-search';

type SearchResultsProps = { query: string; marketId: string | undefined; onSearchAllMarkets: () => void };

export function SearchResults({ query, marketId, onSearchAllMarkets }: SearchResultsProps) {
  const searchQuery = useSearch(query, marketId);
  const state = useQueryState(searchQuery);

  if (state.status === 'loading') return <AssetListSkeleton />;
  if (state.status === 'error')
    return <ErrorState title="We couldn’t search just now." onRetry={searchQuery.refetch} />;
  if (state.data.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No matching assets."
        message="Check the spelling, or try the ticker or the Korean name."
        action={marketId ? { label: 'Search all markets', onPress: onSearchAllMarkets } : undefined}
      />
    );
  }
  return <AssetList assets={state.data} offlineSince={state.offlineSince} />;
}
