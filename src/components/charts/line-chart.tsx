import { Circle, Path, Rect } from 'react-native-svg';

import { formatFullMarketDate } from '@/format/date';
import { colors, type ColorName } from '@/theme/colors';

import { ChartFrame } from './chart-frame';
import { buildLinePath } from './paths';
import { createVerticalScale, getPointX, getRange, type Range } from './scales';
import { describeSeries } from './summary';

const PLOT_HEIGHT = 156;
const VERTICAL_PADDING = 8;

type LineChartProps = {
  /** Oldest first. */
  points: { date: string; value: number; label: string }[];
  range: Range;
  axisValues: number[];
  bands: (Range & { color: ColorName })[];
  color: ColorName;
  formatValue: (value: number) => string;
};

export function LineChart({ points, range, axisValues, bands, color, formatValue }: LineChartProps) {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const summary = describeSeries(first, last, getRange(points.map((point) => point.value)), formatValue);
  const getY = createVerticalScale(range, VERTICAL_PADDING, PLOT_HEIGHT - VERTICAL_PADDING);
  const lastY = getY(last.value);

  function renderPlot(width: number) {
    const coordinates = points.map(({ value }, index) => ({
      x: getPointX(index, points.length, width),
      y: getY(value),
    }));
    const lastX = getPointX(points.length - 1, points.length, width);
    return (
      <>
        {bands.map((band) => (
          <Rect
            key={band.min}
            y={getY(band.max)}
            width={width}
            height={getY(band.min) - getY(band.max)}
            fill={colors[band.color]}
            fillOpacity={0.08}
          />
        ))}
        <Path
          d={buildLinePath(coordinates)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={7} fill={colors[color]} fillOpacity={0.25} />
        <Circle cx={lastX} cy={lastY} r={3.5} fill={colors[color]} />
      </>
    );
  }

  return (
    <ChartFrame
      summary={`History chart. ${summary}`}
      plotHeight={PLOT_HEIGHT}
      points={points}
      valueLabels={axisValues.map((value) => ({ text: formatValue(value), offset: getY(value) }))}
      renderPlot={renderPlot}
      getReading={({ date, value, label }) => ({
        y: getY(value),
        title: formatFullMarketDate(date),
        rows: [{ label, value: formatValue(value) }],
      })}
    />
  );
}
