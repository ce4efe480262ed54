import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { isRefusal } from '@/api/errors';
import { useQueryState } from '@/api/query-state';
import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { ChartCardSkeleton, GaugeCardSkeleton } from '@/features/indices/index-skeletons';
import { StarButton } from '@/features/watchlist/star-button';
import { formatAssetSubtitle } from '@/format/asset';

import { AssetCards } from './asset-cards';
import { PriceSummary, PriceSummarySkeleton } from './price-summary';
import { getAssetQueryKey, useAssetDetail } from './use-asset-detail';
import { useAssetPreview } from './use-open-asset';
import { useRecordAssetView } from './use-recent-assets';

export function AssetDetailScreen({ assetId }: { assetId: string }) {
  const queryClient = useQueryClient();
  const query = useAssetDetail(assetId);
  const { status, data: detail, offlineSince } = useQueryState(query);
  const preview = useAssetPreview(assetId);
  const asset = detail?.asset ?? preview;
  const refresh = () => queryClient.refetchQueries({ queryKey: getAssetQueryKey(assetId), type: 'active' });
  useRecordAssetView(detail?.asset.id);

  if (isRefusal(query.error)) return <AssetNotFoundScreen />;

  return (
    <Screen>
      <DetailHeader
        title={asset?.title}
        subtitle={asset && formatAssetSubtitle(asset)}
        action={asset && <StarButton asset={asset} />}
      />
      <ScrollContent onRefresh={refresh} hasBottomInset>
        <OfflineBanner offlineSince={offlineSince} />
        {asset && <PriceSummary asset={asset} analysedAt={detail?.analysis?.analysedAt} />}
        {status === 'loading' && (
          <SkeletonGroup className="gap-3">
            {!asset && <PriceSummarySkeleton />}
            <GaugeCardSkeleton />
            <ChartCardSkeleton />
          </SkeletonGroup>
        )}
        {status === 'error' && <ErrorState title="We couldn’t load this asset." onRetry={refresh} />}
        {detail && <AssetCards detail={detail} />}
      </ScrollContent>
    </Screen>
  );
}

function AssetNotFoundScreen() {
  return (
    <Screen hasBottomInset>
      <DetailHeader />
      <EmptyState
        icon="search"
        title="We can’t find this asset."
        message="The link may be out of date. Try searching by its ticker or name."
        action={{ label: 'Search assets', onPress: () => router.dismissTo('/search') }}
      />
    </Screen>
  );
}
