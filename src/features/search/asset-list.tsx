import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { CardRow } from '@/components/ui/card-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

import { AssetRow, type RowAsset } from './asset-row';

const SKELETON_ROW_COUNT = 5;

type AssetListProps = { assets: RowAsset[]; offlineSince: number | null; header?: ReactNode };

export function AssetList({ assets, offlineSince, header }: AssetListProps) {
  const listRef = useRef<FlatList<RowAsset>>(null);
  const assetIds = assets.map((asset) => asset.id).join();

  // The best match comes first, so a new set of rows starts at the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [assetIds]);

  return (
    <FlatList
      ref={listRef}
      data={assets}
      keyExtractor={(asset) => asset.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-4"
      ListHeaderComponent={
        <View className={offlineSince && !header ? 'pb-3' : ''}>
          <OfflineBanner offlineSince={offlineSince} />
          {header}
        </View>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === assets.length - 1}>
          <AssetRow asset={item} />
        </CardRow>
      )}
    />
  );
}

export function AssetListSkeleton() {
  return (
    <SkeletonGroup className="px-4">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <CardRow key={index} isFirst={index === 0} isLast={index === SKELETON_ROW_COUNT - 1}>
          <View className="flex-row justify-between py-3.5">
            <View className="gap-3">
              <Skeleton className="h-4 w-16" />
              <Skeleton className="h-3 w-28" />
            </View>
            <View className="items-end gap-2">
              <Skeleton className="h-4 w-28" />
              <Skeleton className="h-5 w-[72px]" />
            </View>
          </View>
        </CardRow>
      ))}
    </SkeletonGroup>
  );
}
