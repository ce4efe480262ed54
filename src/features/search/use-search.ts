import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiClient } from '@/api/api-client-context';
import type { SearchResult } from '@/api/types';

const DEBOUNCE_MS = 300;

/** Returns the trimmed `text` once typing has paused. An emptied field takes effect without the pause. */
export function useDebouncedQuery(text: string): string {
  const [query, setQuery] = useState('');
  const trimmedText = text.trim();

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(trimmedText), trimmedText ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timeout);
  }, [trimmedText]);

  return query;
}

/** Keeps the previous rows while the next load. Each query has its own key, so a late response replaces nothing. */
export function useSearch(query: string, marketId: string | undefined): UseQueryResult<SearchResult[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['search', query, marketId],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<SearchResult[]>('/search', {
        params: { q: query, market: marketId },
        signal,
      });
      return response.data;
    },
    placeholderData: keepPreviousData,
  });
}
