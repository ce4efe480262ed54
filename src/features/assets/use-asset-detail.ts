import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApiClient } from '@/api/api-client-context';
import type { AssetDetailResponse } from '@/api/types';

/** Also the prefix of the key of the asset's history. */
export function getAssetQueryKey(assetId: string): string[] {
  return ['assets', assetId];
}

export function getAssetDetailOptions(apiClient: AxiosInstance, assetId: string) {
  return queryOptions({
    queryKey: getAssetQueryKey(assetId),
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<AssetDetailResponse>(`/assets/${encodeURIComponent(assetId)}`, {
        signal,
      });
      return response.data;
    },
  });
}

export function useAssetDetail(assetId: string): UseQueryResult<AssetDetailResponse> {
  return useQuery(getAssetDetailOptions(useApiClient(), assetId));
}
