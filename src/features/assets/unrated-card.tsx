import { View } from 'react-native';

import type { AssetDetailResponse } from '@/api/types';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { AI_OPINION_INDEX } from '@/features/indices/index-definitions';
import { useIsWatched } from '@/features/watchlist/use-is-watched';

function getExplanation(
  detail: AssetDetailResponse,
  isWatched: boolean,
): { icon: IconName; message: string } {
  if (!detail.asset.listed) return { icon: 'info', message: 'The models only analyse listed assets.' };
  if (detail.unratedReason === 'short_history') {
    return { icon: 'clock', message: 'Analysis starts after 50 trading days.' };
  }
  if (isWatched)
    return { icon: 'clock', message: 'On your watchlist, so the models analyse it after the next close.' };
  return { icon: 'star', message: 'Star this asset and the models will analyse it after the next close.' };
}

export function UnratedCard({ detail }: { detail: AssetDetailResponse }) {
  const { icon, message } = getExplanation(detail, useIsWatched(detail.asset.id));
  return (
    <Card accent="modelAccent" className="gap-3.5">
      <CardHeader title={AI_OPINION_INDEX.title} icon="sparkles" iconColor="modelAccent" />
      <View accessible className="flex-row items-center gap-3">
        <IconTile name={icon} color="modelAccent" />
        <View className="flex-1">
          <Text variant="rowTitle">Not rated</Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
    </Card>
  );
}
