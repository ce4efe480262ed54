const SUBSCRIBER_WATCHLIST_LIMIT = 100;

/** Returns whether a subscription would raise the watchlist's `limit`. */
export function canRaiseLimit(limit: number): boolean {
  return limit < SUBSCRIBER_WATCHLIST_LIMIT;
}
