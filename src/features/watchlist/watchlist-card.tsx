import { View, type PressableProps } from 'react-native';
import Sortable from 'react-native-sortables';

import type { WatchlistItem } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { PriceChange } from '@/components/ui/price-change';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { formatAssetSubtitle } from '@/format/asset';
import { formatPrice } from '@/format/price';
import { RATING_DIRECTIONS } from '@/format/rating';

import { formatRowLabel } from './messages';
import { RatingSummary } from './rating-summary';

const HANDLE_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 0, width: 44 } as const;

type WatchlistCardProps = Pick<
  PressableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> & {
  item: WatchlistItem;
  onAlertChange: (alertOn: boolean) => void;
};

export function WatchlistCard({ item, onAlertChange, ...pressableProps }: WatchlistCardProps) {
  const { asset } = item;
  const accent = item.directionChanged && asset.rating ? RATING_DIRECTIONS[asset.rating] : undefined;
  return (
    <Card padding="none" accent={accent} accentEdge="left">
      <Pressable
        aria-label={formatRowLabel(item)}
        // The accent edge is 2 points wider than the plain border.
        className={`py-3 pr-3 ${accent ? 'pl-[30px]' : 'pl-8'}`}
        {...pressableProps}
      >
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="rowTitle" className="shrink">
            {asset.title}
          </Text>
          <Text variant="rowTitle" weight="semibold" isTabular className="ml-auto">
            {formatPrice(asset.lastClose, asset.currency)}
          </Text>
        </View>
        <View className="flex-row gap-3">
          <Text variant="caption" numberOfLines={3} className="flex-1">
            {formatAssetSubtitle(asset)}
          </Text>
          <PriceChange changePct={asset.changePct} />
        </View>
        {/* The padding leaves room for the switch, which is wider on iOS. */}
        <View className="mt-2 min-h-7 justify-center pr-20 ios:pr-24">
          <RatingSummary item={item} />
        </View>
      </Pressable>
      {/* A sibling of the button, because a screen reader cannot reach a control inside another. */}
      <View className="absolute bottom-1 right-3 h-11 flex-row items-center gap-1.5">
        {item.paused ? (
          <Badge label="Paused" color="warning" />
        ) : (
          <>
            <Icon name={item.alertOn ? 'bell' : 'bellOff'} size={18} />
            <Switch label={`Alerts for ${asset.title}`} value={item.alertOn} onValueChange={onAlertChange} />
          </>
        )}
      </View>
      <Sortable.Handle style={HANDLE_STYLE}>
        <View
          testID={`drag-handle-${asset.id}`}
          className={`flex-1 justify-center ${accent ? 'pl-1.5' : 'pl-2'}`}
        >
          <Icon name="dragHandle" size={17} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}
