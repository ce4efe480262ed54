import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import type { MarketResponse } from '@/api/types';
import { defineStoredValue, useStoredValue } from '@/storage/stored-value';

const LAST_MARKET_ID = defineStoredValue({
  name: 'lastMarketId',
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

  useEffect(() => {
    if (linkedMarketId) void setLastMarketId(linkedMarketId);
  }, [linkedMarketId, setLastMarketId]);

  function selectMarket(marketId: string): void {
    void setLastMarketId(marketId);
    if (linkedMarketId) router.setParams({ marketId: undefined });
  }

  const selectedMarketId = linkedMarketId ?? lastMarketId;
  return [markets.find((market) => market.id === selectedMarketId) ?? markets[0], selectMarket];
}
