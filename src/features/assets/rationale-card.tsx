import { Fragment } from 'react';
import { View } from 'react-native';

import type { OpinionResponse } from '@/api/types';
import { Card, CardHeader } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { RatingBadge } from '@/components/ui/rating-badge';
import { Text } from '@/components/ui/text';
import { LockedContent } from '@/features/indices/locked-content';
import { formatAsOf } from '@/format/asset';

export function RationaleCard({ opinions, asOf }: { opinions: OpinionResponse[]; asOf: string | null }) {
  const okOpinions = opinions.filter((opinion) => opinion.status === 'ok');
  return (
    <Card className="gap-3.5">
      <CardHeader title="What each model sees" note={asOf ? formatAsOf(asOf) : undefined} />
      {okOpinions.map((opinion, index) => (
        <Fragment key={opinion.id}>
          {index > 0 && <Divider />}
          <View className="gap-2">
            <View accessible className="flex-row items-center gap-3">
              <Text variant="rowTitle" className="flex-1">
                {opinion.modelName}
              </Text>
              <RatingBadge rating={opinion.rating} />
            </View>
            {opinion.locked ? <LockedContent reason="rationale" /> : <Text>{opinion.rationale}</Text>}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
