import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import type { MarketResponse } from '@/api/types';
import { defineStoredValue, useStoredValue } from '@/storage/stored-value';

const LAST_MARKET_ID = defineStoredValue({
  name: 'last-market-id',
  scope: 'device',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Returns Home's market (the route's `marketId`, else the last one viewed, else the first) and its setter. */
export function useSelectedMarket(
  markets: MarketResponse[],
): [MarketResponse | undefined, (marketId: string) => void] {
  const { marketId: linkedMarketId } = useLocalSearchParams<{ marketId?: string }>();
  const [lastMarketId, setLastMarketId] = useStoredValue(LAST_MARKET_ID);

  // The parameter is consumed, so that it does not override the user's next choice.
  useEffect(() => {
    if (!linkedMarketId) return;
    void setLastMarketId(linkedMarketId);
    router.setParams({ marketId: undefined });
  }, [linkedMarketId, setLastMarketId]);

  const selectedMarketId = linkedMarketId ?? lastMarketId;
  return [markets.find((market) => market.id === selectedMarketId) ?? markets[0], setLastMarketId];
}
