import { View } from 'react-native';

import { CardRow } from '@/components/ui/card-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

const ROW_COUNT = 4;

export function AlertsSkeleton() {
  return (
    <SkeletonGroup className="px-4">
      <Skeleton className="mb-3 mt-1.5 h-3.5 w-12" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <CardRow key={index} isFirst={index === 0} isLast={index === ROW_COUNT - 1}>
          <View className="flex-row gap-3 py-3.5">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-16" />
              <Skeleton className="h-3.5 w-32" />
              <Skeleton className="h-2.5 w-40" />
            </View>
            <Skeleton className="h-3 w-12" />
          </View>
        </CardRow>
      ))}
    </SkeletonGroup>
  );
}
