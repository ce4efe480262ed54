import type { SubscriptionResponse } from '@/api/types';
import { formatDate } from '@/format/date';

/** "Renews on Jan 8, 2028", or "Ends on Jan 8, 2028" after a cancellation. */
export function formatSubscriptionStatus({ willRenew, expiresAt }: SubscriptionResponse): string {
  return `${willRenew ? 'Renews' : 'Ends'} on ${formatDate(expiresAt)}`;
}
