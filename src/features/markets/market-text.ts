import type { MarketIndexResponse, RatingCount } from '@/api/types';
import { formatAsOf } from '@/format/asset';
import { formatTimestamp } from '@/format/date';
import { RATING_DIRECTIONS, type Direction } from '@/format/rating';

/** "Analysed Jan 8, 4:34 PM", followed by the "as of" date when a newer run gave no index. */
export function describeAnalysisTime({ analysedAt, asOf }: MarketIndexResponse): string {
  const analysisTime = `Analysed ${formatTimestamp(analysedAt)}`;
  return asOf ? `${analysisTime} · ${formatAsOf(asOf)}` : analysisTime;
}

/** Returns each direction's share in whole percent. Rounding the running total makes them add up to 100. */
export function getDirectionPercentages(ratingCounts: RatingCount[]): Record<Direction, number> {
  const counts = { bearish: 0, neutral: 0, bullish: 0 };
  for (const { rating, assetCount } of ratingCounts) counts[RATING_DIRECTIONS[rating]] += assetCount;

  const totalCount = counts.bearish + counts.neutral + counts.bullish;
  if (totalCount === 0) return counts;
  const getPercent = (count: number) => Math.round((100 * count) / totalCount);
  const bearish = getPercent(counts.bearish);
  const bearishOrNeutral = getPercent(counts.bearish + counts.neutral);
  return { bearish, neutral: bearishOrNeutral - bearish, bullish: 100 - bearishOrNeutral };
}
