import { Keyboard, View } from 'react-native';

import type { RatedAsset } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Pressable } from '@/components/ui/pressable';
import { PriceChange } from '@/components/ui/price-change';
import { RatingBadge } from '@/components/ui/rating-badge';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/components/ui/use-is-narrow-layout';
import { useOpenAsset } from '@/features/assets/use-open-asset';
import { formatAsOf, getSecondaryName } from '@/format/asset';
import { formatPrice } from '@/format/price';

/** A search result, or a recently viewed asset, which has no `matchedName`. */
export type RowAsset = RatedAsset & { matchedName?: string | null };

export function AssetRow({ asset }: { asset: RowAsset }) {
  const openAsset = useOpenAsset();
  const isNarrow = useIsNarrowLayout();
  const name =
    asset.matchedName && asset.matchedName !== asset.title ? asset.matchedName : getSecondaryName(asset);

  function handlePress(): void {
    Keyboard.dismiss();
    openAsset(asset);
  }

  return (
    <Pressable onPress={handlePress} className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="rowTitle" numberOfLines={1} className="shrink">
          {asset.title}
        </Text>
        <View className="shrink grow flex-row flex-wrap items-baseline justify-end gap-x-2.5">
          <Text variant="rowTitle" weight="semibold" isTabular>
            {formatPrice(asset.lastClose, asset.currency)}
          </Text>
          <PriceChange changePct={asset.changePct} />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        {/* The name is truncated before the market, which tells one coin's rows apart. */}
        <View className={isNarrow ? 'flex-1' : 'flex-1 flex-row'}>
          <Text variant="caption" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="caption" className="shrink-0">
            {isNarrow ? asset.marketName : `\u00A0· ${asset.marketName}`}
          </Text>
        </View>
        {asset.listed ? <RatingBadge rating={asset.rating} /> : <Badge label="No longer listed" />}
      </View>
      {asset.listed && asset.rating && asset.ratingAsOf && (
        <Text variant="axis" className="text-right">
          {formatAsOf(asset.ratingAsOf)}
        </Text>
      )}
    </Pressable>
  );
}
