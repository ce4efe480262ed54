import { useMutation, useQueryClient } from '@tanstack/react-query';
import axios from 'axios';

import type { Tier, TokenResponse } from '@/api/types';
import { useSession } from '@/features/auth/session-context';
import { useServices } from '@/services/context';

import type { FakeBilling } from './billing.fake';

const SIGNED_IN_STATUSES: Record<Tier, string> = {
  free: 'Signed in as the free member',
  subscriber: 'Signed in as the subscriber',
};

/** Calls the dev server's routes without the app's client, whose timeout is shorter than a pipeline run. */
export function useDemoActions(billing: FakeBilling, onActionDone: (status: string) => void) {
  const { apiUrl } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();

  const signIn = useMutation({
    mutationFn: async (tier: Tier) => {
      const { data } = await axios.post<TokenResponse>(`${apiUrl}/dev/sign-in`, { tier });
      if (session.userId !== null) await session.signOut();
      // An earlier fake purchase belongs to the previous account.
      await billing.clearPurchase();
      await session.signIn(data.token);
    },
    onSuccess: (_data, tier) => onActionDone(SIGNED_IN_STATUSES[tier]),
  });

  const runNextTradingDay = useMutation({
    mutationFn: async () => (await axios.post<{ alertCount: number }>(`${apiUrl}/dev/next-trading-day`)).data,
    onSuccess: ({ alertCount }) => {
      void queryClient.invalidateQueries();
      onActionDone(`New trading day: ${alertCount} ${alertCount === 1 ? 'alert' : 'alerts'}`);
    },
  });

  return { signIn, runNextTradingDay };
}
