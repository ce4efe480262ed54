import { formatTimestamp } from '@/format/date';

import { Notice } from './notice';

/** Renders nothing unless `offlineSince`, the epoch milliseconds of the cached data, is set. */
export function OfflineBanner({ offlineSince }: { offlineSince?: number | null }) {
  if (!offlineSince) return null;
  return <Notice icon="offline" message={`Offline, showing data from ${formatTimestamp(offlineSince)}`} />;
}
