import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, type ColorName } from '@/theme/colors';
import { VALUE_TIMING } from '@/theme/motion';

/** A decorative bar that eases to `percent`; the text beside it carries the value. */
export function ProgressBar({ percent, color = 'accent' }: { percent: number; color?: ColorName }) {
  const shownPercent = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));

  useEffect(() => {
    shownPercent.set(withTiming(percent, VALUE_TIMING));
  }, [percent, shownPercent]);

  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-progressTrack">
      <Animated.View
        style={[{ height: 4, borderRadius: 2, backgroundColor: colors[color] }, animatedStyle]}
      />
    </View>
  );
}
