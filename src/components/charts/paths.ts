import type { CandleResponse } from '@/api/types';

import { getPointX } from './scales';

type Point = { x: number; y: number };

const MAX_BODY_WIDTH = 10;
const WICK_WIDTH = 0.8;
const MIN_BAR_HEIGHT = 1;

function formatCoordinate(coordinate: number): string {
  return coordinate.toFixed(2);
}

function buildBar(centerX: number, width: number, firstY: number, secondY: number): string {
  const height = Math.max(MIN_BAR_HEIGHT, Math.abs(secondY - firstY));
  const [left, top, right] = [centerX - width / 2, Math.min(firstY, secondY), centerX + width / 2].map(
    formatCoordinate,
  );
  return `M${left} ${top}H${right}v${formatCoordinate(height)}H${left}Z`;
}

type CandleLayout = {
  width: number;
  getPriceY: (price: number) => number;
  volumeBottom: number;
  volumeHeight: number;
};

type CandlePaths = Record<'rising' | 'falling', { candles: string; volumes: string }>;

/** Returns four filled SVG paths, whatever the number of candles. An unchanged candle counts as rising. */
export function buildCandlePaths(candles: CandleResponse[], layout: CandleLayout): CandlePaths {
  const { width, getPriceY, volumeBottom, volumeHeight } = layout;
  const bodyWidth = Math.min(MAX_BODY_WIDTH, (width / candles.length) * 0.75);
  const maxVolume = Math.max(...candles.map((candle) => candle.volume));
  const paths = { rising: { candles: '', volumes: '' }, falling: { candles: '', volumes: '' } };

  candles.forEach(({ open, high, low, close, volume }, index) => {
    const x = getPointX(index, candles.length, width);
    const path = close >= open ? paths.rising : paths.falling;
    path.candles += buildBar(x, WICK_WIDTH, getPriceY(high), getPriceY(low));
    path.candles += buildBar(x, bodyWidth, getPriceY(open), getPriceY(close));
    if (volume > 0) {
      path.volumes += buildBar(
        x,
        bodyWidth,
        volumeBottom - (volume / maxVolume) * volumeHeight,
        volumeBottom,
      );
    }
  });
  return paths;
}

export function buildLinePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatCoordinate(x)} ${formatCoordinate(y)}`)
    .join('');
}

/** Returns the point at `fraction` (0 is left, 1 is right) of an upper semicircle around the origin. */
export function getArcPoint(fraction: number, radius: number): Point {
  'worklet';
  return { x: -radius * Math.cos(Math.PI * fraction), y: -radius * Math.sin(Math.PI * fraction) };
}

/** Returns the SVG path between two fractions of an upper semicircle around the origin. */
export function buildArcPath(startFraction: number, endFraction: number, radius: number): string {
  const end = getArcPoint(endFraction, radius);
  const start = buildLinePath([getArcPoint(startFraction, radius)]);
  return `${start}A${radius} ${radius} 0 0 1 ${formatCoordinate(end.x)} ${formatCoordinate(end.y)}`;
}
