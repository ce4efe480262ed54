import { useState } from 'react';

import type { AssetDetailResponse } from '@/api/types';
import { CandlestickChart } from '@/components/charts/candlestick-chart';
import { Card, CardHeader } from '@/components/ui/card';
import { DisclaimerFooter } from '@/components/ui/disclaimer';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { HistoryCard } from '@/features/indices/history-card';
import { AI_OPINION_INDEX, type IndexDefinition } from '@/features/indices/index-definitions';
import { IndexMethod } from '@/features/indices/index-method';
import { IndexTiles } from '@/features/indices/index-tiles';
import { formatCount } from '@/format/number';

import { OpinionCard } from './opinion-card';
import { RationaleCard } from './rationale-card';
import { UnratedCard } from './unrated-card';

export function AssetCards({ detail }: { detail: AssetDetailResponse }) {
  const { asset, analysis, opinions } = detail;
  const [explainedIndex, setExplainedIndex] = useState<IndexDefinition | null>(null);

  return (
    <>
      {!asset.listed && (
        <Notice icon="info" message="No longer listed. Its price and rating have stopped updating." />
      )}
      {analysis ? (
        <OpinionCard
          analysis={analysis}
          opinions={opinions}
          asOf={asset.ratingAsOf}
          onExplain={() => setExplainedIndex(AI_OPINION_INDEX)}
        />
      ) : (
        <UnratedCard detail={detail} />
      )}
      <PriceCard detail={detail} />
      {analysis && (
        <>
          <RationaleCard opinions={opinions} asOf={asset.ratingAsOf} />
          <IndexTiles values={analysis} onPress={setExplainedIndex} />
          <HistoryCard
            title="AI Opinion history"
            resource="assets"
            id={asset.id}
            definition={AI_OPINION_INDEX}
          />
        </>
      )}
      <DisclaimerFooter />
      {explainedIndex && (
        <Sheet isVisible title="How it is measured" onClose={() => setExplainedIndex(null)}>
          <Text variant="cardTitle" color={explainedIndex.scale.lineColor}>
            {explainedIndex.title}
          </Text>
          <IndexMethod method={explainedIndex.method} scale={explainedIndex.scale} />
        </Sheet>
      )}
    </>
  );
}

function PriceCard({ detail: { asset, candles } }: { detail: AssetDetailResponse }) {
  const hasCandles = candles.length > 0;
  return (
    <Card className="gap-2">
      <CardHeader
        title="Price"
        note={hasCandles ? `${formatCount(candles.length, 'day')} · hold to inspect` : undefined}
      />
      {hasCandles ? (
        <CandlestickChart candles={candles} currency={asset.currency} />
      ) : (
        <Text color="textMuted" className="py-16 text-center">
          The chart starts after the first close.
        </Text>
      )}
    </Card>
  );
}
