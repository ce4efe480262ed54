import Svg, { Path } from 'react-native-svg';

import type { Rating } from '@/api/types';
import { RATING_LABELS } from '@/format/rating';
import { colors } from '@/theme/colors';
import { RATING_COLORS } from '@/theme/rating-colors';

import { Badge } from './badge';

const CHEVRON_PATHS: Record<Rating, string> = {
  SB: 'M3 5.5l3-3 3 3M3 9.5l3-3 3 3',
  B: 'M2.5 7.75l3.5-3.5 3.5 3.5',
  N: 'M2 6h8',
  BE: 'M2.5 4.25l3.5 3.5 3.5-3.5',
  SBE: 'M3 2.5l3 3 3-3M3 6.5l3 3 3-3',
};

/** A rating as a word and a chevron, or "Not rated" for null. */
export function RatingBadge({ rating }: { rating: Rating | null }) {
  if (!rating) return <Badge label="Not rated" />;

  const color = RATING_COLORS[rating];
  const isStrong = rating === 'SB' || rating === 'SBE';
  const chevron = (
    <Svg width={12} height={12}>
      <Path
        d={CHEVRON_PATHS[rating]}
        fill="none"
        stroke={colors[isStrong ? 'textInverse' : color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
  return <Badge label={RATING_LABELS[rating]} color={color} isFilled={isStrong} leading={chevron} />;
}
