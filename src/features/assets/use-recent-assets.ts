import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useApiClient } from '@/api/api-client-context';
import { useIsOnline } from '@/api/connectivity';
import { getQueryState } from '@/api/query-state';
import type { RatedAsset } from '@/api/types';
import { defineStoredValue, useStoredValue, useStoredValueHandle } from '@/storage/stored-value';

import { getAssetDetailOptions } from './use-asset-detail';

const MAX_RECENT_ASSET_COUNT = 8;

// Only ids are stored, so that a row never shows the price and rating of the day it was viewed as current.
const RECENT_ASSET_IDS = defineStoredValue({
  name: 'recentAssetIds',
  scope: 'untilSignOut',
  schema: z.array(z.string()),
  defaultValue: [],
});

/** Moves `assetId` to the front of the recently viewed assets once it is defined. */
export function useRecordAssetView(assetId: string | undefined): void {
  const { set: setAssetIds } = useStoredValueHandle(RECENT_ASSET_IDS);
  useEffect(() => {
    if (!assetId) return;
    void setAssetIds((assetIds) => [...new Set([assetId, ...assetIds])].slice(0, MAX_RECENT_ASSET_COUNT));
  }, [assetId, setAssetIds]);
}

type RecentAssets = {
  assets: RatedAsset[];
  isLoading: boolean;
  offlineSince: number | null;
  clear: () => void;
};

/** Returns the recently viewed assets, newest first. */
export function useRecentAssets(): RecentAssets {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const [assetIds, setAssetIds] = useStoredValue(RECENT_ASSET_IDS);
  const queries = useQueries({
    queries: assetIds.map((assetId) => getAssetDetailOptions(apiClient, assetId)),
  });
  const states = queries.map((query) => getQueryState(query, isOnline));
  const offlineTimes = states.flatMap((state) => state.offlineSince ?? []);

  return {
    assets: states.flatMap((state) => state.data?.asset ?? []),
    isLoading: states.some((state) => state.status === 'loading'),
    offlineSince: offlineTimes.length > 0 ? Math.min(...offlineTimes) : null,
    clear: () => void setAssetIds([]),
  };
}
