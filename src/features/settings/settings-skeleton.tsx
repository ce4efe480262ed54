import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

function SwitchRowSkeleton() {
  return (
    <View className="h-[63px] flex-row items-center gap-3">
      <Skeleton className="h-[22px] w-[22px]" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/5" />
        <Skeleton className="h-2.5 w-4/5" />
      </View>
      <Skeleton className="h-[26px] w-11" />
    </View>
  );
}

/** Stands in for the plan card and the notification switches. */
export function SettingsSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-1/2" />
          <Skeleton className="h-2.5 w-4/5" />
        </View>
        <Skeleton className="h-11 w-20" />
      </Card>
      <Skeleton className="mb-3 mt-5 h-3.5 w-24" />
      <Card padding="rows">
        <SwitchRowSkeleton />
        <Divider />
        <SwitchRowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}
