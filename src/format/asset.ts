import type { RatedAsset } from '@/api/types';

import { formatMarketDate } from './date';

type AssetNames = Pick<RatedAsset, 'title' | 'ticker' | 'name'>;

/** The name under an asset's title: its ticker where the title is the local name, otherwise its name. */
export function getSecondaryName(asset: AssetNames): string {
  return asset.title === asset.ticker ? asset.name : asset.ticker;
}

/** "Apple Inc. · U.S. stocks" or "005930 · Korean stocks". */
export function formatAssetSubtitle(asset: AssetNames & { marketName: string }): string {
  return `${getSecondaryName(asset)} · ${asset.marketName}`;
}

/** "as of Jan 7", for a rating older than its market's newest run. */
export function formatAsOf(marketDate: string): string {
  return `as of ${formatMarketDate(marketDate)}`;
}
