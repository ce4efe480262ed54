import { Gauge } from '@/components/charts/gauge';

import type { IndexDefinition } from './index-definitions';
import { getZoneInterval } from './index-scales';

export function IndexGauge<Values>({
  definition,
  values,
}: {
  definition: IndexDefinition<Values>;
  values: Values;
}) {
  const { scale } = definition;
  const reading = definition.getReading(values);
  const getPosition = (value: number) => (value - scale.min) / (scale.max - scale.min);

  const segments = Object.values(scale.zones).map((zone) => {
    const { min, max } = getZoneInterval(scale, zone);
    return {
      start: getPosition(min),
      end: getPosition(max),
      color: zone.color,
      isActive: zone === reading.zone,
    };
  });

  return (
    <Gauge
      segments={segments}
      ticks={scale.ticks.map((tick) => ({ position: getPosition(tick), text: scale.formatValue(tick) }))}
      endLabels={scale.endLabels}
      position={getPosition(reading.value)}
      valueText={scale.formatValue(reading.value)}
      zoneLabel={reading.zone.label}
      zoneColor={reading.zone.color}
    />
  );
}
