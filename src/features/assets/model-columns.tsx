import { ScrollView, View, useWindowDimensions } from 'react-native';

import type { OpinionResponse, Rating } from '@/api/types';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/components/ui/use-is-narrow-layout';
import { useOpenPaywall } from '@/features/subscription/use-open-paywall';
import { RATING_LABELS, RATING_SCALE } from '@/format/rating';
import { colors } from '@/theme/colors';
import { RATING_COLORS } from '@/theme/rating-colors';

const MAX_FITTED_COLUMN_COUNT = 3;
// Three fitted columns fill a 320-point screen. Scrolling columns leave part of the next one in view.
const FITTED_COLUMN_WIDTH = 80;
const SCROLLING_COLUMN_WIDTH = 100;

const MAX_SINGLE_LINE_NAME_LENGTH = 10;
const NAME_LINE_HEIGHT = 17;

const COLUMN_CLASSES = 'grow gap-1.5 rounded-inner px-2 py-2.5';

export function ModelColumns({ opinions }: { opinions: OpinionResponse[] }) {
  const { fontScale } = useWindowDimensions();
  const baseWidth = opinions.length > MAX_FITTED_COLUMN_COUNT ? SCROLLING_COLUMN_WIDTH : FITTED_COLUMN_WIDTH;
  // One long name gives every column a second line, so that the rating scales stay level.
  const hasLongName = opinions.some(({ modelName }) => modelName.length > MAX_SINGLE_LINE_NAME_LENGTH);
  const nameLineCount = hasLongName ? 2 : 1;

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {opinions.map((opinion) => (
        <View key={opinion.id} className="grow" style={{ width: baseWidth * fontScale }}>
          <ModelColumn opinion={opinion} nameLineCount={nameLineCount} />
        </View>
      ))}
    </ScrollView>
  );
}

function ModelColumn({ opinion, nameLineCount }: { opinion: OpinionResponse; nameLineCount: number }) {
  const { modelName, rating, confidence } = opinion;
  const openPaywall = useOpenPaywall();
  const isNarrow = useIsNarrowLayout();
  const heading = <ModelName name={modelName} lineCount={nameLineCount} />;

  if (!rating) {
    return (
      <View
        accessible
        className={`${COLUMN_CLASSES} justify-between border border-dashed border-progressTrack`}
      >
        {heading}
        <Text variant="axis">Unavailable this run</Text>
      </View>
    );
  }

  const description = `${modelName}: ${RATING_LABELS[rating]}`;
  if (confidence === undefined || confidence === null) {
    return (
      <Pressable
        aria-label={`${description}, confidence locked`}
        onPress={() => openPaywall('rationale')}
        className={`${COLUMN_CLASSES} bg-surfaceElevated`}
      >
        {heading}
        <ModelRating rating={rating} />
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Icon name="lock" size={13} />
          <Text variant="axis">{isNarrow ? 'Locked' : 'Confidence'}</Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`${description}, ${confidence}% confident`}
      className={`${COLUMN_CLASSES} bg-surfaceElevated`}
    >
      {heading}
      <ModelRating rating={rating} />
      <ProgressBar percent={confidence} color="modelAccent" />
      <Text variant="axis">{`${confidence}% confident`}</Text>
    </View>
  );
}

function ModelName({ name, lineCount }: { name: string; lineCount: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="caption"
      weight="semibold"
      color="textSecondary"
      numberOfLines={lineCount}
      style={{ minHeight: lineCount * NAME_LINE_HEIGHT * fontScale }}
    >
      {name}
    </Text>
  );
}

function ModelRating({ rating }: { rating: Rating }) {
  const color = RATING_COLORS[rating];
  return (
    <View className="grow gap-1.5">
      <View className="h-3 flex-row items-center gap-0.5">
        {RATING_SCALE.map((step) => (
          <View
            key={step}
            className={`flex-1 rounded-sm ${step === rating ? 'h-3' : 'h-1.5'}`}
            style={{ backgroundColor: colors[step === rating ? color : 'progressTrack'] }}
          />
        ))}
      </View>
      <Text variant="caption" weight="bold" color={color} className="tracking-[-0.2px]">
        {RATING_LABELS[rating]}
      </Text>
    </View>
  );
}
