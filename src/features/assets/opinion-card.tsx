import { View } from 'react-native';

import type { AnalysisResponse, OpinionResponse } from '@/api/types';
import { Card, CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { AI_OPINION_INDEX } from '@/features/indices/index-definitions';
import { IndexGauge } from '@/features/indices/index-gauge';
import { describeIndex } from '@/features/indices/index-text';
import { formatAsOf } from '@/format/asset';
import { formatCount } from '@/format/number';

import { describeAgreement, describePreviousAnalysis } from './analysis-text';
import { ModelColumns } from './model-columns';

type OpinionCardProps = {
  analysis: AnalysisResponse;
  opinions: OpinionResponse[];
  asOf: string | null;
  onExplain: () => void;
};

export function OpinionCard({ analysis, opinions, asOf, onExplain }: OpinionCardProps) {
  const previousText = describePreviousAnalysis(analysis);
  const failedCount = opinions.filter((opinion) => opinion.status === 'failed').length;

  return (
    <Card accent="modelAccent" className="gap-3">
      {asOf && <Notice icon="clock" message={`Rating ${formatAsOf(asOf)}`} />}
      <Pressable
        aria-label={[describeIndex(AI_OPINION_INDEX, analysis), previousText].filter(Boolean).join('. ')}
        accessibilityHint="Shows how it is measured"
        onPress={onExplain}
        className="gap-1"
      >
        <CardHeader
          title={AI_OPINION_INDEX.title}
          icon="sparkles"
          iconColor="modelAccent"
          note={previousText}
        />
        <IndexGauge definition={AI_OPINION_INDEX} values={analysis} />
      </Pressable>
      <View accessible className="items-center">
        <Text variant="rowTitle" weight="semibold" className="text-center">
          {describeAgreement(analysis)}
        </Text>
        <Text variant="caption" className="text-center">
          Outlook for the next 5 trading days
        </Text>
      </View>
      <ModelColumns opinions={opinions} />
      {failedCount > 0 && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="warning" size={16} color="warning" />
          <Text variant="caption" weight="medium" color="warning" className="flex-1">
            {`${formatCount(failedCount, 'model')} unavailable`}
          </Text>
        </View>
      )}
    </Card>
  );
}
