import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/api/api-client-context';
import type { AccountUpdate } from '@/api/types';
import { DISCLAIMER_ACCEPTED_AT } from '@/features/onboarding/disclaimer-acceptance';
import { useStoredValue } from '@/storage/stored-value';

import { useAccount } from './use-account';

/** Copies the acceptance time to an account that lacks one. A failure is retried after the next account load. */
export function useCopyDisclaimerAcceptance(): void {
  const apiClient = useApiClient();
  const { data: account, dataUpdatedAt } = useAccount();
  const [disclaimerAcceptedAt] = useStoredValue(DISCLAIMER_ACCEPTED_AT);
  const { mutate } = useMutation({
    mutationFn: (update: AccountUpdate) => apiClient.patch('/account', update),
  });
  const isMissing = account?.disclaimerAcceptedAt === null;

  useEffect(() => {
    if (isMissing) mutate({ disclaimerAcceptedAt });
  }, [isMissing, dataUpdatedAt, disclaimerAcceptedAt, mutate]);
}
