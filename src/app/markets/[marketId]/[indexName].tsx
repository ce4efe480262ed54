import { useLocalSearchParams } from 'expo-router';

import { IndexDetailScreen } from '@/features/markets/index-detail-screen';

export default function IndexDetailRoute() {
  const { marketId, indexName } = useLocalSearchParams<{ marketId: string; indexName: string }>();
  return <IndexDetailScreen marketId={marketId} indexName={indexName} />;
}
