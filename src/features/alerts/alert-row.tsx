import { memo } from 'react';
import { View } from 'react-native';

import type { AlertResponse } from '@/api/types';
import { CardRow } from '@/components/ui/card-row';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { formatAssetSubtitle } from '@/format/asset';
import { formatMarketDate, formatTime } from '@/format/date';
import { RATING_DIRECTIONS, RATING_LABELS, type Direction } from '@/format/rating';
import type { ColorName } from '@/theme/colors';

const DIRECTION_ICONS: Record<Direction, IconName> = {
  bullish: 'trendUp',
  neutral: 'minus',
  bearish: 'trendDown',
};

type AlertContent = { icon: IconName; color: ColorName; title: string; headline: string; detail: string };

function getAlertContent({ asset, fromRating, toRating, marketName, date }: AlertResponse): AlertContent {
  if (!asset || !fromRating || !toRating) {
    return {
      icon: 'sparkles',
      color: 'modelAccent',
      title: marketName,
      headline: 'Results are ready',
      detail: `Analysis for ${formatMarketDate(date)}`,
    };
  }
  const direction = RATING_DIRECTIONS[toRating];
  return {
    icon: DIRECTION_ICONS[direction],
    color: direction,
    title: asset.title,
    headline: `${RATING_LABELS[fromRating]} → ${RATING_LABELS[toRating]}`,
    detail: formatAssetSubtitle({ ...asset, marketName }),
  };
}

type AlertRowProps = {
  alert: AlertResponse;
  isFirst: boolean;
  isLast: boolean;
  onPress: (alert: AlertResponse) => void;
};

export const AlertRow = memo(function AlertRow({ alert, isFirst, isLast, onPress }: AlertRowProps) {
  const { icon, color, title, headline, detail } = getAlertContent(alert);
  const time = formatTime(alert.createdAt);
  const label = [title, headline.replace('→', 'to'), detail, time].join(', ');
  const weight = alert.read ? 'regular' : 'bold';
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Pressable
        aria-label={alert.read ? label : `Unread, ${label}`}
        className="flex-row gap-3 py-3"
        onPress={() => onPress(alert)}
      >
        <IconTile name={icon} color={color} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text
              variant="rowTitle"
              weight={weight}
              color={alert.read ? 'textSecondary' : 'textPrimary'}
              numberOfLines={2}
              className="flex-1"
            >
              {title}
            </Text>
            <Text variant="caption">{time}</Text>
            {!alert.read && <View className="h-2 w-2 rounded-full bg-accent" />}
          </View>
          <Text weight={weight} color={alert.read ? 'textSecondary' : color}>
            {headline}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
        </View>
      </Pressable>
    </CardRow>
  );
});
