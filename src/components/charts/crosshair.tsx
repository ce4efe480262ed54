import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/text';

import { getPointIndex, getPointX } from './scales';

const HOLD_DURATION_MS = 200;

export type CrosshairReading = { y: number; title: string; rows: { label: string; value: string }[] };

type CrosshairProps<Point> = {
  /** The plot and the value axis to its right. */
  width: number;
  plotWidth: number;
  height: number;
  points: Point[];
  getReading: (point: Point) => CrosshairReading;
};

/** An overlay that owns the selection, so that a drag re-renders nothing of the chart below it. */
export function Crosshair<Point>({ width, plotWidth, height, points, getReading }: CrosshairProps<Point>) {
  const [touchX, setTouchX] = useState<number | null>(null);
  const index = touchX === null ? -1 : getPointIndex(touchX, points.length, plotWidth);
  const point = points[index];

  useEffect(() => {
    if (index >= 0) void Haptics.selectionAsync();
  }, [index]);

  // A finger that moves before the hold ends fails this gesture and scrolls the screen instead.
  const gesture = Gesture.Pan()
    .withTestId('crosshair')
    .activateAfterLongPress(HOLD_DURATION_MS)
    .runOnJS(true)
    .onStart((event) => setTouchX(event.x))
    .onUpdate((event) => setTouchX(event.x))
    .onFinalize(() => setTouchX(null));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={{ position: 'absolute', width, height }}>
        {point && (
          <CrosshairMarks
            x={getPointX(index, points.length, plotWidth)}
            width={width}
            plotWidth={plotWidth}
            {...getReading(point)}
          />
        )}
      </View>
    </GestureDetector>
  );
}

type CrosshairMarksProps = CrosshairReading & { x: number; width: number; plotWidth: number };

function CrosshairMarks({ x, y, width, plotWidth, title, rows }: CrosshairMarksProps) {
  const isTooltipLeft = x > width / 2;
  return (
    <>
      <View className="absolute inset-y-0 w-px bg-textMuted" style={{ left: x - 0.5 }} />
      <View className="absolute h-px bg-textMuted/50" style={{ top: y - 0.5, width: plotWidth }} />
      <View
        className="absolute h-3 w-3 rounded-full border-2 border-surface bg-textPrimary"
        style={{ left: x - 6, top: y - 6 }}
      />
      <View
        className="absolute top-0 gap-0.5 rounded-inner border border-border bg-surfaceElevated px-2.5 py-2"
        style={isTooltipLeft ? { left: 0 } : { right: 0 }}
      >
        <Text variant="axis" weight="semibold" color="textPrimary" numberOfLines={1}>
          {title}
        </Text>
        {rows.map(({ label, value }) => (
          <View key={label} className="flex-row justify-between gap-3">
            <Text variant="axis">{label}</Text>
            <Text variant="axis" weight="semibold" color="textPrimary" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
