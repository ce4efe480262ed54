import type { Rating } from '@/api/types';

import type { ColorName } from './colors';

export const RATING_COLORS: Record<Rating, ColorName> = {
  SB: 'strongBullish',
  B: 'bullish',
  N: 'neutral',
  BE: 'bearish',
  SBE: 'strongBearish',
};
