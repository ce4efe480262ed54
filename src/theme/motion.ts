import { Easing } from 'react-native-reanimated';

/** Timing of a gauge or bar that eases to its value. Reanimated skips it under reduced motion. */
export const VALUE_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
