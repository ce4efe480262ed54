import { z } from 'zod';

import type { RatedAsset, WatchlistItem } from '@/api/types';

export const watchlistEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('add'),
    /** The whole row, so that it can be shown before the server has it. */
    item: z.custom<WatchlistItem>((item) => typeof item === 'object' && item !== null && 'assetId' in item),
    /** Without an index the row is appended. */
    index: z.number().optional(),
  }),
  z.object({ type: z.literal('remove'), assetId: z.string() }),
  z.object({ type: z.literal('move'), assetId: z.string(), index: z.number() }),
  z.object({ type: z.literal('setAlert'), assetId: z.string(), alertOn: z.boolean() }),
]);

export type WatchlistEdit = z.infer<typeof watchlistEditSchema>;

/** The row of a newly starred asset. */
export function createWatchlistItem(asset: RatedAsset): WatchlistItem {
  return {
    assetId: asset.id,
    asset,
    alertOn: true,
    previousRating: null,
    directionChanged: false,
    paused: false,
  };
}

export function getEditedAssetId(edit: WatchlistEdit): string {
  return edit.type === 'add' ? edit.item.assetId : edit.assetId;
}

function insertItem(items: WatchlistItem[], item: WatchlistItem, index = items.length): WatchlistItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/**
 * Returns `items` after `edit`. Every edit applies to any list, since another phone may have changed it,
 * and is idempotent, since an edit whose response was lost is sent again.
 */
export function applyEdit(items: WatchlistItem[], edit: WatchlistEdit): WatchlistItem[] {
  const editedItem = items.find((item) => item.assetId === getEditedAssetId(edit));
  const otherItems = items.filter((item) => item !== editedItem);
  switch (edit.type) {
    case 'add':
      return editedItem ? items : insertItem(items, edit.item, edit.index);
    case 'remove':
      return otherItems;
    case 'move':
      return editedItem ? insertItem(otherItems, editedItem, edit.index) : items;
    case 'setAlert':
      return items.map((item) => (item === editedItem ? { ...item, alertOn: edit.alertOn } : item));
  }
}

/** Returns the rows to show: `items` after `edits`, with the rows beyond `limit` paused. */
export function applyEdits(items: WatchlistItem[], edits: WatchlistEdit[], limit: number): WatchlistItem[] {
  return edits.reduce(applyEdit, items).map((item, index) => {
    const paused = index >= limit;
    return item.paused === paused ? item : { ...item, paused };
  });
}
