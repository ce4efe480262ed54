import { router } from 'expo-router';

import { useOpenAsset } from '@/features/assets/use-open-asset';

type AlertSubject = { assetId: string | null; marketId: string };

/** Returns a function that opens an alert's asset or, for a results-ready digest, its market on Home. */
export function useOpenAlertSubject(): (subject: AlertSubject) => void {
  const openAsset = useOpenAsset();
  return ({ assetId, marketId }) => {
    if (assetId !== null) openAsset(assetId);
    else router.navigate({ pathname: '/', params: { marketId } });
  };
}
