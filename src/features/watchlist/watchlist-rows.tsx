import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { WatchlistItem } from '@/api/types';
import { useRefreshControl } from '@/components/ui/refresh-control';

import { useWatchlistActions } from './watchlist-actions';
import { WatchlistRow } from './watchlist-row';

const ROW_GAP = 12;
const CONTENT_STYLE = { gap: ROW_GAP, paddingHorizontal: 16, paddingBottom: 16 };
const INITIAL_ROW_COUNT = 8;
const MOUNT_BATCH_SIZE = 4;
const MOUNT_INTERVAL_MS = 50;

/** A sortable list is not virtualised, so its rows mount in small batches that leave time for touches. */
function useMountedRowCount(rowCount: number, isDragging: boolean): number {
  const [mountedCount, setMountedCount] = useState(INITIAL_ROW_COUNT);
  useEffect(() => {
    // New rows would reset the order of a drag in progress.
    if (mountedCount >= rowCount || isDragging) return;
    const timeout = setTimeout(() => setMountedCount(mountedCount + MOUNT_BATCH_SIZE), MOUNT_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isDragging, mountedCount, rowCount]);
  return mountedCount;
}

type WatchlistRowsProps = {
  items: WatchlistItem[];
  header: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function WatchlistRows({ items, header, footer, onRefresh }: WatchlistRowsProps) {
  const { moveAsset } = useWatchlistActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControl = useRefreshControl(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  const mountedCount = useMountedRowCount(items.length, isDragging);
  const swipedRowRef = useRef<SwipeableMethods>(null);

  const replaceSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="watchlist"
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={refreshControl}
      onScrollBeginDrag={() => replaceSwipedRow(null)}
    >
      {header}
      <Sortable.Grid
        data={items.slice(0, mountedCount)}
        keyExtractor={(item) => item.assetId}
        renderItem={({ item, index }) => (
          <WatchlistRow
            {...item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onSwipeStart={replaceSwipedRow}
          />
        )}
        columns={1}
        rowGap={ROW_GAP}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        scrollableRef={scrollViewRef}
        onDragStart={() => {
          setIsDragging(true);
          replaceSwipedRow(null);
          void selectionAsync();
        }}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          setIsDragging(false);
          moveAsset(key, toIndex - fromIndex);
        }}
      />
      {footer}
    </Animated.ScrollView>
  );
}
