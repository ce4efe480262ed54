import { useLocalSearchParams } from 'expo-router';

import { AssetDetailScreen } from '@/features/assets/asset-detail-screen';

export default function AssetDetailRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return <AssetDetailScreen key={assetId} assetId={assetId} />;
}
