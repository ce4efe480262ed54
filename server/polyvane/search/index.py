"""Finds and ranks assets by ticker and name."""

from bisect import bisect
from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import NamedTuple

from polyvane.search.keys import get_initials_key, get_search_key, has_hangul_vowel

MAX_RESULT_COUNT = 30


class SearchableAsset(NamedTuple):
    id: str
    market_id: str
    ticker: str
    name: str
    name_local: str | None
    coin: str | None


class IndexEntry(NamedTuple):
    key: str
    asset_id: str
    market_id: str
    # None for the entry of the ticker.
    name: str | None


def collect_coin_names(assets: Sequence[SearchableAsset]) -> dict[str | None, list[str]]:
    """Return the names that the Korean exchanges give each coin. The futures exchanges publish none."""
    coin_names: dict[str | None, list[str]] = defaultdict(list)
    for asset in assets:
        if asset.coin and asset.name_local:
            coin_names[asset.coin] += [asset.name, asset.name_local]
    return coin_names


class KeyTable:
    """Joins the keys into one text, which `str.find` scans faster than a loop over them."""

    def __init__(self, entries: Sequence[IndexEntry]) -> None:
        self._entries = entries
        lines = [f"^{entry.key}$" for entry in entries]
        self._text = "".join(lines)
        self._end_offsets = list(accumulate(map(len, lines)))

    def iterate_matches(self, query_key: str) -> Iterator[IndexEntry]:
        """Yield the exact matches, then the prefixes, then the substrings. No key holds `^` or `$`."""
        for pattern in (f"^{query_key}$", f"^{query_key}", query_key):
            offset = self._text.find(pattern)
            while offset >= 0:
                entry_index = bisect(self._end_offsets, offset)
                yield self._entries[entry_index]
                offset = self._text.find(pattern, self._end_offsets[entry_index])


def build_key_tables(entries: Sequence[IndexEntry]) -> dict[str | None, KeyTable]:
    """Return a table per market id, and one of all markets under None."""
    entries_by_market_id: dict[str | None, list[IndexEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_market_id[entry.market_id].append(entry)
        entries_by_market_id[None].append(entry)
    return {market_id: KeyTable(group) for market_id, group in entries_by_market_id.items()}


class SearchIndex:
    def __init__(self, assets: Sequence[SearchableAsset]) -> None:
        """Index `assets`, whose order breaks ties between equally good matches."""
        entries: list[IndexEntry] = []
        initials_entries: list[IndexEntry] = []
        coin_names = collect_coin_names(assets)
        for asset in assets:
            other_names = [asset.name_local] if asset.name_local else coin_names.get(asset.coin, [])
            for name in dict.fromkeys([None, asset.name, *other_names]):
                text = asset.ticker if name is None else name
                entry = IndexEntry(get_search_key(text), asset.id, asset.market_id, name)
                entries.append(entry)
                if has_hangul_vowel(entry.key):
                    entry = entry._replace(key=get_initials_key(text))
                initials_entries.append(entry)
        self._key_tables = build_key_tables(entries)
        self._initials_tables = build_key_tables(initials_entries)

    def find_matches(self, query: str, market_id: str | None) -> list[IndexEntry]:
        """Return each matching asset's best entry: exact matches, then prefixes, then substrings."""
        query_key = get_search_key(query)
        tables = self._key_tables if has_hangul_vowel(query_key) else self._initials_tables
        table = tables.get(market_id or None)
        if not query_key or table is None:
            return []
        best_entries: dict[str, IndexEntry] = {}
        for entry in table.iterate_matches(query_key):
            best_entries.setdefault(entry.asset_id, entry)
            if len(best_entries) == MAX_RESULT_COUNT:
                break
        return list(best_entries.values())
