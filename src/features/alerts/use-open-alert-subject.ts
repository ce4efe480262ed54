import { router } from 'expo-router';

import { useOpenAsset } from '@/features/assets/use-open-asset';

type AlertSubject = { assetId: string | null; marketId: string };

/** Returns a function that opens an alert's asset or, for a results-ready digest, its market on Home. */
export function useOpenAlertSubject(): (subject: AlertSubject) => void {
  const openAsset = useOpenAsset();
  return ({ assetId, marketId }) => {
    // A push can be tapped while a sheet or a detail screen covers the tabs.
    const areTabsCovered = router.canDismiss();
    if (assetId !== null) {
      if (areTabsCovered) router.dismissAll();
      return openAsset(assetId);
    }
    const home = { pathname: '/', params: { marketId } } as const;
    if (areTabsCovered) router.dismissTo(home);
    else router.navigate(home);
  };
}
