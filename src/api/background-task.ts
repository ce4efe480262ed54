import type { Query } from '@tanstack/react-query';

/**
 * The `meta` of a query that sends something, and is a query only for the library's deduplication and retries.
 * It is not persisted, and `CONTENT_QUERIES` does not match it.
 */
export const BACKGROUND_TASK_META = { isBackgroundTask: true };

export function isContentQuery(query: Query): boolean {
  return !query.meta?.isBackgroundTask;
}

/** The filter for reloading everything that screens show. */
export const CONTENT_QUERIES = { predicate: isContentQuery };
