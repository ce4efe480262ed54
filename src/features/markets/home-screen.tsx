import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';

import { useQueryState } from '@/api/query-state';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { PillSelector } from '@/components/ui/pill-selector';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { GaugeCardSkeleton, IndexTilesSkeleton } from '@/features/indices/index-skeletons';
import { AdSlot } from '@/features/subscription/ad-slot';

import { AnalysisPending } from './analysis-pending';
import { MarketOverview } from './market-overview';
import { describeAnalysisTime } from './market-text';
import { MARKETS_QUERY_KEY, useMarketIndex, useMarkets } from './use-markets';
import { useSelectedMarket } from './use-selected-market';

export function HomeScreen() {
  const queryClient = useQueryClient();
  const marketsState = useQueryState(useMarkets());
  const markets = marketsState.data ?? [];
  const [market, selectMarket] = useSelectedMarket(markets);
  const indexState = useQueryState(useMarketIndex(market?.id));
  const { status, offlineSince } = market ? indexState : marketsState;
  const marketIndex = indexState.data;
  const refresh = () => queryClient.refetchQueries({ queryKey: MARKETS_QUERY_KEY, type: 'active' });

  function renderSubtitle() {
    if (status === 'loading') return <Skeleton className="mb-[3px] mt-1 h-3.5 w-40" />;
    return marketIndex ? describeAnalysisTime(marketIndex) : 'Updated after each market’s close';
  }

  function renderContent() {
    if (status === 'loading') return <HomeSkeleton />;
    if (status === 'error') return <ErrorState title="We couldn’t load the market." onRetry={refresh} />;
    return marketIndex ? <MarketOverview marketIndex={marketIndex} /> : <AnalysisPending />;
  }

  return (
    <Screen title="Market Analysis" subtitle={renderSubtitle()} offlineSince={offlineSince}>
      <View className="-mt-1 mb-2">
        {marketsState.status === 'loading' ? (
          <PillsSkeleton />
        ) : (
          <PillSelector
            label="Market"
            options={markets.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValue={market?.id}
            onSelect={selectMarket}
          />
        )}
      </View>
      <ScrollContent onRefresh={refresh}>{renderContent()}</ScrollContent>
      <AdSlot />
    </Screen>
  );
}

function PillsSkeleton() {
  return (
    <View className="h-11 flex-row items-center gap-2 overflow-hidden px-4">
      <View className="h-9 w-[100px] rounded-full bg-surfaceElevated" />
      <View className="h-9 w-[120px] rounded-full bg-surfaceElevated" />
      <View className="h-9 w-16 rounded-full bg-surfaceElevated" />
    </View>
  );
}

function HomeSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <GaugeCardSkeleton />
      <IndexTilesSkeleton />
      <Card className="gap-3">
        <Skeleton className="h-[18px] w-36" />
        <Skeleton className="h-8 w-44" />
        <Skeleton className="h-2" />
        <Skeleton className="h-3.5" />
      </Card>
    </SkeletonGroup>
  );
}
