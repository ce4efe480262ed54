import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useApiClient } from '@/api/api-client-context';
import { getErrorStatus } from '@/api/errors';
import { useQueryState } from '@/api/query-state';
import { LineChart } from '@/components/charts/line-chart';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useIsSubscriber } from '@/features/account/use-account';

import type { IndexDefinition } from './index-definitions';
import { getZoneInterval } from './index-scales';
import { LockedContent } from './locked-content';

type HistoryCardProps<Values> = {
  title: string;
  resource: 'assets' | 'markets';
  id: string;
  definition: IndexDefinition<Values>;
};

/** The 90-day chart of one index of an asset or a market, or its lock. */
export function HistoryCard<Values extends { date: string }>({
  title,
  resource,
  id,
  definition,
}: HistoryCardProps<Values>) {
  const apiClient = useApiClient();
  const isSubscriber = useIsSubscriber();
  const query = useQuery({
    // The key extends the resource's own, so that a pull to refresh reloads both.
    queryKey: [resource, id, 'history'],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<Values[]>(`/${resource}/${encodeURIComponent(id)}/history`, {
        signal,
      });
      return response.data;
    },
    enabled: isSubscriber,
  });
  const { status, data: history } = useQueryState(query);
  const isLocked = !isSubscriber || getErrorStatus(query.error) === 403;

  function renderContent() {
    if (isLocked) return <LockedContent reason="history" />;
    if (status === 'loading') {
      return (
        <SkeletonGroup>
          <Skeleton className="h-[178px]" />
        </SkeletonGroup>
      );
    }
    if (history?.length) return <HistoryChart definition={definition} history={history} />;
    return (
      <View className="min-h-[178px] items-center justify-center">
        <Text color="textMuted" className="text-center">
          {history ? 'History builds up after each close.' : 'We couldn’t load the history.'}
        </Text>
        {!history && <Button variant="link" label="Try again" onPress={query.refetch} />}
      </View>
    );
  }

  return (
    <Card className="gap-3">
      <CardHeader
        title={title}
        note={!isLocked && history?.length ? '90 days · hold to inspect' : '90 days'}
      />
      {renderContent()}
    </Card>
  );
}

function HistoryChart<Values extends { date: string }>(props: {
  definition: IndexDefinition<Values>;
  history: Values[];
}) {
  const { scale, getReading } = props.definition;
  const points = props.history.map((values) => {
    const { value, zone } = getReading(values);
    return { date: values.date, value, label: zone.label };
  });
  const bands = Object.values(scale.zones)
    .filter((zone) => zone.color !== 'neutral')
    .map((zone) => ({ ...getZoneInterval(scale, zone), color: zone.color }));

  return (
    <LineChart
      points={points}
      range={scale}
      axisValues={[scale.min, ...scale.ticks, scale.max]}
      bands={bands}
      color={scale.lineColor}
      formatValue={scale.formatValue}
    />
  );
}
