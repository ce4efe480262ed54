import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

const ROW_COUNT = 4;

export function WatchlistSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} padding="none" className="flex-row justify-between py-3.5 pl-8 pr-3">
          <View className="gap-1.5">
            <Skeleton className="h-4 w-16" />
            <Skeleton className="h-3 w-36" />
            <Skeleton className="mt-2 h-[21px] w-24" />
          </View>
          <View className="items-end gap-1.5">
            <Skeleton className="h-4 w-20" />
            <Skeleton className="h-3 w-12" />
            <Skeleton className="mt-2 h-[21px] w-11" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
