import { router } from 'expo-router';
import { View } from 'react-native';

import type { MarketIndexResponse } from '@/api/types';
import { Card, CardHeader } from '@/components/ui/card';
import { DisclaimerFooter } from '@/components/ui/disclaimer';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { RatingBadge } from '@/components/ui/rating-badge';
import { Text } from '@/components/ui/text';
import { AI_OPINION_INDEX, FEAR_GREED_INDEX } from '@/features/indices/index-definitions';
import { IndexGauge } from '@/features/indices/index-gauge';
import { describeIndex, describeIndexChange } from '@/features/indices/index-text';
import { IndexTiles } from '@/features/indices/index-tiles';
import { formatCount, formatSignedInteger } from '@/format/number';

import { HighlightedAssets } from './highlighted-assets';
import { RatingSpread, getSpreadLabels } from './rating-spread';

type IndexCardProps = { marketIndex: MarketIndexResponse; onPress: () => void };

export function MarketOverview({ marketIndex }: { marketIndex: MarketIndexResponse }) {
  function openIndex(indexName: string): void {
    const params = { marketId: marketIndex.marketId, indexName };
    router.navigate({ pathname: '/markets/[marketId]/[indexName]', params });
  }

  return (
    <>
      <FearGreedCard marketIndex={marketIndex} onPress={() => openIndex(FEAR_GREED_INDEX.name)} />
      <IndexTiles values={marketIndex} onPress={(definition) => openIndex(definition.name)} />
      <AiOpinionCard marketIndex={marketIndex} onPress={() => openIndex(AI_OPINION_INDEX.name)} />
      <HighlightedAssets marketIndex={marketIndex} />
      <DisclaimerFooter />
    </>
  );
}

function FearGreedCard({ marketIndex, onPress }: IndexCardProps) {
  const change = describeIndexChange(FEAR_GREED_INDEX, marketIndex, marketIndex.previous);
  const label = [describeIndex(FEAR_GREED_INDEX, marketIndex), change].filter(Boolean).join('. ');
  return (
    <Pressable aria-label={label} onPress={onPress}>
      <Card className="gap-1">
        <CardHeader title={FEAR_GREED_INDEX.title} note={change} trailing={<Icon name="chevronRight" />} />
        <IndexGauge definition={FEAR_GREED_INDEX} values={marketIndex} />
      </Card>
    </Pressable>
  );
}

function AiOpinionCard({ marketIndex, onPress }: IndexCardProps) {
  const spread = getSpreadLabels(marketIndex.ratingCounts).join(', ');
  return (
    <Pressable aria-label={`${describeIndex(AI_OPINION_INDEX, marketIndex)}. ${spread}`} onPress={onPress}>
      <Card accent="modelAccent" className="gap-3">
        <CardHeader
          title={AI_OPINION_INDEX.title}
          icon="sparkles"
          iconColor="modelAccent"
          trailing={<Icon name="chevronRight" />}
        />
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="screenTitle">{formatSignedInteger(marketIndex.aiOpinion)}</Text>
          <RatingBadge rating={marketIndex.rating} />
          <Text variant="caption" className="ml-auto">
            {formatCount(marketIndex.assetCount, 'asset')}
          </Text>
        </View>
        <RatingSpread ratingCounts={marketIndex.ratingCounts} />
      </Card>
    </Pressable>
  );
}
