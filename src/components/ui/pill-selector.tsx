import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Pressable } from './pressable';
import { Text } from './text';

type PillSelectorProps = {
  /** Names the group for screen readers. */
  label: string;
  options: { value: string; label: string }[];
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
};

/** A row of pills that scrolls sideways and keeps the selected one in view. It brings its own side margins. */
export function PillSelector({ label, options, selectedValue, onSelect }: PillSelectorProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [centerByValue, setCenterByValue] = useState<Record<string, number>>({});
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const selectedCenter = centerByValue[selectedValue ?? ''] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  return (
    <View role="tablist" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCenterByValue((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
              }
              className="min-h-11 justify-center"
            >
              <View
                className={`rounded-full border px-3.5 py-2 ${isSelected ? 'border-accent bg-accent/tint' : 'border-border'}`}
              >
                <Text variant="label" color={isSelected ? 'accent' : 'textMuted'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
