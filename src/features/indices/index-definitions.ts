import type { IndexValues, Level, MarketIndexValues, Rating, Zone } from '@/api/types';

import {
  AI_OPINION_SCALE,
  FEAR_GREED_SCALE,
  LEVEL_SCALE,
  TREND_SCALE,
  type IndexScale,
  type IndexZone,
} from './index-scales';

type IndexReading = { value: number; zone: IndexZone };

export type IndexDefinition<Values = IndexValues> = {
  /** The index's segment in the Index Detail route. */
  name: string;
  title: string;
  shortTitle: string;
  scale: IndexScale;
  /** The "How it is measured" text. */
  method: string;
  getReading: (values: Values) => IndexReading;
};

function createReading<Key extends Level | Rating | Zone>(
  scale: IndexScale<Key>,
  value: number,
  zoneKey: Key,
): IndexReading {
  return { value, zone: scale.zones[zoneKey] };
}

export const FEAR_GREED_INDEX: IndexDefinition<MarketIndexValues> = {
  name: 'fear-greed',
  title: 'Fear & Greed',
  shortTitle: 'Fear & Greed',
  scale: FEAR_GREED_SCALE,
  method:
    'The average of four readings: trend, calm (low volatility), volume in the direction of the day’s move, and the AI Opinion Index.',
  getReading: (values) => createReading(FEAR_GREED_SCALE, values.fearGreed, values.zone),
};

export const AI_OPINION_INDEX: IndexDefinition = {
  name: 'ai-opinion',
  title: 'AI Opinion Index',
  shortTitle: 'AI Opinion',
  scale: AI_OPINION_SCALE,
  method:
    'Every model gets the same 120 daily candles, without the asset’s name, and rates the next 5 trading days. The index is the average of their ratings, and a more confident model counts for more.',
  getReading: (values) => createReading(AI_OPINION_SCALE, values.aiOpinion, values.rating),
};

/** The indices calculated from candles alone, in the order of their tiles. */
export const CANDLE_INDICES: IndexDefinition[] = [
  {
    name: 'volume',
    title: 'Volume Index',
    shortTitle: 'Volume',
    scale: LEVEL_SCALE,
    method:
      'How the latest day’s volume ranks among the last 60 trading days. 100 is the busiest of those days and 0 the quietest.',
    getReading: (values) => createReading(LEVEL_SCALE, values.volumeIndex, values.volumeLevel),
  },
  {
    name: 'trend',
    title: 'Trend Index',
    shortTitle: 'Trend',
    scale: TREND_SCALE,
    method:
      'How far the close is from its 50-day average. 50 is right on the average, 100 is 10% or more above it and 0 is 10% or more below it.',
    getReading: (values) => createReading(TREND_SCALE, values.trendIndex, values.trendLevel),
  },
  {
    name: 'volatility',
    title: 'Volatility Index',
    shortTitle: 'Volatility',
    scale: LEVEL_SCALE,
    method:
      'How the typical daily price range (the 14-day average true range, relative to the price) ranks among the last 120 trading days. 100 is the most turbulent and 0 the calmest.',
    getReading: (values) => createReading(LEVEL_SCALE, values.volatilityIndex, values.volatilityLevel),
  },
];

export function findMarketIndexDefinition(name: string): IndexDefinition<MarketIndexValues> | undefined {
  return [FEAR_GREED_INDEX, AI_OPINION_INDEX, ...CANDLE_INDICES].find(
    (definition) => definition.name === name,
  );
}
