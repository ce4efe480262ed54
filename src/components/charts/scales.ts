import { formatMarketDate, formatMarketMonth } from '@/format/date';

export type Range = { min: number; max: number };
export type AxisLabel = { text: string; offset: number };

const TARGET_TICK_COUNT = 6;
const MIN_DATE_LABEL_SPACING = 28;

export function getRange(values: number[]): Range {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Widens a flat range of positive values by 1% each way, so that it can be scaled. */
export function widenFlatRange({ min, max }: Range): Range {
  return max - min > max * 1e-6 ? { min, max } : { min: min * 0.99, max: max * 1.01 };
}

/** Returns a function that maps `range.max` to `top` and `range.min` to `bottom`. */
export function createVerticalScale(range: Range, top: number, bottom: number): (value: number) => number {
  return (value) => bottom - ((value - range.min) / (range.max - range.min)) * (bottom - top);
}

/** Returns the x of point `index`, where `pointCount` points are centred in equal slots across `width`. */
export function getPointX(index: number, pointCount: number, width: number): number {
  return ((index + 0.5) / pointCount) * width;
}

/** Returns the index of the point nearest to `x`; the inverse of `getPointX`. */
export function getPointIndex(x: number, pointCount: number, width: number): number {
  return Math.max(0, Math.min(pointCount - 1, Math.floor((x / width) * pointCount)));
}

/** Returns the multiples of a step of 1, 2 or 5 × 10ⁿ inside `range`, each with the decimals of the step. */
export function getRoundTicks(range: Range): { value: number; text: string }[] {
  const minStep = (range.max - range.min) / TARGET_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step * 1.001)));
  const firstMultiple = Math.ceil(range.min / step);
  const tickCount = Math.floor(range.max / step) - firstMultiple + 1;

  return Array.from({ length: tickCount }, (_, index) => {
    const value = (firstMultiple + index) * step;
    const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
    return { value, text: value.toLocaleString('en-US', options) };
  });
}

/** Labels the first day of each month, or the first and last date when fewer than two months begin. */
export function getDateLabels(dates: string[], width: number, fontScale = 1): AxisLabel[] {
  const points = dates.map((date, index) => ({ date, index }));
  const monthStarts = points.filter(
    ({ date, index }) => index > 0 && !dates[index - 1]?.startsWith(date.slice(0, 7)),
  );
  const hasMonths = monthStarts.length >= 2;
  const labelledPoints = hasMonths
    ? monthStarts
    : points.filter(({ index }) => index === 0 || index === dates.length - 1);
  const formatLabel = hasMonths ? formatMarketMonth : formatMarketDate;

  const minSpacing = MIN_DATE_LABEL_SPACING * fontScale;
  const labels: AxisLabel[] = [];
  for (const { date, index } of labelledPoints) {
    const offset = getPointX(index, dates.length, width);
    const previousOffset = labels.at(-1)?.offset ?? -Infinity;
    if (offset - previousOffset >= minSpacing) labels.push({ text: formatLabel(date), offset });
  }
  return labels;
}
