import type { WatchlistItem } from '@/api/types';
import { formatAsOf, formatAssetSubtitle } from '@/format/asset';
import { formatChangePercent } from '@/format/number';
import { formatPrice } from '@/format/price';
import { RATING_LABELS } from '@/format/rating';

import type { WatchlistEdit } from './edits';
import type { Watchlist } from './use-watchlist';

/** "5 of 5 assets · 2 changed direction", or "8 assets · 3 paused" after a subscription lapsed. */
export function formatWatchlistSummary({ items, limit }: Watchlist): string {
  const size =
    items.length > limit
      ? `${items.length} assets · ${items.length - limit} paused`
      : `${items.length} of ${limit} assets`;
  const changedCount = items.filter((item) => item.directionChanged).length;
  return changedCount > 0 ? `${size} · ${changedCount} changed direction` : size;
}

type RatingHistory = Pick<WatchlistItem, 'asset' | 'previousRating' | 'directionChanged'>;

/** The note beside a row's rating: "was Bullish", "unchanged", "as of Jan 7", or an empty string. */
export function formatRatingNote({ asset, previousRating, directionChanged }: RatingHistory): string {
  if (!asset.rating) return '';
  if (asset.ratingAsOf) return formatAsOf(asset.ratingAsOf);
  if (!previousRating || directionChanged) return '';
  return previousRating === asset.rating ? 'unchanged' : `was ${RATING_LABELS[previousRating]}`;
}

/** What a screen reader says for a row. */
export function formatRowLabel(item: WatchlistItem): string {
  const { asset, previousRating } = item;
  return [
    asset.title,
    formatAssetSubtitle(asset),
    asset.lastClose !== null && formatPrice(asset.lastClose, asset.currency),
    asset.changePct !== null && formatChangePercent(asset.changePct),
    asset.rating ? RATING_LABELS[asset.rating] : 'Not rated',
    item.directionChanged && previousRating && `changed direction from ${RATING_LABELS[previousRating]}`,
    formatRatingNote(item),
    !asset.listed && 'No longer listed',
    item.paused && 'Paused',
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatRefusal(edit: WatchlistEdit, errorCode: string): string {
  if (edit.type !== 'add') return 'A change to your watchlist couldn’t be saved, so it was undone.';
  const reason = errorCode === 'watchlist_limit' ? 'your watchlist is full' : 'it is no longer available';
  return `${edit.item.asset.title} wasn’t added because ${reason}.`;
}
