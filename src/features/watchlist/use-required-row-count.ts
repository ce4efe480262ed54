import { useDeferredValue, useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

// The height of the shortest row plus its gap, so that the count is never too low.
const MIN_ROW_HEIGHT = 108;
const BATCH_SIZE = 2;

function countRowsInHeight(height: number): number {
  return Math.ceil(height / MIN_ROW_HEIGHT / BATCH_SIZE) * BATCH_SIZE;
}

/** Returns the number of rows that reach one screen past the furthest one that `onScroll` has reported. */
export function useRequiredRowCount() {
  const { height: windowHeight } = useWindowDimensions();
  const [rowCount, setRowCount] = useState(countRowsInHeight(2 * windowHeight));
  // The first render mounts only the rows in view.
  const requiredRowCount = useDeferredValue(rowCount, countRowsInHeight(windowHeight));

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setRowCount(Math.max(rowCount, countRowsInHeight(nativeEvent.contentOffset.y + 2 * windowHeight)));
  }

  return { requiredRowCount, onScroll };
}
