import type { Level, Rating, Zone } from '@/api/types';
import { formatSignedInteger } from '@/format/number';
import { RATING_LABELS } from '@/format/rating';
import type { ColorName } from '@/theme/colors';
import { RATING_COLORS } from '@/theme/rating-colors';

/** `min` and `max` are inclusive and for display only: the server assigns each value its zone. */
export type IndexZone = { label: string; color: ColorName; min: number; max: number };

export type IndexScale<ZoneKey extends string = string> = {
  min: number;
  max: number;
  /** From lowest to highest. */
  zones: Record<ZoneKey, IndexZone>;
  /** The labelled values between `min` and `max`. */
  ticks: number[];
  endLabels: [string, string];
  lineColor: ColorName;
  formatValue: (value: number) => string;
};

type ZoneStyle = [label: string, color: ColorName];

function createPercentScale(low: ZoneStyle, middle: ZoneStyle, high: ZoneStyle): IndexScale<Level> {
  return {
    min: 0,
    max: 100,
    zones: {
      low: { label: low[0], color: low[1], min: 0, max: 39 },
      middle: { label: middle[0], color: middle[1], min: 40, max: 60 },
      high: { label: high[0], color: high[1], min: 61, max: 100 },
    },
    ticks: [40, 60],
    endLabels: [low[0], high[0]],
    lineColor: 'accent',
    formatValue: String,
  };
}

function createRatingZone(rating: Rating, min: number, max: number): IndexZone {
  return { label: RATING_LABELS[rating], color: RATING_COLORS[rating], min, max };
}

export const LEVEL_SCALE = createPercentScale(['Low', 'accent'], ['Normal', 'neutral'], ['High', 'warning']);

export const TREND_SCALE = createPercentScale(
  ['Down', 'strongBearish'],
  ['Flat', 'neutral'],
  ['Up', 'strongBullish'],
);

const sentimentScale = createPercentScale(
  ['Fear', 'strongBearish'],
  ['Neutral', 'neutral'],
  ['Greed', 'strongBullish'],
);

export const FEAR_GREED_SCALE: IndexScale<Zone> = {
  ...sentimentScale,
  zones: {
    fear: sentimentScale.zones.low,
    neutral: sentimentScale.zones.middle,
    greed: sentimentScale.zones.high,
  },
};

export const AI_OPINION_SCALE: IndexScale<Rating> = {
  min: -100,
  max: 100,
  zones: {
    SBE: createRatingZone('SBE', -100, -60),
    BE: createRatingZone('BE', -59, -20),
    N: createRatingZone('N', -19, 19),
    B: createRatingZone('B', 20, 59),
    SB: createRatingZone('SB', 60, 100),
  },
  ticks: [0],
  endLabels: [formatSignedInteger(-100), formatSignedInteger(100)],
  lineColor: 'modelAccent',
  formatValue: formatSignedInteger,
};

/** Returns the continuous interval that `zone` covers: it meets each neighbour halfway between their integers. */
export function getZoneInterval(scale: IndexScale, zone: IndexZone): { min: number; max: number } {
  return { min: Math.max(scale.min, zone.min - 0.5), max: Math.min(scale.max, zone.max + 0.5) };
}
