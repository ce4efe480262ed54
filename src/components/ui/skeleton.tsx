import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A placeholder block. `className` sets its size. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-md bg-surfaceElevated ${className}`} />;
}

/** Pulses its skeletons together and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
