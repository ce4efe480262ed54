import { View } from 'react-native';

import { GaugeSkeleton } from '@/components/charts/gauge';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';

import { CANDLE_INDICES } from './index-definitions';

export function GaugeCardSkeleton() {
  return (
    <Card className="gap-1">
      <Skeleton className="my-0.5 h-[18px] w-28" />
      <GaugeSkeleton />
    </Card>
  );
}

export function IndexTilesSkeleton() {
  return (
    <View className="flex-row gap-2">
      {CANDLE_INDICES.map(({ name }) => (
        <Card key={name} padding="none" className="flex-1 gap-2.5 p-3">
          <Skeleton className="h-3 w-14" />
          <Skeleton className="h-6 w-10" />
          <Skeleton className="h-1" />
        </Card>
      ))}
    </View>
  );
}

export function ChartCardSkeleton() {
  return (
    <Card className="gap-3">
      <Skeleton className="my-0.5 h-[18px] w-32" />
      <Skeleton className="h-[178px]" />
    </Card>
  );
}
