import type { AnalysisResponse } from '@/api/types';
import { AI_OPINION_INDEX } from '@/features/indices/index-definitions';
import { describeIndexChange } from '@/features/indices/index-text';
import { formatMarketDate } from '@/format/date';
import { RATING_LABELS } from '@/format/rating';

/** "All 3 models are bullish", "2 of 3 models are bearish" or "Models are split". */
export function describeAgreement({ agreement, modelsOk }: AnalysisResponse): string {
  if (!agreement) return 'Models are split';
  const subject =
    agreement.modelCount === modelsOk ? `All ${modelsOk}` : `${agreement.modelCount} of ${modelsOk}`;
  return `${subject} models are ${agreement.direction}`;
}

/** "Was Neutral on Jan 7" after a change of rating, otherwise the change of the index. */
export function describePreviousAnalysis(analysis: AnalysisResponse): string | undefined {
  const { previous } = analysis;
  if (previous && previous.rating !== analysis.rating) {
    return `Was ${RATING_LABELS[previous.rating]} on ${formatMarketDate(previous.date)}`;
  }
  return describeIndexChange(AI_OPINION_INDEX, analysis, previous);
}
