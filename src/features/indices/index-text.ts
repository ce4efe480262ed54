import { formatMarketDate } from '@/format/date';

import type { IndexDefinition } from './index-definitions';

/** "Fear & Greed: 66, Greed", for screen readers. */
export function describeIndex<Values>(definition: IndexDefinition<Values>, values: Values): string {
  const { value, zone } = definition.getReading(values);
  return `${definition.title}: ${definition.scale.formatValue(value)}, ${zone.label}`;
}

/** "Up 4 from Jan 7", or undefined without a previous reading. */
export function describeIndexChange<Values extends { date: string }>(
  definition: IndexDefinition<Values>,
  values: Values,
  previous: Values | null,
): string | undefined {
  if (!previous) return undefined;
  const change = definition.getReading(values).value - definition.getReading(previous).value;
  const movement = change === 0 ? 'Unchanged' : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}`;
  return `${movement} from ${formatMarketDate(previous.date)}`;
}
