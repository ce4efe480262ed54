import { buildAsset, buildWatchlistItem } from '@tests/builders';
import * as fc from 'fast-check';

import { applyEdit, applyEdits, getEditedAssetId, watchlistEditSchema } from './edits';

fc.configureGlobal({ seed: 4 });

const ASSET_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const buildItem = (id) => buildWatchlistItem({ asset: buildAsset({ id }) });
const buildItems = (...ids) => ids.map(buildItem);
const getIds = (items) => items.map((item) => item.assetId);

const anyAssetId = fc.constantFrom(...ASSET_IDS);
const anyIndex = fc.nat(ASSET_IDS.length + 1);
const anyItems = fc.shuffledSubarray(ASSET_IDS).map((ids) => buildItems(...ids));
const anyEdit = fc.oneof(
  fc.record({ type: fc.constant('add'), item: anyAssetId.map(buildItem) }),
  fc.record({ type: fc.constant('add'), item: anyAssetId.map(buildItem), index: anyIndex }),
  fc.record({ type: fc.constant('remove'), assetId: anyAssetId }),
  fc.record({ type: fc.constant('move'), assetId: anyAssetId, index: anyIndex }),
  fc.record({ type: fc.constant('setAlert'), assetId: anyAssetId, alertOn: fc.boolean() }),
);

test('an addition without an index is appended', () => {
  expect(getIds(applyEdit(buildItems('a'), { type: 'add', item: buildItem('b') }))).toEqual(['a', 'b']);
});

test('a move puts the asset at its index', () => {
  const items = applyEdit(buildItems('a', 'b', 'c'), { type: 'move', assetId: 'a', index: 1 });

  expect(getIds(items)).toEqual(['b', 'a', 'c']);
});

test('adding an asset that another phone added keeps its alert switch', () => {
  const mutedItem = { ...buildItem('a'), alertOn: false };

  expect(applyEdit([mutedItem], { type: 'add', item: buildItem('a') })).toEqual([mutedItem]);
});

test('moving a paused row within the limit pauses the row that it displaces', () => {
  const items = applyEdits(buildItems('a', 'b', 'c'), [{ type: 'move', assetId: 'c', index: 0 }], 2);

  expect(getIds(items.filter((item) => item.paused))).toEqual(['b']);
});

test('every edit is idempotent', () => {
  fc.assert(
    fc.property(anyItems, anyEdit, (items, edit) => {
      const editedItems = applyEdit(items, edit);
      expect(applyEdit(editedItems, edit)).toEqual(editedItems);
    }),
  );
});

test('no sequence of edits duplicates an asset', () => {
  fc.assert(
    fc.property(anyItems, fc.array(anyEdit), (items, edits) => {
      const ids = getIds(applyEdits(items, edits, Infinity));
      expect(ids).toEqual([...new Set(ids)]);
    }),
  );
});

test('edits keep the content and relative order of the rows that they do not name', () => {
  fc.assert(
    fc.property(anyItems, fc.array(anyEdit, { maxLength: 4 }), (items, edits) => {
      const isUnedited = (item) => !edits.map(getEditedAssetId).includes(item.assetId);
      expect(applyEdits(items, edits, Infinity).filter(isUnedited)).toEqual(items.filter(isUnedited));
    }),
  );
});

test('only an addition or a removal decides whether an asset is on the list', () => {
  fc.assert(
    fc.property(anyItems, fc.array(anyEdit), anyAssetId, (items, edits, assetId) => {
      const lastEdit = edits.findLast(
        (edit) => ['add', 'remove'].includes(edit.type) && getEditedAssetId(edit) === assetId,
      );
      const expected = lastEdit ? lastEdit.type === 'add' : getIds(items).includes(assetId);
      expect(getIds(applyEdits(items, edits, Infinity)).includes(assetId)).toBe(expected);
    }),
  );
});

test('every edit survives being stored as JSON', () => {
  fc.assert(
    fc.property(anyEdit, (edit) => {
      expect(watchlistEditSchema.parse(JSON.parse(JSON.stringify(edit)))).toEqual(edit);
    }),
  );
});
