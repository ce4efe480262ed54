import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { CONTENT_QUERIES } from '@/api/background-task';
import type { Tier, TokenResponse } from '@/api/types';
import { useSession } from '@/features/auth/session-context';
import { useWatchlistReader } from '@/features/watchlist/use-watchlist';
import { formatCount } from '@/format/number';

import type { FakeBilling } from './billing.fake';

const SIGNED_IN_STATUSES: Record<Tier, string> = {
  free: 'Signed in as the free member',
  subscriber: 'Signed in as the subscriber',
};

// With configured models, a run can take minutes.
const NO_TIMEOUT = { timeout: 0 };

export function useDemoActions(billing: FakeBilling, onActionDone: (status: string) => void) {
  const apiClient = useApiClient();
  const session = useSession();
  const queryClient = useQueryClient();
  const readWatchlist = useWatchlistReader();

  function formatTradingDayStatus(alertCount: number): string {
    if (session.userId === null) return 'New trading day. Sign in to get alerts.';
    if (alertCount > 0) return `New trading day: ${formatCount(alertCount, 'alert')}`;
    if (readWatchlist().items.length === 0) return 'New trading day. Star an asset to get alerts.';
    return 'No alerts for you today. Run another day.';
  }

  const signIn = useMutation({
    mutationFn: async (tier: Tier) => {
      const { data } = await apiClient.post<TokenResponse>('/dev/sign-in', { tier });
      if (session.userId !== null) await session.signOut();
      // An earlier fake purchase belongs to the previous account.
      await billing.clearPurchase();
      await session.signIn(data.token);
    },
    onSuccess: (_data, tier) => onActionDone(SIGNED_IN_STATUSES[tier]),
  });

  const runNextTradingDay = useMutation({
    mutationFn: async () =>
      (await apiClient.post<{ alertCount: number }>('/dev/next-trading-day', undefined, NO_TIMEOUT)).data,
    onSuccess: ({ alertCount }) => {
      void queryClient.invalidateQueries(CONTENT_QUERIES);
      onActionDone(formatTradingDayStatus(alertCount));
    },
  });

  return { signIn, runNextTradingDay };
}
