import { buildMarketIndex } from '@tests/builders';
import * as fc from 'fast-check';

import { RATING_SCALE } from '@/format/rating';

import { getDirectionPercentages } from './market-text';

test('strong ratings count toward their direction', () => {
  expect(getDirectionPercentages(buildMarketIndex().ratingCounts)).toEqual({
    bearish: 15,
    neutral: 20,
    bullish: 65,
  });
});

test('a market without assets has no shares', () => {
  expect(getDirectionPercentages([])).toEqual({ bearish: 0, neutral: 0, bullish: 0 });
});

test('the shares add up to 100', () => {
  const assetCounts = fc
    .array(fc.nat(500), { minLength: 5, maxLength: 5 })
    .filter((counts) => counts.some(Boolean));
  const property = fc.property(assetCounts, (counts) => {
    const { bearish, neutral, bullish } = getDirectionPercentages(
      RATING_SCALE.map((rating, index) => ({ rating, assetCount: counts[index] })),
    );
    expect(bearish + neutral + bullish).toBe(100);
  });
  fc.assert(property, { seed: 1 });
});
