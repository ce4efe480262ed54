import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { colors, type ColorName } from '@/theme/colors';
import { VALUE_TIMING } from '@/theme/motion';

import { buildArcPath, getArcPoint } from './paths';

const WIDTH = 252;
const HEIGHT = 166;
const CENTER = { x: WIDTH / 2, y: 138 };
const RADIUS = 110;
const STROKE_WIDTH = 14;
const SEGMENT_INSET = 0.006;
const MARKER_SIZE = 26;
const LABEL_WIDTH = 56;

/** Positions are fractions of the arc, from 0 (left) to 1 (right). */
type GaugeSegment = { start: number; end: number; color: ColorName; isActive: boolean };

type GaugeProps = {
  segments: GaugeSegment[];
  ticks: { position: number; text: string }[];
  endLabels: [string, string];
  position: number;
  valueText: string;
  zoneLabel: string;
  zoneColor: ColorName;
};

export function Gauge({ segments, ticks, endLabels, position, valueText, zoneLabel, zoneColor }: GaugeProps) {
  return (
    <GaugeFrame segments={segments}>
      {ticks.map((tick) => (
        <GaugeLabel key={tick.text} text={tick.text} {...getArcPoint(tick.position, RADIUS + 20)} />
      ))}
      <GaugeLabel text={endLabels[0]} x={-RADIUS} y={20} />
      <GaugeLabel text={endLabels[1]} x={RADIUS} y={20} />
      <GaugeMarker position={position} />
      <View className="absolute inset-x-0 bottom-6 items-center">
        <Text variant="gauge">{valueText}</Text>
        <Text variant="cardTitle" color={zoneColor} maxFontSizeMultiplier={1.3}>
          {zoneLabel}
        </Text>
      </View>
    </GaugeFrame>
  );
}

export function GaugeSkeleton() {
  return (
    <GaugeFrame segments={[{ start: 0, end: 1, color: 'surfaceElevated', isActive: true }]}>
      <Skeleton className="absolute bottom-12 h-10 w-[72px] self-center" />
    </GaugeFrame>
  );
}

function GaugeFrame({ segments, children }: { segments: GaugeSegment[]; children: ReactNode }) {
  return (
    <View className="self-center" style={{ width: WIDTH, height: HEIGHT }}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-CENTER.x} ${-CENTER.y} ${WIDTH} ${HEIGHT}`}>
        {segments.map(({ start, end, color, isActive }) => (
          <Path
            key={start}
            d={buildArcPath(start + SEGMENT_INSET, end - SEGMENT_INSET, RADIUS)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeOpacity={isActive ? 1 : 0.3}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

function GaugeLabel({ text, x, y }: { text: string; x: number; y: number }) {
  return (
    <Text
      variant="axis"
      className="absolute text-center"
      style={{ left: CENTER.x + x - LABEL_WIDTH / 2, top: CENTER.y + y - 7, width: LABEL_WIDTH }}
    >
      {text}
    </Text>
  );
}

const MARKER_STYLE = {
  position: 'absolute',
  left: CENTER.x - MARKER_SIZE / 2,
  top: CENTER.y - MARKER_SIZE / 2,
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  borderRadius: MARKER_SIZE / 2,
  borderWidth: 4,
  borderColor: colors.surface,
  backgroundColor: colors.textPrimary,
} as const;

function GaugeMarker({ position }: { position: number }) {
  const shownPosition = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getArcPoint(shownPosition.get(), RADIUS);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  useEffect(() => {
    shownPosition.set(withTiming(position, VALUE_TIMING));
  }, [position, shownPosition]);

  return <Animated.View style={[MARKER_STYLE, animatedStyle]} />;
}
