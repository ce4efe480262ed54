import { View } from 'react-native';

import type { RatingCount } from '@/api/types';
import { Text } from '@/components/ui/text';
import { colors } from '@/theme/colors';
import { RATING_COLORS } from '@/theme/rating-colors';

import { getDirectionPercentages } from './market-text';

const LABEL_ALIGNMENT_CLASSES = ['text-left', 'text-center', 'text-right'];

export function getSpreadLabels(ratingCounts: RatingCount[]): string[] {
  return Object.entries(getDirectionPercentages(ratingCounts)).map(
    ([direction, percent]) => `${percent}% ${direction}`,
  );
}

/** A bar divided in proportion to the number of assets with each rating. */
export function RatingSpread({ ratingCounts }: { ratingCounts: RatingCount[] }) {
  return (
    <View className="gap-2.5">
      <View className="h-2 flex-row gap-0.5">
        {ratingCounts
          .filter(({ assetCount }) => assetCount > 0)
          .map(({ rating, assetCount }) => (
            <View
              key={rating}
              className="min-w-1 rounded-sm"
              style={{ flex: assetCount, backgroundColor: colors[RATING_COLORS[rating]] }}
            />
          ))}
      </View>
      <View className="flex-row gap-2">
        {getSpreadLabels(ratingCounts).map((label, index) => (
          <Text key={label} variant="caption" className={`flex-1 ${LABEL_ALIGNMENT_CLASSES[index]}`}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
