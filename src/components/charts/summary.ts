import { formatMarketDate } from '@/format/date';

import type { Range } from './scales';

type DatedValue = { date: string; value: number };

/** Returns the sentence that screen readers speak in place of a chart. */
export function describeSeries(
  first: DatedValue,
  last: DatedValue,
  range: Range,
  formatValue: (value: number) => string,
): string {
  const [start, end] = [first, last].map(
    ({ date, value }) => `${formatValue(value)} on ${formatMarketDate(date)}`,
  );
  return `From ${start} to ${end}, with a high of ${formatValue(range.max)} and a low of ${formatValue(range.min)}.`;
}
