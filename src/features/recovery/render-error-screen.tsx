import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';

import { RecoveryScreen } from './recovery-screen';

export function RenderErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const queryClient = useQueryClient();

  function recoverApp() {
    // Cached data that caused the error would cause it again, also after a restart.
    queryClient.removeQueries();
    void retry();
  }

  return <RecoveryScreen onRetry={recoverApp} />;
}
