import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { isRefusal } from '@/api/errors';
import { useQueryState } from '@/api/query-state';
import type { MarketIndexResponse, MarketIndexValues } from '@/api/types';
import { Card, CardHeader } from '@/components/ui/card';
import { DetailHeader } from '@/components/ui/detail-header';
import { DisclaimerFooter } from '@/components/ui/disclaimer';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { HistoryCard } from '@/features/indices/history-card';
import {
  FEAR_GREED_INDEX,
  findMarketIndexDefinition,
  type IndexDefinition,
} from '@/features/indices/index-definitions';
import { IndexGauge } from '@/features/indices/index-gauge';
import { IndexMethod } from '@/features/indices/index-method';
import { ChartCardSkeleton, GaugeCardSkeleton } from '@/features/indices/index-skeletons';
import { describeIndex, describeIndexChange } from '@/features/indices/index-text';

import { AnalysisPending } from './analysis-pending';
import { describeAnalysisTime } from './market-text';
import { MARKETS_QUERY_KEY, useMarketIndex, useMarkets } from './use-markets';

export function IndexDetailScreen({ marketId, indexName }: { marketId: string; indexName: string }) {
  const queryClient = useQueryClient();
  const definition = findMarketIndexDefinition(indexName);
  const market = useMarkets().data?.find(({ id }) => id === marketId);
  const query = useMarketIndex(marketId);
  const { status, data: marketIndex, offlineSince } = useQueryState(query);
  const refresh = () =>
    queryClient.refetchQueries({ queryKey: [...MARKETS_QUERY_KEY, marketId], type: 'active' });

  function renderContent() {
    if (!definition || isRefusal(query.error)) return <IndexNotFound />;
    if (status === 'error') return <ErrorState title="We couldn’t load this index." onRetry={refresh} />;
    if (status === 'loading') {
      return (
        <SkeletonGroup className="gap-3">
          <GaugeCardSkeleton />
          <ChartCardSkeleton />
        </SkeletonGroup>
      );
    }
    return marketIndex ? (
      <IndexDetail definition={definition} marketIndex={marketIndex} />
    ) : (
      <AnalysisPending />
    );
  }

  return (
    <Screen>
      <DetailHeader title={definition?.title} subtitle={market?.name} />
      <ScrollContent onRefresh={refresh} hasBottomInset>
        <OfflineBanner offlineSince={offlineSince} />
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}

type IndexDetailProps = { definition: IndexDefinition<MarketIndexValues>; marketIndex: MarketIndexResponse };

function IndexDetail({ definition, marketIndex }: IndexDetailProps) {
  const change = describeIndexChange(definition, marketIndex, marketIndex.previous);
  const method =
    definition === FEAR_GREED_INDEX
      ? definition.method
      : `${definition.method} A market’s reading is the average over its most traded assets.`;

  return (
    <>
      <Card className="items-center gap-1">
        <View accessible role="img" aria-label={describeIndex(definition, marketIndex)}>
          <IndexGauge definition={definition} values={marketIndex} />
        </View>
        {change && <Text weight="medium">{change}</Text>}
        <Text variant="caption" className="text-center">
          {describeAnalysisTime(marketIndex)}
        </Text>
      </Card>
      <HistoryCard title="History" resource="markets" id={marketIndex.marketId} definition={definition} />
      <Card className="gap-3">
        <CardHeader title="How it is measured" />
        <IndexMethod method={method} scale={definition.scale} />
      </Card>
      <DisclaimerFooter />
    </>
  );
}

function IndexNotFound() {
  return (
    <EmptyState
      icon="gauge"
      title="We can’t find this index."
      message="The link may be out of date."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}
