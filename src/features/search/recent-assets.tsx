import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { useRecentAssets } from '@/features/assets/use-recent-assets';

import { AssetList, AssetListSkeleton } from './asset-list';

export function RecentAssets({ marketId }: { marketId: string | undefined }) {
  const { assets, isLoading, offlineSince, clear } = useRecentAssets();
  const shownAssets = assets.filter((asset) => !marketId || asset.marketId === marketId);

  if (shownAssets.length === 0) {
    if (isLoading) return <AssetListSkeleton />;
    return (
      <EmptyState
        icon="search"
        title="Find a stock or a coin."
        message="Type a ticker or a name, such as AAPL, Bitcoin or 삼성전자."
      />
    );
  }

  const header = (
    <View className="flex-row items-center justify-between">
      <SectionLabel>Recently viewed</SectionLabel>
      <Button variant="link" label="Clear" onPress={clear} />
    </View>
  );
  return <AssetList assets={shownAssets} offlineSince={offlineSince} header={header} />;
}
