import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { RatedAsset } from '@/api/types';

function getAssetPreviewQueryKey(assetId: string): string[] {
  return ['asset-preview', assetId];
}

/** Returns a function that opens Asset Detail. Given a row's data, the screen shows it while the rest loads. */
export function useOpenAsset(): (asset: RatedAsset | string) => void {
  const queryClient = useQueryClient();
  return (asset) => {
    const assetId = typeof asset === 'string' ? asset : asset.id;
    if (typeof asset !== 'string') queryClient.setQueryData(getAssetPreviewQueryKey(assetId), asset);
    // The route is singular because Expo reserves /assets for static files.
    router.navigate({ pathname: '/asset/[assetId]', params: { assetId } });
  };
}

/** Returns the row data that `useOpenAsset` received for `assetId`, if any. */
export function useAssetPreview(assetId: string): RatedAsset | undefined {
  return useQuery<RatedAsset>({ queryKey: getAssetPreviewQueryKey(assetId), queryFn: skipToken }).data;
}
