import { View } from 'react-native';

import type { HighlightedAsset, MarketIndexResponse } from '@/api/types';
import { CardRow } from '@/components/ui/card-row';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { RatingBadge } from '@/components/ui/rating-badge';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/components/ui/use-is-narrow-layout';
import { useOpenAsset } from '@/features/assets/use-open-asset';
import { formatAsOf, getSecondaryName } from '@/format/asset';
import { formatSignedInteger } from '@/format/number';
import { RATING_LABELS } from '@/format/rating';

/** The assets that changed direction, or the strongest opinions when none did. */
export function HighlightedAssets({ marketIndex }: { marketIndex: MarketIndexResponse }) {
  const hasChanges = marketIndex.changedAssets.length > 0;
  const highlights = hasChanges ? marketIndex.changedAssets : marketIndex.strongestAssets;
  if (highlights.length === 0) return null;

  return (
    <View>
      <Text role="heading" variant="cardTitle" className="mb-3 mt-1">
        {hasChanges ? 'Changed direction' : 'Strongest opinions'}
      </Text>
      {highlights.map((highlight, index) => (
        <CardRow key={highlight.asset.id} isFirst={index === 0} isLast={index === highlights.length - 1}>
          <HighlightRow {...highlight} previousRating={hasChanges ? highlight.previousRating : null} />
        </CardRow>
      ))}
    </View>
  );
}

function HighlightRow({ asset, aiOpinion, previousRating }: HighlightedAsset) {
  const openAsset = useOpenAsset();
  const isNarrow = useIsNarrowLayout();
  return (
    <Pressable onPress={() => openAsset(asset)} className="flex-row items-center gap-3 py-3">
      <View className="min-w-[96px] flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={1}>
          {asset.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {getSecondaryName(asset)}
        </Text>
      </View>
      <View
        className={
          isNarrow ? 'items-end gap-1' : 'shrink flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1'
        }
      >
        {previousRating ? (
          <View className="flex-row items-center gap-2">
            <Text variant="caption" aria-label={`from ${RATING_LABELS[previousRating]} to`}>
              {RATING_LABELS[previousRating]}
            </Text>
            <Icon name="arrowRight" size={15} />
          </View>
        ) : (
          <Text variant="rowTitle" isTabular>
            {formatSignedInteger(aiOpinion)}
          </Text>
        )}
        <RatingBadge rating={asset.rating} />
        {asset.ratingAsOf && <Text variant="caption">{formatAsOf(asset.ratingAsOf)}</Text>}
      </View>
    </Pressable>
  );
}
