import { View, useWindowDimensions } from 'react-native';

import type { RatedAsset } from '@/api/types';
import { PriceChange } from '@/components/ui/price-change';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getSecondaryName } from '@/format/asset';
import { formatMarketDate, formatTimestamp } from '@/format/date';
import { formatPrice } from '@/format/price';

const PRICE_CHARACTER_WIDTH = 23;
const HORIZONTAL_MARGINS = 32;
const MAX_HEADER_NAME_LENGTH = 16;

export function PriceSummary({ asset, analysedAt }: { asset: RatedAsset; analysedAt?: string }) {
  const { width } = useWindowDimensions();
  const price = formatPrice(asset.lastClose, asset.currency);
  const fitsAtFullSize = price.length * PRICE_CHARACTER_WIDTH <= width - HORIZONTAL_MARGINS;
  // The header shows a Korean stock's code instead of its name, and may truncate a long name.
  const isNameInHeader =
    [asset.title, getSecondaryName(asset)].includes(asset.name) &&
    asset.name.length <= MAX_HEADER_NAME_LENGTH;
  const closeText = asset.lastCloseDate
    ? `Close on ${formatMarketDate(asset.lastCloseDate)}`
    : 'No price yet';

  return (
    <View>
      {!isNameInHeader && <Text weight="medium">{asset.name}</Text>}
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant={fitsAtFullSize ? 'price' : 'tileValue'}>{price}</Text>
        <PriceChange changePct={asset.changePct} variant="rowTitle" />
      </View>
      <Text variant="caption">
        {analysedAt ? `${closeText} · analysed ${formatTimestamp(analysedAt)}` : closeText}
      </Text>
    </View>
  );
}

export function PriceSummarySkeleton() {
  return (
    <View className="gap-2 pt-1">
      <Skeleton className="h-[34px] w-44" />
      <Skeleton className="h-3.5 w-52" />
    </View>
  );
}
