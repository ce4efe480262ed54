import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen hasBottomInset>
      <ErrorState
        title="Something went wrong."
        message="Polyvane ran into a problem. Your watchlist and alerts are safe."
        onRetry={onRetry}
      />
    </Screen>
  );
}
