import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import type { MarketIndexResponse, MarketResponse } from '@/api/types';

/** The prefix of every market query's key. */
export const MARKETS_QUERY_KEY = ['markets'] as const;

/** Returns the active markets, in the server's order. */
export function useMarkets(): UseQueryResult<MarketResponse[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: MARKETS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<MarketResponse[]>('/markets', { signal });
      return response.data.filter((market) => market.active);
    },
  });
}

/** The data is null before the market's first run. The query waits while `marketId` is undefined. */
export function useMarketIndex(marketId: string | undefined): UseQueryResult<MarketIndexResponse | null> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...MARKETS_QUERY_KEY, marketId, 'index'],
    queryFn: async ({ signal }) => {
      const path = `/markets/${encodeURIComponent(marketId ?? '')}/index`;
      const response = await apiClient.get<MarketIndexResponse | null>(path, { signal });
      return response.data;
    },
    enabled: marketId !== undefined,
  });
}
