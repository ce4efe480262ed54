import { View } from 'react-native';

import type { WatchlistItem } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { RatingBadge } from '@/components/ui/rating-badge';
import { Text } from '@/components/ui/text';
import { RATING_DIRECTIONS, RATING_LABELS } from '@/format/rating';

import { formatRatingNote } from './messages';

/** A row's current and previous rating, with an arrow between them when the direction changed. */
export function RatingSummary({ item }: { item: WatchlistItem }) {
  const { asset, previousRating, directionChanged } = item;
  const note = formatRatingNote(item);
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      {directionChanged && previousRating && asset.rating && (
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption">{RATING_LABELS[previousRating]}</Text>
          <Icon name="arrowRight" size={15} color={RATING_DIRECTIONS[asset.rating]} />
        </View>
      )}
      {(asset.listed || asset.rating) && <RatingBadge rating={asset.rating} />}
      {note !== '' && <Text variant="caption">{note}</Text>}
      {!asset.listed && <Badge label="No longer listed" color="warning" />}
    </View>
  );
}
