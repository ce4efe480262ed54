import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from './connectivity';
import { isRefusal } from './errors';

/** `offlineSince` is when `data` was loaded (epoch milliseconds) while it cannot be refreshed, else null. */
export type QueryState<T> =
  | { status: 'loading'; data: undefined; offlineSince: null }
  | { status: 'error'; data: undefined; offlineSince: null; error: unknown }
  | { status: 'content'; data: T; offlineSince: number | null };

type QueryResult<T> = Pick<UseQueryResult<T>, 'data' | 'dataUpdatedAt' | 'error' | 'failureCount'>;

/** Cached content outranks an outage, but not a refusal such as 403 or 404, which is the server's answer. */
export function getQueryState<T>(query: QueryResult<T>, isOnline: boolean): QueryState<T> {
  const { data, dataUpdatedAt, error, failureCount } = query;

  if (data !== undefined && !isRefusal(error)) {
    const isUnreachable = !isOnline || error !== null || failureCount > 0;
    // Placeholder data has no load time.
    return {
      status: 'content',
      data,
      offlineSince: isUnreachable && dataUpdatedAt > 0 ? dataUpdatedAt : null,
    };
  }
  if (error !== null) return { status: 'error', data: undefined, offlineSince: null, error };
  return { status: 'loading', data: undefined, offlineSince: null };
}

/** Reduces a query result to what a screen shows. */
export function useQueryState<T>(query: QueryResult<T>): QueryState<T> {
  return getQueryState(query, useIsOnline());
}
