import type { Rating } from '@/api/types';

export type Direction = 'bullish' | 'neutral' | 'bearish';

/** The ratings in scale order, from most bearish to most bullish. */
export const RATING_SCALE: readonly Rating[] = ['SBE', 'BE', 'N', 'B', 'SB'];

export const RATING_LABELS: Record<Rating, string> = {
  SB: 'Strong Bullish',
  B: 'Bullish',
  N: 'Neutral',
  BE: 'Bearish',
  SBE: 'Strong Bearish',
};

/** Each direction is also the name of its colour token. */
export const RATING_DIRECTIONS: Record<Rating, Direction> = {
  SB: 'bullish',
  B: 'bullish',
  N: 'neutral',
  BE: 'bearish',
  SBE: 'bearish',
};
