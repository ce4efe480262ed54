import { useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { colors } from '@/theme/colors';

import { Crosshair, type CrosshairReading } from './crosshair';
import { getDateLabels, type AxisLabel } from './scales';

const AXIS_CHARACTER_WIDTH = 6.8;
const AXIS_PADDING = 14;
const MAX_AXIS_FONT_SCALE = 1.3;
const DATE_AXIS_HEIGHT = 22;
const DATE_LABEL_WIDTH = 60;
const MIN_DATE_LABEL_CENTER = 12;
const VALUE_LABEL_HEIGHT = 18;

type ChartFrameProps<Point> = {
  /** Read by screen readers instead of the drawing. */
  summary: string;
  plotHeight: number;
  points: Point[];
  /** Each gets a grid line and a label at the right. */
  valueLabels: AxisLabel[];
  /** A tag on the value axis, which hides the labels that it would overlap. */
  highlightedLabel?: AxisLabel;
  renderPlot: (plotWidth: number) => ReactNode;
  getReading: (point: Point) => CrosshairReading;
};

/** The axes, grid and crosshair around a plot of one point per date. */
export function ChartFrame<Point extends { date: string }>(props: ChartFrameProps<Point>) {
  const { summary, plotHeight, points, valueLabels, highlightedLabel, renderPlot, getReading } = props;
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const characterCount = Math.max(
    ...[...valueLabels, highlightedLabel].map((label) => label?.text.length ?? 0),
  );
  const axisWidth = characterCount * AXIS_CHARACTER_WIDTH * fontScale + AXIS_PADDING;
  const plotWidth = width - axisWidth;
  const dates = points.map((point) => point.date);
  const visibleLabels = valueLabels.filter(
    ({ offset }) => !highlightedLabel || Math.abs(offset - highlightedLabel.offset) >= VALUE_LABEL_HEIGHT,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="web:select-none"
      style={{ height: plotHeight + DATE_AXIS_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <>
          <Svg width={width} height={plotHeight}>
            {valueLabels.map(({ text, offset }) => (
              <Line key={text} x1={0} x2={plotWidth} y1={offset} y2={offset} stroke={colors.border} />
            ))}
            {renderPlot(plotWidth)}
          </Svg>
          {visibleLabels.map((label) => (
            <ValueLabel key={label.text} {...label} />
          ))}
          {highlightedLabel && <ValueLabel {...highlightedLabel} isHighlighted />}
          {getDateLabels(dates, plotWidth, fontScale).map(({ text, offset }) => (
            <Text
              key={offset}
              variant="axis"
              className="absolute bottom-0 text-center"
              style={{
                left: Math.max(offset, MIN_DATE_LABEL_CENTER) - DATE_LABEL_WIDTH / 2,
                width: DATE_LABEL_WIDTH,
              }}
            >
              {text}
            </Text>
          ))}
          <Crosshair
            width={width}
            plotWidth={plotWidth}
            height={plotHeight}
            points={points}
            getReading={getReading}
          />
        </>
      )}
    </View>
  );
}

function ValueLabel({ text, offset, isHighlighted }: AxisLabel & { isHighlighted?: boolean }) {
  return (
    <View
      className={`absolute right-0 justify-center rounded px-1 ${isHighlighted ? 'bg-accent' : ''}`}
      style={{ top: offset - VALUE_LABEL_HEIGHT / 2, minHeight: VALUE_LABEL_HEIGHT }}
    >
      <Text
        variant="axis"
        weight={isHighlighted ? 'bold' : 'regular'}
        color={isHighlighted ? 'textInverse' : 'textMuted'}
        isTabular
      >
        {text}
      </Text>
    </View>
  );
}
