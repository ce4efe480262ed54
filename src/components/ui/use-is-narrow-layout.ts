import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** Returns whether a small screen or large text leaves too little width for items side by side. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
