import { selectionAsync } from 'expo-haptics';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { WatchlistItem } from '@/api/types';
import { useRefreshControl } from '@/components/ui/refresh-control';

import { useRequiredRowCount } from './use-required-row-count';
import { useWatchlistActions } from './watchlist-actions';
import { WatchlistRow } from './watchlist-row';

const ROW_GAP = 12;
const CONTENT_STYLE = { gap: ROW_GAP, paddingHorizontal: 16, paddingBottom: 16 };

type WatchlistRowsProps = {
  items: WatchlistItem[];
  header: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
};

/** The sortable list has no virtualisation of its own, so rows mount as the scroll position approaches them. */
export function WatchlistRows({ items, header, footer, onRefresh }: WatchlistRowsProps) {
  const { moveAsset } = useWatchlistActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControl = useRefreshControl(onRefresh);
  const { requiredRowCount, onScroll } = useRequiredRowCount();
  // New rows would reset the order of a drag in progress.
  const [rowCountDuringDrag, setRowCountDuringDrag] = useState<number | null>(null);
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
      onScroll={onScroll}
      onScrollBeginDrag={() => replaceSwipedRow(null)}
    >
      {header}
      <Sortable.Grid
        data={items.slice(0, rowCountDuringDrag ?? requiredRowCount)}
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
          setRowCountDuringDrag(requiredRowCount);
          replaceSwipedRow(null);
          void selectionAsync();
        }}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          setRowCountDuringDrag(null);
          moveAsset(key, toIndex - fromIndex);
        }}
      />
      {footer}
    </Animated.ScrollView>
  );
}
