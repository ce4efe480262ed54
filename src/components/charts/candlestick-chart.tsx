import { Line, Path } from 'react-native-svg';

import type { CandleResponse } from '@/api/types';
import { formatFullMarketDate } from '@/format/date';
import { formatCompactNumber } from '@/format/number';
import { formatAmount, formatPrice } from '@/format/price';
import { colors } from '@/theme/colors';

import { ChartFrame } from './chart-frame';
import type { CrosshairReading } from './crosshair';
import { buildCandlePaths } from './paths';
import { createVerticalScale, getRange, getRoundTicks, widenFlatRange } from './scales';
import { describeSeries } from './summary';

const PLOT_HEIGHT = 190;
const PRICE_TOP = 10;
const PRICE_BOTTOM = 150;
const VOLUME_HEIGHT = 30;

type CandlestickChartProps = {
  /** Oldest first. */
  candles: CandleResponse[];
  currency: string;
};

export function CandlestickChart({ candles, currency }: CandlestickChartProps) {
  const first = candles[0];
  const last = candles.at(-1);
  if (!first || !last) return null;

  const tradedRange = getRange(candles.flatMap(({ open, high, low, close }) => [open, high, low, close]));
  const priceRange = widenFlatRange(tradedRange);
  const getPriceY = createVerticalScale(priceRange, PRICE_TOP, PRICE_BOTTOM);
  const lastCloseY = getPriceY(last.close);
  const summary = describeSeries(
    { date: first.date, value: first.close },
    { date: last.date, value: last.close },
    tradedRange,
    (price) => formatPrice(price, currency),
  );

  function getReading({ date, open, high, low, close, volume }: CandleResponse): CrosshairReading {
    return {
      y: getPriceY(close),
      title: formatFullMarketDate(date),
      rows: [
        { label: 'Open', value: formatAmount(open, currency) },
        { label: 'High', value: formatAmount(high, currency) },
        { label: 'Low', value: formatAmount(low, currency) },
        { label: 'Close', value: formatAmount(close, currency) },
        { label: 'Volume', value: formatCompactNumber(volume) },
      ],
    };
  }

  function renderPlot(width: number) {
    const layout = { width, getPriceY, volumeBottom: PLOT_HEIGHT, volumeHeight: VOLUME_HEIGHT };
    const { rising, falling } = buildCandlePaths(candles, layout);
    return (
      <>
        <Path d={rising.volumes} fill={colors.pricePositive} fillOpacity={0.4} />
        <Path d={falling.volumes} fill={colors.priceNegative} fillOpacity={0.4} />
        <Path d={rising.candles} fill={colors.pricePositive} />
        <Path d={falling.candles} fill={colors.priceNegative} />
        <Line
          x1={0}
          x2={width + 8}
          y1={lastCloseY}
          y2={lastCloseY}
          stroke={colors.accent}
          strokeDasharray="2 3"
        />
      </>
    );
  }

  return (
    <ChartFrame
      summary={`Price chart. ${summary}`}
      plotHeight={PLOT_HEIGHT}
      points={candles}
      valueLabels={getRoundTicks(priceRange).map(({ value, text }) => ({ text, offset: getPriceY(value) }))}
      highlightedLabel={{ text: formatAmount(last.close, currency), offset: lastCloseY }}
      renderPlot={renderPlot}
      getReading={getReading}
    />
  );
}
