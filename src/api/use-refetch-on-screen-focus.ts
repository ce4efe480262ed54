import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches a stale query when its screen gains focus, since a tab stays mounted. `queryKey` must be a constant. */
export function useRefetchOnScreenFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
