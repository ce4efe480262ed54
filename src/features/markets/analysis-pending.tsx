import { EmptyState } from '@/components/ui/empty-state';

export function AnalysisPending() {
  return (
    <EmptyState
      icon="clock"
      title="Analysis pending after market close."
      message="The models start reading this market’s charts 30 minutes after it closes."
    />
  );
}
